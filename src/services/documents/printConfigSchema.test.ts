import { DEFAULT_PRINT_CONFIG } from '../../documents/printConfig';
import { createI18n } from '../../i18n/createI18n';
import { createPrintConfigSchema } from './printConfigSchema';

function validateConfig(changes) {
  const schema = createPrintConfigSchema(
    createI18n(['en']).getFixedT(null, 'documents'),
  );
  return schema.validate({ ...DEFAULT_PRINT_CONFIG, ...changes });
}

it('accepts bank details as they are copied from a cheque', async () => {
  const config = await validateConfig({
    bankAccountNumber: '0012 3456-7890',
    bankIfsc: 'sbin 0001234',
    upiId: ' shop.1@okaxis ',
  });

  expect(config).toMatchObject({
    bankAccountNumber: '001234567890',
    bankIfsc: 'SBIN0001234',
    upiId: 'shop.1@okaxis',
  });
});

it.each([
  [{ upiId: '9876543210' }, 'upiId'],
  [{ bankAccountNumber: '123' }, 'bankAccountNumber'],
  [{ bankAccountNumber: '123456789', bankIfsc: 'SBIN1234' }, 'bankIfsc'],
  [{ bankName: 'Example Bank' }, 'bankAccountNumber'],
  [{ copyCount: 5 }, 'copyCount'],
])('rejects %j at %s', async (changes, path) => {
  await expect(validateConfig(changes)).rejects.toMatchObject({ path });
});
