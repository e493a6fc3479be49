import {
  assertGridSizesWithinLimits,
  getWorkbookLayout,
  parseManifest,
} from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import type { SheetGrid } from '../../api/sheetsApi';
import type { ControlSheets } from './controlSheets';
import { countCells } from './sheetDownload';
import type { WorkbookSource } from './workbookSource';

// A partition's name is empty or starts with a digit, so it cannot equal these.
export const MASTERS_SECTION_NAME = 'masters';
export const BALANCES_SECTION_NAME = 'balances';

/** The rows of all sheets of a partition that can be parsed at once. Each takes about a kilobyte. */
export const MAX_PARTITION_ROW_COUNT = 150_000;

/** Sheets that are read and parsed together: the masters, Tally's balances, or one partition. */
export interface Section {
  name: string;
  grids: SheetGrid[];
  cellCount: number;
  /** Changes with the digest of any of its sheets. Null if the Manifest lacks one of them. */
  digest: string | null;
  /** Changes when rows or columns are added or deleted. The exporter restores such a sheet under its old digest. */
  gridSizes: string;
  /** A partition above `MAX_PARTITION_ROW_COUNT`. It is imported in chunks, and never compared. */
  isOversized: boolean;
}

/** Returns the workbook's sections, masters first. Refuses a workbook whose grids exceed a limit. */
export async function listSections(
  source: WorkbookSource,
  control: ControlSheets,
): Promise<Section[]> {
  // The sizes are read again, because an export can have finished just before `control` was read.
  const allGrids = await source.getSheetGrids();
  const allTitles = allGrids.map(grid => grid.title);
  const manifest = parseManifest(control.sheets, allTitles) ?? [];
  const digestsByTitle = new Map(manifest.map(row => [row.sheet, row.digest]));
  const layout = getWorkbookLayout(allTitles);
  assertGridSizesWithinLimits(allGrids);

  function createSection(name: string, titles: string[]): Section {
    const grids = allGrids.filter(grid => titles.includes(grid.title));
    const digests = titles.map(title => digestsByTitle.get(title));
    const isPartition =
      name !== MASTERS_SECTION_NAME && name !== BALANCES_SECTION_NAME;
    return {
      name,
      grids,
      cellCount: sumBy(grids, countCells),
      digest: digests.includes(undefined) ? null : digests.join(' '),
      gridSizes: grids
        .map(grid => `${grid.rowCount}x${grid.columnCount}`)
        .join(' '),
      isOversized:
        isPartition &&
        sumBy(grids, grid => grid.rowCount) > MAX_PARTITION_ROW_COUNT,
    };
  }

  return [
    createSection(MASTERS_SECTION_NAME, layout.masterTitles),
    ...layout.partitions.map(({ name, titles }) => createSection(name, titles)),
    createSection(BALANCES_SECTION_NAME, layout.balanceTitles),
  ];
}
