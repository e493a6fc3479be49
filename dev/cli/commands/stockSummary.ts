import { QUANTITY_SCALE } from '@lekhapal/workbook';
import type { Command } from 'commander';
import type { Period } from '../../../src/accounting/periods';
import { getItemBalances } from '../../../src/services/stock/itemBalances';
import type { CompanyContext } from '../../../src/services/companyContext';
import { addPeriodOptions } from '../dateOptions';
import { createWorkbookCommand } from '../workbookCommand';

async function getOutput(
  company: CompanyContext,
  { to }: Period,
): Promise<object> {
  const items = await getItemBalances(company, to);
  return {
    rows: items.map(item => ({
      name: item.name,
      unit: item.unit,
      closingQuantity: item.closingQuantity / QUANTITY_SCALE,
      closingValue: item.closingValue,
    })),
  };
}

export function createStockSummaryCommand(): Command {
  return addPeriodOptions(
    createWorkbookCommand(
      'stock-summary',
      'print the closing stock of each item',
      getOutput,
    ),
  );
}
