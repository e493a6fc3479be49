import {
  type Balances,
  type Masters,
  MAX_ERROR_COUNT,
  parseBalances,
  parseCompany,
  parseMasters,
  parsePartition,
  PROFIT_AND_LOSS_LEDGER_NAME,
  WorkbookError,
  type WorkbookIssue,
  type WorkbookSheets,
} from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import type { BooksUpdate } from '../../database/books/sync/booksWriter';
import type { SectionState } from '../../database/books/sync/checkpoint';
import {
  buildMasterIndex,
  type MasterIndex,
} from '../../database/books/sync/masterIndex';
import {
  buildVoucherRows,
  type VoucherRows,
} from '../../database/books/sync/voucherRows';
import {
  BALANCES_SECTION_NAME,
  MASTERS_SECTION_NAME,
  type Section,
} from './sections';
import { downloadSheets, packIntoBatches } from './sheetDownload';
import type { SyncAttempt } from './syncAttempt';

const MAX_STORED_WARNING_COUNT = 50;

/** The rest of the progress bar stands for building indexes and totals. */
const READ_PROGRESS_SHARE = 0.85;

type PartitionHandler = (
  partitionName: string,
  vouchers: VoucherRows[],
) => Promise<unknown>;

/** Reports carry earlier years' profit into this ledger, so it has to exist. */
function addProfitAndLossLedger(masters: Masters): Masters {
  if (masters.ledgers.some(ledger => !ledger.groupId)) {
    return masters;
  }
  const ledger = {
    id: 'lekhapal:profit-and-loss',
    name: PROFIT_AND_LOSS_LEDGER_NAME,
    openingBalance: 0,
    mobileNumbers: [],
  };
  return { ...masters, ledgers: masters.ledgers.concat(ledger) };
}

/**
 * Downloads and validates sections. It hands each partition to `handlePartition` and keeps no
 * vouchers, so memory is bounded by the largest partition or request.
 */
export class SectionReader {
  /** The stored masters until their section has been read. */
  index: MasterIndex;
  private readonly attempt: SyncAttempt;
  private readonly handlePartition: PartitionHandler;
  private readonly states = new Map<string, SectionState>();
  private readonly seenVoucherIds = new Set<string>();
  private masters: Masters | null = null;
  private balances: Balances | null = null;

  constructor(
    attempt: SyncAttempt,
    storedIndex: MasterIndex,
    handlePartition: PartitionHandler,
  ) {
    this.attempt = attempt;
    this.index = storedIndex;
    this.handlePartition = handlePartition;
  }

  hasRead(sectionName: string): boolean {
    return this.states.has(sectionName);
  }

  /** Goes on after an invalid partition, so that one `WorkbookError` lists the errors of several. */
  async readSections(sections: Section[]): Promise<void> {
    const totalCellCount = sumBy(sections, section => section.cellCount);
    const errors: WorkbookIssue[] = [];
    let readCellCount = 0;
    for (const batch of packIntoBatches(sections)) {
      const grids = batch.flatMap(section => section.grids);
      const sheets = await downloadSheets(this.attempt.source, grids);
      for (const section of batch) {
        errors.push(...(await this.readSection(section, sheets)));
        if (errors.length >= MAX_ERROR_COUNT) {
          throw new WorkbookError(errors);
        }
        readCellCount += section.cellCount;
        this.attempt.onProgress?.(
          (READ_PROGRESS_SHARE * readCellCount) / Math.max(totalCellCount, 1),
        );
      }
    }
    if (errors.length > 0) {
      throw new WorkbookError(errors);
    }
  }

  /** `storedStates` describes the sections that were not read. */
  buildUpdate(storedStates: Record<string, SectionState>): BooksUpdate {
    const { control, modifiedTime, sections } = this.attempt;
    return {
      company: parseCompany(control.sheets, this.index.items.size > 0),
      index: this.index,
      masters: this.masters,
      balances: this.balances,
      checkpoint: {
        modifiedTime,
        exportedAt: control.exportStatus.exportedAt ?? null,
        sections: Object.fromEntries(
          sections.map(({ name }) => [
            name,
            this.states.get(name) ?? storedStates[name],
          ]),
        ),
      },
    };
  }

  /** Returns the section's errors. Throws those of the masters, which every other section needs. */
  private async readSection(
    { name, digest }: Section,
    sheets: WorkbookSheets,
  ): Promise<WorkbookIssue[]> {
    try {
      const warnings = await this.parseSection(name, sheets);
      this.states.set(name, {
        digest,
        warnings: warnings.slice(0, MAX_STORED_WARNING_COUNT),
        warningCount: warnings.length,
      });
      return [];
    } catch (error) {
      if (error instanceof WorkbookError && name !== MASTERS_SECTION_NAME) {
        return error.issues;
      }
      throw error;
    }
  }

  /** Returns the section's warnings. */
  private async parseSection(
    name: string,
    sheets: WorkbookSheets,
  ): Promise<WorkbookIssue[]> {
    if (name === MASTERS_SECTION_NAME) {
      const { masters, warnings } = parseMasters(sheets);
      this.masters = addProfitAndLossLedger(masters);
      this.index = buildMasterIndex(this.masters, this.index);
      return warnings;
    }
    const { index, seenVoucherIds } = this;
    const knownIds = { ledgerIds: index.ledgers, itemIds: index.items };
    if (name === BALANCES_SECTION_NAME) {
      this.balances = parseBalances(sheets, knownIds);
      return [];
    }
    const partition = parsePartition(sheets, name, knownIds, seenVoucherIds);
    await this.handlePartition(
      name,
      partition.vouchers.map(voucher => buildVoucherRows(voucher, name, index)),
    );
    return partition.warnings;
  }
}
