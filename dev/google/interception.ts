import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createStandardError, type StandardErrorName } from './googleError';

type Operation =
  | 'files.list'
  | 'files.get'
  | 'files.create'
  | 'files.update'
  | 'spreadsheets.get'
  | 'values.batchGet'
  | 'spreadsheets.batchUpdate'
  | 'oauth.token';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Routes with an operation are logged and can be intercepted. */
    operation?: Operation;
  }
}

type Fault =
  | StandardErrorName
  /** Closes the connection without handling the request. */
  | 'disconnect'
  /** Handles the request, then closes the connection without the response. */
  | 'disconnectAfterApply'
  /** Never responds. */
  | 'timeout';

interface LoggedRequest {
  operation: Operation;
  method: string;
  path: string;
  query: unknown;
  body: unknown;
  /** Null while there is no response. */
  status: number | null;
}

/** `requestIndex` counts from 0 at the call of `setInterceptor`. */
type Interceptor = (
  request: LoggedRequest,
  requestIndex: number,
) => Fault | undefined | Promise<Fault | undefined>;

export interface Interception {
  requests: LoggedRequest[];
  /** Runs `interceptor` before each request. Null removes it. */
  setInterceptor(interceptor: Interceptor | null): void;
}

export function registerInterception(app: FastifyInstance): Interception {
  const requests: LoggedRequest[] = [];
  const logEntries = new WeakMap<FastifyRequest, LoggedRequest>();
  const requestsToDisconnect = new WeakSet<FastifyRequest>();
  let interceptor: Interceptor | null = null;
  let nextRequestIndex = 0;

  app.addHook('preHandler', async (request, reply) => {
    const { operation } = request.routeOptions.config;
    if (operation === undefined) {
      return;
    }
    const { method, query, body } = request;
    const [path] = request.url.split('?');
    const logEntry = { operation, method, path, query, body, status: null };
    requests.push(logEntry);
    logEntries.set(request, logEntry);

    const fault = await interceptor?.(logEntry, nextRequestIndex++);
    if (fault === 'disconnectAfterApply') {
      requestsToDisconnect.add(request);
    } else if (fault === 'disconnect') {
      reply.hijack().raw.destroy();
    } else if (fault === 'timeout') {
      reply.hijack();
    } else if (fault) {
      throw createStandardError(fault);
    }
  });

  app.addHook('onSend', async (request, reply) => {
    const logEntry = logEntries.get(request);
    if (requestsToDisconnect.has(request)) {
      reply.raw.destroy();
    } else if (logEntry) {
      logEntry.status = reply.statusCode;
    }
  });

  return {
    requests,
    setInterceptor(newInterceptor) {
      interceptor = newInterceptor;
      nextRequestIndex = 0;
    },
  };
}
