import type { ControlSheets } from './controlSheets';
import type { Section } from './sections';
import type { WorkbookSource } from './workbookSource';

export type SyncTrigger =
  /** Imports the whole workbook, also if the phone already has it. */
  | 'download'
  /** Pull to refresh. Ignores Drive's modified time and also finds edits made by hand. */
  | 'manual'
  | 'foreground'
  /** Never imports, retries or starts over. */
  | 'background';

/** One pass over one export of a workbook. */
export interface SyncAttempt {
  source: WorkbookSource;
  trigger: SyncTrigger;
  /** Read before any sheet, so that an edit during the sync is found by the next one. */
  modifiedTime: string;
  control: ControlSheets;
  sections: Section[];
  onProgress?(fraction: number): void;
}
