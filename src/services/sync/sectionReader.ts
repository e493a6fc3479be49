import {
  type Balances,
  type KnownIds,
  type Masters,
  MAX_ERROR_COUNT,
  parseBalances,
  parseCompany,
  parseMasters,
  parsePartition,
  type PartitionChunk,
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
import { forEachPartitionChunk } from './partitionChunks';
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

/** Accepts every id, so that other sections can be checked although the masters are invalid. */
const UNCHECKED_IDS: KnownIds = {
  ledgerIds: { has: () => true },
  itemIds: { has: () => true },
};

/** Receives a whole partition, or each chunk of an oversized one. */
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

/** Downloads and validates sections. It hands the vouchers to `handlePartition` and keeps none. */
export class SectionReader {
  /** The stored masters until their section has been read. */
  index: MasterIndex;
  private readonly attempt: SyncAttempt;
  private readonly handlePartition: PartitionHandler;
  private readonly states = new Map<string, SectionState>();
  private readonly seenVoucherIds = new Set<string>();
  private readonly errors: WorkbookIssue[] = [];
  private hasInvalidMasters = false;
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

  /**
   * Goes on after an invalid section, so that one `WorkbookError` lists the errors of several. After
   * invalid masters it sends no further request.
   */
  async readSections(sections: Section[]): Promise<void> {
    const { source, onProgress } = this.attempt;
    const totalCellCount = Math.max(
      sumBy(sections, section => section.cellCount),
      1,
    );
    let readCellCount = 0;
    for (const batch of packIntoBatches(sections)) {
      const grids = batch.flatMap(section =>
        section.isOversized ? [] : section.grids,
      );
      const sheets = await downloadSheets(source, grids);
      for (const section of batch) {
        await this.readSection(section, sheets, fraction => {
          const cellCount = readCellCount + fraction * section.cellCount;
          onProgress?.((READ_PROGRESS_SHARE * cellCount) / totalCellCount);
        });
        readCellCount += section.cellCount;
      }
      if (this.hasInvalidMasters) {
        break;
      }
    }
    if (this.errors.length > 0) {
      throw new WorkbookError(this.errors);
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

  private async readSection(
    { name, grids, digest, gridSizes, isOversized }: Section,
    sheets: WorkbookSheets,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const state: SectionState = {
      digest,
      gridSizes,
      warnings: [],
      warningCount: 0,
    };
    const handleChunk = async (chunk: PartitionChunk): Promise<void> => {
      const warnings = await this.readChunk(name, chunk);
      state.warnings = state.warnings
        .concat(warnings)
        .slice(0, MAX_STORED_WARNING_COUNT);
      state.warningCount += warnings.length;
    };
    if (isOversized) {
      await forEachPartitionChunk(
        this.attempt.source,
        grids,
        handleChunk,
        onProgress,
      );
    } else {
      await handleChunk({ sheets, relocateIssue: issue => issue });
    }
    this.states.set(name, state);
    onProgress(1);
  }

  /** Returns the chunk's warnings, and collects its errors up to `MAX_ERROR_COUNT`. */
  private async readChunk(
    sectionName: string,
    { sheets, relocateIssue }: PartitionChunk,
  ): Promise<WorkbookIssue[]> {
    try {
      return (await this.parseSection(sectionName, sheets)).map(relocateIssue);
    } catch (error) {
      if (!(error instanceof WorkbookError)) {
        throw error;
      }
      this.hasInvalidMasters ||= sectionName === MASTERS_SECTION_NAME;
      this.errors.push(...error.issues.map(relocateIssue));
      if (this.errors.length >= MAX_ERROR_COUNT) {
        throw new WorkbookError(this.errors);
      }
      return [];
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
    const knownIds = this.hasInvalidMasters
      ? UNCHECKED_IDS
      : { ledgerIds: index.ledgers, itemIds: index.items };
    if (name === BALANCES_SECTION_NAME) {
      this.balances = parseBalances(sheets, knownIds);
      return [];
    }
    const partition = parsePartition(sheets, name, knownIds, seenVoucherIds);
    if (this.errors.length === 0) {
      await this.handlePartition(
        name,
        partition.vouchers.map(voucher =>
          buildVoucherRows(voucher, name, index),
        ),
      );
    }
    return partition.warnings;
  }
}
