import { WorkbookError } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import { applyChanges } from '../../database/books/sync/booksWriter';
import type { SyncCheckpoint } from '../../database/books/sync/checkpoint';
import { selectMasterIndex } from '../../database/books/sync/masterIndex';
import { selectPartitionVouchers } from '../../database/books/sync/partitionQueries';
import type { VoucherRows } from '../../database/books/sync/voucherRows';
import type { Database } from '../../database/database';
import { findDependentSectionNames } from './dependentSections';
import { SectionReader } from './sectionReader';
import type { Section } from './sections';
import { MAX_REQUEST_CELL_COUNT } from './sheetDownload';
import type { SyncAttempt } from './syncAttempt';
import { SyncError } from './syncFailure';
import {
  type ChangeCounts,
  MAX_CHANGED_VOUCHER_COUNT,
  TooManyChangesError,
  VoucherDiff,
} from './voucherDiff';

/** Android ends the background task after 30 seconds, so a larger read would repeat forever. */
const MAX_BACKGROUND_CELL_COUNT = 3 * MAX_REQUEST_CELL_COUNT;

function assertReadable({ trigger }: SyncAttempt, sections: Section[]): void {
  const cellCount = sumBy(sections, section => section.cellCount);
  if (trigger === 'background' && cellCount > MAX_BACKGROUND_CELL_COUNT) {
    throw new SyncError({ kind: 'needsForeground' });
  }
  if (sections.some(section => section.isOversized)) {
    throw new TooManyChangesError(
      'An oversized partition cannot be compared in memory',
    );
  }
}

function getRemovedPartitionNames(
  { sections }: SyncAttempt,
  checkpoint: SyncCheckpoint,
): string[] {
  const names = new Set(sections.map(section => section.name));
  return Object.keys(checkpoint.sections).filter(name => !names.has(name));
}

/** Reads `initialSections` and those that depend on them, then applies the result in one transaction. */
async function syncSections(
  books: Database,
  attempt: SyncAttempt,
  checkpoint: SyncCheckpoint,
  initialSections: Section[],
): Promise<ChangeCounts> {
  const diff = new VoucherDiff();
  async function comparePartition(
    name: string,
    vouchers: VoucherRows[],
  ): Promise<void> {
    // With this many stored vouchers, the deletions alone are too many changes.
    const maxRowCount = vouchers.length + MAX_CHANGED_VOUCHER_COUNT + 1;
    const storedVouchers = await books.read(reader =>
      selectPartitionVouchers(reader, name, maxRowCount),
    );
    diff.comparePartition(storedVouchers, vouchers);
  }

  for (const name of getRemovedPartitionNames(attempt, checkpoint)) {
    await comparePartition(name, []);
  }
  const storedIndex = await books.read(selectMasterIndex);
  const sectionReader = new SectionReader(
    attempt,
    storedIndex,
    comparePartition,
  );
  let sections = initialSections;
  while (sections.length > 0) {
    assertReadable(attempt, sections);
    await sectionReader.readSections(sections);
    const names = await books.read(reader =>
      findDependentSectionNames(
        reader,
        storedIndex,
        sectionReader.index,
        diff.getAddedIds(),
      ),
    );
    sections = attempt.sections.filter(
      ({ name }) => names.has(name) && !sectionReader.hasRead(name),
    );
  }

  await attempt.control.assertUnchanged();
  const update = sectionReader.buildUpdate(checkpoint.sections);
  await books.write(writer => applyChanges(writer, update, diff.getChanges()));
  return diff.getCounts();
}

/** Brings imported books up to date, reading as few sections as the Manifest allows. */
export async function updateBooks(
  books: Database,
  attempt: SyncAttempt,
  checkpoint: SyncCheckpoint,
): Promise<ChangeCounts> {
  const { sections, trigger } = attempt;
  const hasNewDigest = ({ name, digest }: Section): boolean =>
    digest !== null && digest !== checkpoint.sections[name]?.digest;
  const changedSections = sections.filter(
    section =>
      section.digest === null ||
      hasNewDigest(section) ||
      section.gridSizes !== checkpoint.sections[section.name].gridSizes,
  );
  if (trigger !== 'manual' || changedSections.length === sections.length) {
    return syncSections(books, attempt, checkpoint, changedSections);
  }

  // An edit made by hand changes no digest, so pull to refresh reads everything if it finds no
  // exported change, or an error that a master added by hand could explain.
  if (sections.some(hasNewDigest)) {
    try {
      return await syncSections(books, attempt, checkpoint, changedSections);
    } catch (error) {
      if (!(error instanceof WorkbookError)) {
        throw error;
      }
    }
  }
  return syncSections(books, attempt, checkpoint, sections);
}
