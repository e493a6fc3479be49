import { classifySheetTitle } from '@lekhapal/workbook';
import type {
  CompressedSheets,
  GridSize,
} from '../conversion/compressedSheets';
import {
  createResizeRequest,
  type SheetIds,
  type SheetRequest,
} from './sheetRequests';
import type { SheetGrid } from './storedWorkbook';

/** Returns the sheets that the owner added. The only sheet of a new spreadsheet is not one. */
export function findOwnerGrids(grids: SheetGrid[]): SheetGrid[] {
  return grids.length === 1
    ? []
    : grids.filter(grid => classifySheetTitle(grid.title) === null);
}

export function getSheetIds(grids: SheetGrid[]): SheetIds {
  return Object.fromEntries(grids.map(grid => [grid.title, grid.sheetId]));
}

/** Gives each of `titles` the id of its existing sheet, or the lowest unused one. */
export function assignSheetIds(titles: string[], grids: SheetGrid[]): SheetIds {
  const sheetIds = getSheetIds(grids);
  const usedIds = new Set(Object.values(sheetIds));
  let unusedId = 1;
  for (const title of titles) {
    while (usedIds.has(unusedId)) {
      unusedId += 1;
    }
    sheetIds[title] ??= unusedId;
    usedIds.add(sheetIds[title]);
  }
  return sheetIds;
}

/** Returns the requests that give `grids` the exact sizes of `sheets`, because empty cells count towards the cell limit. */
export function createLayoutRequests(
  sheets: CompressedSheets,
  sheetIds: SheetIds,
  grids: SheetGrid[],
): SheetRequest[] {
  const gridsByTitle = new Map(grids.map(grid => [grid.title, grid]));
  function createGridRequests(title: string): SheetRequest[] {
    const grid = gridsByTitle.get(title);
    if (!grid) {
      return [
        {
          addSheet: {
            properties: {
              sheetId: sheetIds[title],
              title,
              gridProperties: sheets[title].size,
            },
          },
        },
      ];
    }
    return hasGridSize(grid, sheets[title].size)
      ? []
      : [createResizeRequest(grid.sheetId, sheets[title].size)];
  }
  const ownerGrids = findOwnerGrids(grids);
  const obsoleteGrids = grids.filter(
    grid => !Object.hasOwn(sheets, grid.title) && !ownerGrids.includes(grid),
  );
  // A spreadsheet must keep a sheet at all times, so one is added before any is deleted.
  const [firstTitle, ...otherTitles] = Object.keys(sheets);
  return [
    ...createGridRequests(firstTitle),
    ...obsoleteGrids.map(({ sheetId }) => ({ deleteSheet: { sheetId } })),
    ...otherTitles.flatMap(createGridRequests),
  ];
}

export function hasGridSize(
  grid: SheetGrid | undefined,
  size: GridSize,
): boolean {
  return (
    grid?.rowCount === size.rowCount && grid.columnCount === size.columnCount
  );
}
