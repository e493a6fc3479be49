import { WorkbookError, type WorkbookIssue } from '@lekhapal/workbook';
import { ApiError, type ApiErrorKind } from '../../api/apiError';

export type SyncFailureKind =
  | Exclude<ApiErrorKind, 'rangeOutsideGrid'>
  /** The workbook is being written, or kept changing while it was read. */
  | 'exportInProgress'
  | 'invalidWorkbook'
  /** The change is too large for the background task. */
  | 'needsForeground'
  | 'diskFull';

/** Plain JSON, so that the sync log can store it and translate it on display. */
export interface SyncFailure {
  kind: SyncFailureKind;
  /** The located errors, for `invalidWorkbook`. */
  issues?: WorkbookIssue[];
}

export class SyncError extends Error {
  readonly failure: SyncFailure;
  readonly cause: unknown;

  constructor(failure: SyncFailure, cause?: unknown) {
    super(`Sync failed: kind=${failure.kind}`);
    this.name = 'SyncError';
    this.failure = failure;
    this.cause = cause;
  }
}

/** The text of SQLITE_FULL. The Android driver passes on no error code. */
const DISK_FULL_MESSAGE = 'database or disk is full';

export function getSyncFailure(error: unknown): SyncFailure {
  if (error instanceof SyncError) {
    return error.failure;
  }
  if (error instanceof WorkbookError) {
    return { kind: 'invalidWorkbook', issues: error.issues };
  }
  if (error instanceof ApiError) {
    return {
      kind: error.kind === 'rangeOutsideGrid' ? 'exportInProgress' : error.kind,
    };
  }
  const isDiskFull =
    error instanceof Error && error.message.includes(DISK_FULL_MESSAGE);
  return { kind: isDiskFull ? 'diskFull' : 'unexpected' };
}

const TEMPORARY_KINDS: SyncFailureKind[] = [
  'offline',
  'rateLimited',
  'serverError',
  'exportInProgress',
];

/** Returns whether a later sync can succeed without any action of the owner. */
export function isTemporaryFailure({ kind }: SyncFailure): boolean {
  return TEMPORARY_KINDS.includes(kind);
}
