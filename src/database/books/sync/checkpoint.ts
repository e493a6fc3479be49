import type { WorkbookIssue } from '@lekhapal/workbook';
import type { SqlReader } from '../../../platform/sqlite';

export interface SectionState {
  digest: string | null;
  gridSizes: string;
  /** The first of `warningCount` warnings. */
  warnings: WorkbookIssue[];
  warningCount: number;
}

/** The version of the workbook that the stored books came from. It is committed with their rows. */
export interface SyncCheckpoint {
  modifiedTime: string;
  /** An ISO 8601 timestamp, or null for a workbook made by hand. */
  exportedAt: string | null;
  sections: Record<string, SectionState>;
}

export async function selectCheckpoint(
  reader: SqlReader,
): Promise<SyncCheckpoint> {
  const [row] = await reader.query<{ details: string }>(
    'SELECT details FROM sync_checkpoint',
  );
  return JSON.parse(row.details);
}
