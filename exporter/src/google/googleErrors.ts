import { ExportError } from '../exportError';

/** The members that the exporter reads from an error of Google's HTTP client. */
interface RequestFailure extends Error {
  config: unknown;
  response?: {
    status: number;
    data?: { error?: string | { errors?: { reason?: string }[] } };
  };
}

function isRequestFailure(error: unknown): error is RequestFailure {
  return 'config' in (error as object);
}

/** Returns an OAuth error code or a Drive error reason. */
function getReason({ response }: RequestFailure): string {
  const error = response?.data?.error;
  return (typeof error === 'string' ? error : error?.errors?.[0]?.reason) ?? '';
}

/** True if the refresh token was revoked, has expired or belongs to another OAuth client. */
export function isGrantInvalid(error: unknown): boolean {
  return (
    isRequestFailure(error) &&
    ['invalid_grant', 'unauthorized_client'].includes(getReason(error))
  );
}

export function isTemporaryFailure(error: unknown): boolean {
  if (!isRequestFailure(error)) {
    return false;
  }
  const status = error.response?.status;
  return (
    status === undefined ||
    status === 429 ||
    status >= 500 ||
    /rateLimitExceeded$/i.test(getReason(error))
  );
}

function describeFailure(error: RequestFailure): string {
  if (!error.response) {
    return "Cannot reach Google. Check this PC's internet connection.";
  }
  if (isTemporaryFailure(error)) {
    return 'Google is busy. Try again in a few minutes.';
  }
  if (isGrantInvalid(error) || error.response.status === 401) {
    return 'The Google sign-in has ended. The next export asks you to sign in again.';
  }
  if (getReason(error) === 'storageQuotaExceeded') {
    return 'Your Google Drive is full. Free some space in it.';
  }
  return `Google refused a request (${error.response.status}): ${error.message}`;
}

/** Rethrows `error`, with a message for the accountant if it is a failed Google request. */
export function rethrowGoogleError(error: unknown): never {
  throw isRequestFailure(error)
    ? new ExportError('google', describeFailure(error))
    : error;
}
