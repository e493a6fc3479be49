import type {
  DispatchDetails,
  EwayDetails,
  VoucherPrintDetails,
} from '@lekhapal/workbook';
import { formatIsoDate } from '../../../src/accounting/dates';
import { findDate } from '../xml/dates';
import {
  findDescendants,
  findChild,
  getFlag,
  getLines,
  getText,
  joinText,
  type XmlElement,
} from '../xml/element';
import { omitEmptyFields } from './emptyValues';

function getIsoDate(
  element: XmlElement | undefined,
  tag: string,
): string | undefined {
  const date = findDate(element, tag);
  return date === undefined ? undefined : formatIsoDate(date);
}

function joinFields(rows: XmlElement[], tag: string): string | undefined {
  return joinText(
    rows.map(row => getText(row, tag)),
    ', ',
  );
}

function parseDispatch(voucher: XmlElement): DispatchDetails | undefined {
  const deliveryNotes = findDescendants(voucher, 'INVOICEDELNOTES.LIST');
  const orders = findDescendants(voucher, 'INVOICEORDERLIST.LIST');
  return omitEmptyFields({
    deliveryNote:
      joinFields(deliveryNotes, 'BASICSHIPDELIVERYNOTE') ??
      getText(voucher, 'BASICSHIPDELIVERYNOTE'),
    deliveryNoteDate: getIsoDate(
      deliveryNotes[0] ?? voucher,
      'BASICSHIPPINGDATE',
    ),
    paymentTerms: getText(voucher, 'BASICDUEDATEOFPYMT'),
    otherReferences: getText(voucher, 'BASICORDERREF'),
    orderNumber: joinFields(orders, 'BASICPURCHASEORDERNO'),
    orderDate: getIsoDate(orders[0], 'BASICORDERDATE'),
    documentNumber: getText(voucher, 'BASICSHIPDOCUMENTNO'),
    carrier: getText(voucher, 'BASICSHIPPEDBY'),
    destination: getText(voucher, 'BASICFINALDESTINATION'),
    billOfLading: getText(voucher, 'BILLOFLADINGNO'),
    vehicleNumber: getText(voucher, 'BASICSHIPVESSELNO'),
    deliveryTerms: getLines(voucher, 'BASICORDERTERMS'),
  });
}

function getEwayAddress(
  ewayBill: XmlElement,
  party: 'CONSIGNOR' | 'CONSIGNEE',
  stateTag: string,
): string | undefined {
  const locality = [`${party}PLACE`, stateTag, `${party}PINCODE`].map(tag =>
    getText(ewayBill, tag),
  );
  return joinText(
    [getLines(ewayBill, `${party}ADDRESS`), joinText(locality, ', ')],
    '\n',
  );
}

function parseEwayBill(ewayBill: XmlElement): EwayDetails | undefined {
  const transport = findDescendants(ewayBill, 'TRANSPORTDETAILS.LIST').at(-1);
  return omitEmptyFields({
    date: getIsoDate(ewayBill, 'BILLDATE'),
    validUntil: getIsoDate(ewayBill, 'VALIDUPTO'),
    supplyType: getText(ewayBill, 'SUBTYPE'),
    mode: getText(transport, 'TRANSPORTMODE'),
    distanceKm: getText(transport, 'DISTANCE'),
    transporterId: getText(transport, 'TRANSPORTERID'),
    transporterName: getText(transport, 'TRANSPORTERNAME'),
    vehicleNumber: getText(transport, 'VEHICLENUMBER'),
    dispatchFrom: getEwayAddress(ewayBill, 'CONSIGNOR', 'SHIPPEDFROMSTATE'),
    shipTo: getEwayAddress(ewayBill, 'CONSIGNEE', 'SHIPPEDTOSTATE'),
  });
}

export function parsePrintDetails(
  voucher: XmlElement,
): VoucherPrintDetails | undefined {
  const ewayBill = findDescendants(voucher, 'EWAYBILLDETAILS.LIST').findLast(
    bill => findChild(bill, 'BILLNUMBER') && !getFlag(bill, 'ISCANCELLED'),
  );
  return omitEmptyFields({
    placeOfSupply: getText(voucher, 'PLACEOFSUPPLY'),
    reverseCharge: getFlag(voucher, 'ISREVERSECHARGEAPPLICABLE') || undefined,
    irn: getText(voucher, 'IRN'),
    ackNo: getText(voucher, 'IRNACKNO'),
    ackDate: findDate(voucher, 'IRNACKDATE'),
    qrPayload: getText(voucher, 'IRNQRCODE'),
    ewayNo: getText(ewayBill, 'BILLNUMBER'),
    buyer: omitEmptyFields({
      name: getText(voucher, 'PARTYMAILINGNAME'),
      address: getLines(voucher, 'ADDRESS'),
      gstin: getText(voucher, 'PARTYGSTIN'),
      state: getText(voucher, 'STATENAME'),
    }),
    // Despite their names, the BASICBUYER fields describe the consignee.
    consignee: omitEmptyFields({
      name: getText(voucher, 'CONSIGNEEMAILINGNAME', 'BASICBUYERNAME'),
      address: getLines(voucher, 'BASICBUYERADDRESS'),
      gstin: getText(voucher, 'CONSIGNEEGSTIN'),
      state: getText(voucher, 'CONSIGNEESTATENAME'),
    }),
    dispatch: parseDispatch(voucher),
    eway: ewayBill && parseEwayBill(ewayBill),
  });
}
