import type { Command } from 'commander';
import type { Period } from '../../../src/accounting/periods';
import { getProfitAndLoss } from '../../../src/services/financial/profitAndLoss';
import type { CompanyContext } from '../../../src/services/companyContext';
import { addPeriodOptions } from '../dateOptions';
import { createWorkbookCommand } from '../workbookCommand';

async function getOutput(
  company: CompanyContext,
  { from, to }: Period,
): Promise<object> {
  const { openingStock, closingStock, grossProfit, netProfit } =
    await getProfitAndLoss(company, { period: { from, to } });
  return { openingStock, closingStock, grossProfit, netProfit };
}

export function createProfitAndLossCommand(): Command {
  return addPeriodOptions(
    createWorkbookCommand(
      'profit-and-loss',
      'print the stock values and the profit',
      getOutput,
    ),
  );
}
