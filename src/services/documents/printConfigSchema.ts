import type { TFunction } from 'i18next';
import { mixed, number, object, type ObjectSchema, string } from 'yup';
import { COPY_LABELS, type PrintConfig } from '../../documents/printConfig';

const ACCOUNT_NUMBER_PATTERN = /^[0-9A-Z]{6,20}$/;
const IFSC_PATTERN = /^[A-Z]{4}0[0-9A-Z]{6}$/;
const UPI_ID_PATTERN = /^[\w.-]+@[a-z][a-z0-9.]+$/i;

/** Accepts codes in any case and with spaces, as they are copied from a cheque. */
export function createPrintConfigSchema(
  t: TFunction<'documents'>,
): ObjectSchema<PrintConfig> {
  const text = string().trim().defined();
  const code = string()
    .transform(value => value.replace(/[\s-]/g, '').toUpperCase())
    .defined();
  return object({
    blocks: mixed<PrintConfig['blocks']>().required(),
    copyCount: number().integer().min(1).max(COPY_LABELS.length).required(),
    title: text,
    bankName: text,
    bankBranch: text,
    bankAccountNumber: code
      .matches(ACCOUNT_NUMBER_PATTERN, {
        message: t('printConfig.errors.bankAccountNumber'),
        excludeEmptyString: true,
      })
      .test(
        'requiredWithBank',
        t('printConfig.errors.bankAccountNumberMissing'),
        (value, { parent }) =>
          value !== '' ||
          !(parent.bankName || parent.bankIfsc || parent.bankBranch),
      ),
    bankIfsc: code.matches(IFSC_PATTERN, {
      message: t('printConfig.errors.bankIfsc'),
      excludeEmptyString: true,
    }),
    upiId: text.matches(UPI_ID_PATTERN, {
      message: t('printConfig.errors.upiId'),
      excludeEmptyString: true,
    }),
  });
}
