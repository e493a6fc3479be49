import {
  buildOutwardLine,
  convertObjects,
  convertVoucher,
  renderMaster,
  renderSale,
} from '../../../test/exporter/tallyFiles';

function renderType(name, parentName, fields) {
  return renderMaster('VOUCHERTYPE', name, parentName, fields);
}

describe('a voucher', () => {
  it.each([
    ['Sales', 'sales'],
    ['Purchase', 'purchase'],
    ['Receipt', 'receipt'],
    ['Payment', 'payment'],
    ['Journal', 'journal'],
    ['Contra', 'contra'],
    ['Credit Note', 'creditNote'],
    ['Debit Note', 'debitNote'],
    ['Payroll', 'journal'],
  ])('of type %s is posted as %s', async (typeName, type) => {
    expect(
      await convertVoucher(renderSale(1, { VOUCHERTYPENAME: typeName })),
    ).toMatchObject({ type, entries: [{}, {}] });
  });

  it.each([
    'Delivery Note',
    'Receipt Note',
    'Rejections In',
    'Rejections Out',
    'Stock Journal',
    'Material In',
    'Material Out',
    'Physical Stock',
  ])('of type %s has no entries', async typeName => {
    expect(
      await convertVoucher(renderSale(1, { VOUCHERTYPENAME: typeName })),
    ).toMatchObject({ type: 'stock', entries: [] });
  });

  it.each([
    'Sales Order',
    'Purchase Order',
    'Job Work In Order',
    'Job Work Out Order',
    'Memorandum',
    'Reversing Journal',
    'Attendance',
  ])('of type %s is not exported', async typeName => {
    expect(
      await convertVoucher(renderSale(1, { VOUCHERTYPENAME: typeName })),
    ).toBeUndefined();
  });

  it.each(['ISOPTIONAL', 'ISDELETED'])('with %s is not exported', async tag => {
    expect(
      await convertVoucher(renderSale(1, { [tag]: true })),
    ).toBeUndefined();
  });

  it('that is cancelled is exported with no lines', async () => {
    const sale = renderSale(1, {
      ISCANCELLED: true,
      ALLINVENTORYENTRIES: [buildOutwardLine(1, 1)],
    });

    expect(await convertVoucher(sale)).toMatchObject({
      cancelled: true,
      entries: [],
      inventoryLines: [],
    });
  });

  it('of a custom type follows PARENT to a type with a RESERVEDNAME', async () => {
    const types = [
      renderType('POS', 'Retail'),
      renderType('Retail', 'Bikri'),
      renderType('Bikri', 'Bikri', { RESERVEDNAME: 'Sales' }),
    ];

    expect(
      await convertVoucher(...types, renderSale(1, { VOUCHERTYPENAME: 'POS' })),
    ).toMatchObject({ type: 'sales', typeName: 'POS' });
  });

  it('of a custom type with a predefined name follows its master', async () => {
    const { type } = await convertVoucher(
      renderType('Sales', 'Journal'),
      renderSale(1),
    );

    expect(type).toBe('journal');
  });

  it('of a custom type with no master is an error that names the type', () =>
    expect(
      convertObjects(renderSale(1, { VOUCHERTYPENAME: 'GST Sales' })),
    ).rejects.toThrow('the voucher type "GST Sales" is missing'));

  it('before --books-from is left out, with a warning', async () => {
    expect(
      await convertObjects(renderSale(1, { DATE: '20260331' })),
    ).toMatchObject({
      vouchers: [],
      warnings: [expect.stringContaining('before 1-Apr-26')],
    });
  });
});
