import { parseServerConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://example.com/licences',
  GOOGLE_CLIENT_ID: 'our-client',
};

it('converts PORT to a number', () => {
  expect(parseServerConfig({ ...ENVIRONMENT, PORT: '3000' }).PORT).toBe(3000);
});

it.each([
  ['DATABASE_URL', undefined],
  ['GOOGLE_CLIENT_ID', undefined],
  ['GOOGLE_CLIENT_ID', ''],
  ['GOOGLE_CLIENT_ID', 'our-client '],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s in the error for the value %j', (name, value) => {
  expect(() => parseServerConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    name,
  );
});
