import {
  DEFAULT_PRINT_CONFIG,
  type PrintConfig,
} from '../../documents/printConfig';
import type { CompanyContext } from '../companyContext';

function getSettingName({ companyId }: CompanyContext): string {
  return `printConfig/${companyId}`;
}

/** A field or block that the stored value predates has its default. */
export async function getPrintConfig(
  company: CompanyContext,
): Promise<PrintConfig> {
  const stored = await company.account.settings.getValue<Partial<PrintConfig>>(
    getSettingName(company),
  );
  return {
    ...DEFAULT_PRINT_CONFIG,
    ...stored,
    blocks: { ...DEFAULT_PRINT_CONFIG.blocks, ...stored?.blocks },
  };
}

export function savePrintConfig(
  company: CompanyContext,
  config: PrintConfig,
): Promise<void> {
  return company.account.settings.setValue(getSettingName(company), config);
}
