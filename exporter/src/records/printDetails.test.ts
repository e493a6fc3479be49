import { parseIsoDate } from '../../../src/accounting/dates';
import { convertVoucher, renderSale } from '../../../test/exporter/tallyFiles';

async function convertPrintDetails(fields) {
  return (await convertVoucher(renderSale(1, fields))).printDetails;
}

it('reads the e-invoice', async () => {
  expect(
    await convertPrintDetails({
      IRN: 'abc',
      IRNACKNO: '112610000000001',
      IRNACKDATE: '20260405',
      IRNQRCODE: 'eyJ.x.y',
    }),
  ).toEqual({
    irn: 'abc',
    ackNo: '112610000000001',
    ackDate: parseIsoDate('2026-04-05'),
    qrPayload: 'eyJ.x.y',
  });
});

it('reads the buyer', async () => {
  const fields = {
    PARTYMAILINGNAME: 'Sharma Ltd',
    ADDRESS: ['1 MG Road', 'Pune'],
    PARTYGSTIN: '27A',
    STATENAME: 'Maharashtra',
    PLACEOFSUPPLY: 'Goa',
  };

  expect(await convertPrintDetails(fields)).toEqual({
    placeOfSupply: 'Goa',
    buyer: {
      name: 'Sharma Ltd',
      address: '1 MG Road\nPune',
      gstin: '27A',
      state: 'Maharashtra',
    },
  });
});

it('reads the consignee from the BASICBUYER and CONSIGNEE fields', async () => {
  const fields = {
    BASICBUYERNAME: 'Site',
    CONSIGNEEMAILINGNAME: 'Site Office',
    BASICBUYERADDRESS: ['Plot 4'],
    CONSIGNEEGSTIN: '30A',
    CONSIGNEESTATENAME: 'Goa',
  };

  expect(await convertPrintDetails(fields)).toEqual({
    consignee: {
      name: 'Site Office',
      address: 'Plot 4',
      gstin: '30A',
      state: 'Goa',
    },
  });
});

it('reads the dispatch details', async () => {
  const { dispatch } = await convertPrintDetails({
    INVOICEDELNOTES: [
      { BASICSHIPDELIVERYNOTE: 'DN-1', BASICSHIPPINGDATE: '20260402' },
      { BASICSHIPDELIVERYNOTE: 'DN-2' },
    ],
    INVOICEORDERLIST: [
      { BASICPURCHASEORDERNO: 'PO-9', BASICORDERDATE: '20260328' },
    ],
    BASICDUEDATEOFPYMT: '30 Days',
    BASICORDERTERMS: ['Ex works', 'No returns'],
    BASICSHIPDOCUMENTNO: 'D-3',
    BASICSHIPPEDBY: 'Road',
    BASICFINALDESTINATION: 'Panaji',
    BILLOFLADINGNO: 'LR-5',
    BASICSHIPVESSELNO: 'MH12AB1234',
  });

  expect(dispatch).toEqual({
    deliveryNote: 'DN-1, DN-2',
    deliveryNoteDate: '2026-04-02',
    orderNumber: 'PO-9',
    orderDate: '2026-03-28',
    paymentTerms: '30 Days',
    deliveryTerms: 'Ex works\nNo returns',
    documentNumber: 'D-3',
    carrier: 'Road',
    destination: 'Panaji',
    billOfLading: 'LR-5',
    vehicleNumber: 'MH12AB1234',
  });
});

it('reads the e-way bill', async () => {
  const transport = {
    TRANSPORTMODE: '1 - Road',
    VEHICLENUMBER: 'MH12AB1234',
    DISTANCE: ' 440',
    TRANSPORTERID: '27T',
    TRANSPORTERNAME: 'Speedy',
  };
  const ewayBill = {
    BILLNUMBER: '221000000001',
    BILLDATE: '20260405',
    VALIDUPTO: '20260408235900000',
    SUBTYPE: 'Supply',
    CONSIGNEEADDRESS: ['Plot 4'],
    CONSIGNEEPLACE: 'Panaji',
    SHIPPEDTOSTATE: 'Goa',
    TRANSPORTDETAILS: [transport],
  };

  expect(await convertPrintDetails({ EWAYBILLDETAILS: [ewayBill] })).toEqual({
    ewayNo: '221000000001',
    eway: {
      date: '2026-04-05',
      validUntil: '2026-04-08',
      supplyType: 'Supply',
      mode: '1 - Road',
      vehicleNumber: 'MH12AB1234',
      distanceKm: '440',
      transporterId: '27T',
      transporterName: 'Speedy',
      shipTo: 'Plot 4\nPanaji, Goa',
    },
  });
});

it('ignores a cancelled e-way bill', async () => {
  expect(
    await convertPrintDetails({
      EWAYBILLDETAILS: [{ BILLNUMBER: '221000000001', ISCANCELLED: true }],
    }),
  ).toBeUndefined();
});
