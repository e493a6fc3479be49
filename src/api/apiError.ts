import { isAxiosError } from 'axios';

export type ApiErrorKind =
  /** No complete response arrived before the timeout. */
  | 'offline'
  /** The user has to sign in again. */
  | 'unauthenticated'
  /** The access token lacks a scope. */
  | 'consentMissing'
  /** The file is no longer shared with the user. */
  | 'permissionDenied'
  | 'notFound'
  /** A range names a sheet that the spreadsheet does not have. */
  | 'missingSheet'
  /** A range starts beyond the grid, so the sheet has shrunk since its size was read. */
  | 'rangeOutsideGrid'
  | 'rateLimited'
  | 'serverError'
  | 'unexpected';

/** Holds neither the request nor the response, which contain tokens and accounting data. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** Null if there was no response. */
  readonly status: number | null;

  constructor(kind: ApiErrorKind, status: number | null = null) {
    super(`Request failed: kind=${kind}, status=${status}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
  }
}

export function isApiError(
  error: unknown,
  ...kinds: ApiErrorKind[]
): error is ApiError {
  return error instanceof ApiError && kinds.includes(error.kind);
}

/** Drive gives its reasons in `errors`, and Sheets in `details`. */
interface GoogleErrorBody {
  error?: {
    message?: string;
    errors?: { reason?: string }[];
    details?: { reason?: string }[];
  };
}

const FORBIDDEN_KIND_BY_REASON = new Map<string | undefined, ApiErrorKind>([
  ['ACCESS_TOKEN_SCOPE_INSUFFICIENT', 'consentMissing'],
  ['rateLimitExceeded', 'rateLimited'],
  ['userRateLimitExceeded', 'rateLimited'],
  // The API is disabled in our Google Cloud project, which the user cannot correct.
  ['SERVICE_DISABLED', 'unexpected'],
]);

function classifyForbidden({ error }: GoogleErrorBody): ApiErrorKind {
  const kind = [...(error?.details ?? []), ...(error?.errors ?? [])]
    .map(({ reason }) => FORBIDDEN_KIND_BY_REASON.get(reason))
    .find(Boolean);
  return kind ?? 'permissionDenied';
}

function classifyBadRequest({ error }: GoogleErrorBody): ApiErrorKind {
  if (error?.message?.includes('Unable to parse range')) {
    return 'missingSheet';
  }
  if (error?.message?.includes('exceeds grid limits')) {
    return 'rangeOutsideGrid';
  }
  return 'unexpected';
}

function classifyResponse(status: number, body: GoogleErrorBody): ApiErrorKind {
  switch (status) {
    case 400:
      return classifyBadRequest(body);
    case 401:
      return 'unauthenticated';
    case 403:
      return classifyForbidden(body);
    case 404:
      return 'notFound';
    case 429:
      return 'rateLimited';
    default:
      return status >= 500 ? 'serverError' : 'unexpected';
  }
}

/** Throws an axios error as an `ApiError`, and any other error unchanged. */
export function throwClassifiedError(error: unknown): never {
  if (!isAxiosError<GoogleErrorBody | null>(error)) {
    throw error;
  }
  const { response } = error;
  // A failure with a success status means that the connection closed within the body.
  if (response === undefined || response.status < 300) {
    throw new ApiError('offline');
  }
  throw new ApiError(
    classifyResponse(response.status, response.data ?? {}),
    response.status,
  );
}
