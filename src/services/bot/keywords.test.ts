import { createI18n } from '../../i18n/createI18n';
import { createAliasSchema } from './aliasSchema';
import {
  findKeyword,
  getAliases,
  getKeywordName,
  OWNER_KEYWORDS,
  PARTY_KEYWORDS,
} from './keywords';

it.each([
  ['  STATEMENT!! ', 'statement'],
  ['*Statement*', 'statement'],
  ['Sir, please send statement.', 'statement'],
  ['\u200estatement\u00a0🙏🏽', 'statement'],
  ['khata bhejo ji', 'statement'],
  ['कृपया हिसाब भेजें।', 'statement'],
  ['प्लीज़ बाक़ी', 'outstanding'],
  ['out standing?', 'outstanding'],
  ['Balance', 'outstanding'],
  ['balancesheet', 'balanceSheet'],
  ['p & l', 'profitAndLoss'],
  ['all\nbills', 'allBills'],
  ['रसीद', 'receipt'],
  ['रसीदें', 'receipts'],
  ['Statement (last year)', 'statementLastYear'],
])('reads %j as %s', (text, expected) => {
  expect(findKeyword(text, {})).toBe(expected);
});

it.each([
  '',
  'please',
  '?',
  'your statement is wrong',
  'bill 142',
  'statement bill',
  'billing',
  '📷 bill',
  '📄 Invoice',
  'बोल',
  'constructor',
])('reads %j as no keyword', text => {
  expect(findKeyword(text, {})).toBeNull();
});

it.each([...PARTY_KEYWORDS, ...OWNER_KEYWORDS, 'help'])(
  'gives no default phrase of %s to another keyword',
  keyword => {
    const phrases = [getKeywordName(keyword), ...getAliases(keyword, {})];

    expect(
      phrases.filter(phrase => findKeyword(phrase, {}) !== keyword),
    ).toEqual([]);
  },
);

it("matches an owner's alias in another script", () => {
  expect(findKeyword('ખાતું please', { statement: ['ખાતું'] })).toBe('statement');
});

it('stops matching a default alias that the owner removed', () => {
  expect(findKeyword('ledger', { statement: [] })).toBeNull();
});

it.each([
  ['please send!', 'Enter a word other than'],
  ['Balance Sheet', 'This already means “balance sheet”.'],
])('rejects the alias %j', (alias, expected) => {
  const schema = createAliasSchema(createI18n(['en']), {});

  expect(() => schema.validateSync({ alias })).toThrow(expected);
});
