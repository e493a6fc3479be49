import { useAppSelector } from '../useStore';

/** Returns a fraction from 0 to 1, or undefined if the workbook is not being synced. */
export function useSyncProgress(workbookId: string): number | undefined {
  return useAppSelector(state => state.sync.progressByWorkbookId[workbookId]);
}
