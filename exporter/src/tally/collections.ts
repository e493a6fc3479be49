import type { MasterRecords } from '../records/types';

/** A set of Tally objects to request. */
export interface Collection {
  /** Tally's object type. In upper case it is the tag of each object in the response. */
  type: string;
  fields: string[];
  /** A formula in Tally's definition language. */
  filter?: string;
}

const MASTER_FIELDS = ['NAME', 'GUID', 'PARENT', 'RESERVEDNAME'];
const TAX_FIELDS = ['GSTDETAILS.*', 'HSNDETAILS.*'];

export const COMPANY_COLLECTION: Collection = {
  type: 'Company',
  fields: [
    'NAME, GUID, STARTINGFROM, BOOKSFROM, LASTVOUCHERDATE',
    'ALTVCHID, ALTMSTID, ISINTEGRATED, ISINVENTORYON',
    'ADDRESS, PINCODE, STATENAME, EMAIL, PHONENUMBER, MOBILENO',
    'GSTREGISTRATIONNUMBER, INCOMETAXNUMBER',
  ],
};

export const TAX_UNIT_COLLECTION: Collection = {
  type: 'TaxUnit',
  fields: ['NAME, GSTREGNUMBER'],
};

export const MASTER_COLLECTIONS: Record<keyof MasterRecords, Collection> = {
  groups: {
    type: 'Group',
    fields: [
      ...MASTER_FIELDS,
      'ISREVENUE, ISDEEMEDPOSITIVE, AFFECTSGROSSPROFIT',
    ],
  },
  ledgers: {
    type: 'Ledger',
    fields: [
      ...MASTER_FIELDS,
      ...TAX_FIELDS,
      'OPENINGBALANCE, BILLALLOCATIONS.*, LEDGERCLOSINGVALUES.*',
      'LEDGERMOBILE, LEDGERCOUNTRYISDCODE, CONTACTDETAILS.*',
      'LEDGSTREGDETAILS.*, PARTYGSTIN, INCOMETAXNUMBER, GSTDUTYHEAD',
      'LEDMAILINGDETAILS.*, ADDRESS, PINCODE, LEDSTATENAME, BILLCREDITPERIOD',
      'BANKDETAILS, BANKINGCONFIGBANK, IFSCODE, BRANCHNAME, BANKBRANCHNAME',
    ],
  },
  voucherTypes: { type: 'VoucherType', fields: MASTER_FIELDS },
  stockGroups: {
    type: 'StockGroup',
    fields: [...MASTER_FIELDS, ...TAX_FIELDS],
  },
  stockItems: {
    type: 'StockItem',
    fields: [
      ...MASTER_FIELDS,
      ...TAX_FIELDS,
      'BASEUNITS, OPENINGBALANCE, OPENINGVALUE, COSTINGMETHOD',
      'BATCHALLOCATIONS.*',
    ],
  },
  godowns: { type: 'Godown', fields: MASTER_FIELDS },
};

/**
 * What shows that a voucher changed. A backdated voucher renumbers others without changing their
 * ALTERID, and after a restore Tally gives a used GUID and ALTERID to a different voucher.
 */
export const VOUCHER_LIST_TAGS = [
  'GUID',
  'ALTERID',
  'DATE',
  'VOUCHERNUMBER',
  'PARTYLEDGERNAME',
  'AMOUNT',
];

export const VOUCHER_FIELDS = [
  'GUID, DATE, VOUCHERNUMBER, VOUCHERTYPENAME, PARTYLEDGERNAME',
  'NARRATION, REFERENCE, ISCANCELLED, ISOPTIONAL',
  'ALLLEDGERENTRIES.*, ALLINVENTORYENTRIES.*',
  'INVENTORYENTRIESIN.*, INVENTORYENTRIESOUT.*',
  'IRN, IRNACKNO, IRNACKDATE, IRNQRCODE, EWAYBILLDETAILS.*',
  'PARTYMAILINGNAME, ADDRESS, PARTYGSTIN, STATENAME',
  'PLACEOFSUPPLY, ISREVERSECHARGEAPPLICABLE',
  'BASICBUYERNAME, BASICBUYERADDRESS',
  'CONSIGNEEMAILINGNAME, CONSIGNEEGSTIN, CONSIGNEESTATENAME',
  'BASICSHIPDOCUMENTNO, BASICSHIPPEDBY, BASICFINALDESTINATION',
  'BILLOFLADINGNO, BASICSHIPVESSELNO, INVOICEDELNOTES.*',
  'INVOICEORDERLIST.*, BASICORDERREF, BASICDUEDATEOFPYMT, BASICORDERTERMS',
];

export const LEDGER_BALANCE_COLLECTION: Collection = {
  type: 'Ledger',
  fields: ['NAME, CLOSINGBALANCE'],
};

export const STOCK_BALANCE_COLLECTION: Collection = {
  type: 'StockItem',
  fields: ['NAME, CLOSINGBALANCE, CLOSINGVALUE'],
};
