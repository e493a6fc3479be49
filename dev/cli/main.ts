import { Command } from 'commander';
import { createBalanceSheetCommand } from './commands/balanceSheet';
import { createBotCommand } from './commands/bot';
import { createLedgerCommand } from './commands/ledger';
import { createOutstandingCommand } from './commands/outstanding';
import { createPrintCommand } from './commands/print';
import { createProfitAndLossCommand } from './commands/profitAndLoss';
import { createStockSummaryCommand } from './commands/stockSummary';
import { createTrialBalanceCommand } from './commands/trialBalance';

new Command('npm run -s cli --')
  .description(
    "Runs the app's services on a workbook file and prints JSON. Amounts are paise, debit positive.",
  )
  .addCommand(createTrialBalanceCommand())
  .addCommand(createProfitAndLossCommand())
  .addCommand(createBalanceSheetCommand())
  .addCommand(createLedgerCommand())
  .addCommand(createOutstandingCommand())
  .addCommand(createStockSummaryCommand())
  .addCommand(createPrintCommand())
  .addCommand(createBotCommand())
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
