import {
  convertObjects,
  findByName,
  renderLedger,
  renderMaster,
} from '../../../test/exporter/tallyFiles';

function renderGroup(name, parentName, fields) {
  return renderMaster('GROUP', name, parentName, fields);
}

describe('a group', () => {
  it('follows its primary group, whatever its own flags say', async () => {
    const { groups } = await convertObjects(
      renderGroup('Wages', 'Direct Expenses', { ISREVENUE: false }),
      renderGroup('Overtime', 'Wages'),
    );

    expect(findByName(groups, 'Overtime')).toMatchObject({
      nature: 'expense',
      affectsGrossProfit: true,
    });
  });

  it.each([
    [true, true, 'expense'],
    [true, false, 'income'],
    [false, true, 'asset'],
    [false, false, 'liability'],
  ])(
    'that is custom and primary, with ISREVENUE %s and ISDEEMEDPOSITIVE %s, is an %s',
    async (isRevenue, isDeemedPositive, nature) => {
      const { groups } = await convertObjects(
        renderGroup('Grants', '\x04 Primary', {
          ISREVENUE: isRevenue,
          ISDEEMEDPOSITIVE: isDeemedPositive,
        }),
      );

      expect(findByName(groups, 'Grants').nature).toBe(nature);
    },
  );

  it('that is predefined and renamed keeps its subgroups', async () => {
    const { groups } = await convertObjects(
      renderGroup('Chalu Sampatti', 'Primary', {
        RESERVEDNAME: 'Current Assets',
      }),
    );

    expect(groups).toHaveLength(28);
    expect(findByName(groups, 'Sundry Debtors').parentId).toBe(
      'Chalu Sampatti',
    );
  });

  it('that takes the name of a renamed predefined group does not take its role', async () => {
    const { groups } = await convertObjects(
      renderGroup('Sundry Creditors', 'Loans (Liability)'),
      renderGroup('Suppliers', 'Current Liabilities', {
        RESERVEDNAME: 'Sundry Creditors',
      }),
    );

    expect(
      groups.filter(group => group.reservedName === 'Sundry Creditors'),
    ).toMatchObject([{ name: 'Suppliers' }]);
  });

  it('in the spelling of an older release is the predefined one', async () => {
    const { groups } = await convertObjects(
      renderGroup('Cash-in-hand', 'Current Assets', {
        RESERVEDNAME: 'Cash-in-hand',
      }),
    );

    expect(
      groups.filter(group => group.reservedName === 'Cash-in-Hand'),
    ).toHaveLength(1);
  });

  it.each([
    [
      [renderLedger('A', 'North Zone')],
      /2\.xml, line 3: the group "North Zone" is missing/,
    ],
    [[renderGroup('Delhi', 'North Zone')], /the group "North Zone" is missing/],
    [[renderGroup('A', 'B'), renderGroup('B', 'A')], /"A" is under itself/],
    [[renderGroup('Grants', '')], /nature of the primary group "Grants"/],
  ])('with no resolvable primary group is an error (%#)', (objects, message) =>
    expect(convertObjects(...objects)).rejects.toThrow(message),
  );
});
