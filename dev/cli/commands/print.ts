import { writeFile } from 'node:fs/promises';
import { type Command, InvalidArgumentError, Option } from 'commander';
import {
  COPY_LABELS,
  DEFAULT_PRINT_CONFIG,
  PRINT_BLOCKS,
  type PrintBlock,
} from '../../../src/documents/printConfig';
import type { CompanyContext } from '../../../src/services/companyContext';
import { buildDocument } from '../../../src/services/documents/buildDocument';
import { savePrintConfig } from '../../../src/services/documents/storedPrintConfig';
import { getVoucherDetail } from '../../../src/services/vouchers/voucherDetail';
import { convertHtmlToPdf } from '../../chromium';
import { createWorkbookCommand } from '../workbookCommand';

interface PrintOptions {
  voucher: string;
  output: string;
  copies: string;
  hide?: PrintBlock[];
}

function appendBlock(name: string, blocks: PrintBlock[] = []): PrintBlock[] {
  const block = PRINT_BLOCKS.find(candidate => candidate === name);
  if (!block) {
    throw new InvalidArgumentError(
      `Expected one of ${PRINT_BLOCKS.join(', ')}.`,
    );
  }
  return [...blocks, block];
}

async function printVoucher(
  company: CompanyContext,
  { voucher, output, copies, hide = [] }: PrintOptions,
): Promise<object> {
  if (!(await getVoucherDetail(company, voucher))) {
    throw new Error(`No voucher has the id "${voucher}"`);
  }
  const hiddenBlocks = Object.fromEntries(hide.map(block => [block, false]));
  await savePrintConfig(company, {
    ...DEFAULT_PRINT_CONFIG,
    blocks: { ...DEFAULT_PRINT_CONFIG.blocks, ...hiddenBlocks },
    copyCount: Number(copies),
  });
  const document = await buildDocument(company, {
    kind: 'voucher',
    voucherId: voucher,
  });
  await writeFile(
    output,
    await convertHtmlToPdf(await document.renderHtml('configured')),
  );
  return { output, fileName: document.fileName, message: document.message };
}

export function createPrintCommand(): Command {
  const copyCounts = COPY_LABELS.map((_, index) => String(index + 1));
  return createWorkbookCommand(
    'print',
    "write a voucher's PDF with Chromium",
    printVoucher,
  )
    .requiredOption('--voucher <id>', 'the id of the voucher in the workbook')
    .requiredOption('--output <file>', 'the path of the PDF to write')
    .addOption(
      new Option('--copies <count>', 'the number of copies of an invoice')
        .choices(copyCounts)
        .default('1'),
    )
    .option(
      '--hide <block>',
      `a block to leave out, repeatable: ${PRINT_BLOCKS.join(', ')}`,
      appendBlock,
    );
}
