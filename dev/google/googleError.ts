interface ErrorFields {
  code: number;
  message: string;
  status?: string;
  /** Drive's format. */
  errors?: { reason: string }[];
  /** The format of newer APIs, such as Sheets. */
  details?: { reason: string }[];
}

/** Thrown by a route to respond with Google's error body. */
export class GoogleError extends Error {
  readonly fields: ErrorFields;

  constructor(fields: ErrorFields) {
    super(fields.message);
    this.fields = fields;
  }
}

const STANDARD_ERRORS = {
  unauthenticated: {
    code: 401,
    message: 'Request had invalid authentication credentials.',
    status: 'UNAUTHENTICATED',
  },
  scopeInsufficient: {
    code: 403,
    message: 'Request had insufficient authentication scopes.',
    status: 'PERMISSION_DENIED',
    details: [{ reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT' }],
  },
  permissionDenied: {
    code: 403,
    message: 'The caller does not have permission',
    status: 'PERMISSION_DENIED',
  },
  driveRateLimit: {
    code: 403,
    message: 'User rate limit exceeded.',
    errors: [{ reason: 'userRateLimitExceeded' }],
  },
  notFound: {
    code: 404,
    message: 'Requested entity was not found.',
    status: 'NOT_FOUND',
  },
  quotaExceeded: {
    code: 429,
    message: 'Quota exceeded for requests per minute.',
    status: 'RESOURCE_EXHAUSTED',
    details: [{ reason: 'RATE_LIMIT_EXCEEDED' }],
  },
  serverError: {
    code: 503,
    message: 'The service is currently unavailable.',
    status: 'UNAVAILABLE',
  },
} satisfies Record<string, ErrorFields>;

export type StandardErrorName = keyof typeof STANDARD_ERRORS;

export function createStandardError(name: StandardErrorName): GoogleError {
  return new GoogleError(STANDARD_ERRORS[name]);
}

export function createBadRequestError(message: string): GoogleError {
  return new GoogleError({ code: 400, message, status: 'INVALID_ARGUMENT' });
}
