import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import type { GoogleUser } from '../../src/platform/signIn';
import { registerDriveRoutes } from './driveRoutes';
import { createFileStore, type FileStore } from './fileStore';
import { GoogleError } from './googleError';
import type { GoogleState } from './googleState';
import { type Interception, registerInterception } from './interception';
import { registerOauthRoutes } from './oauthRoutes';
import { createQuotaMeter, GOOGLE_QUOTAS, type Quotas } from './quota';
import { registerSheetsRoutes } from './sheetsRoutes';
import { createTokenIssuer, type TokenIssuer } from './tokenIssuer';

const MAX_BODY_BYTE_COUNT = 10 * 1024 * 1024;

interface FakeGoogleOptions {
  /** The default is any free port. */
  port?: number;
  getTimestamp?(): number;
  modifiedTimeLagMs?: number;
  /** Null disables the quotas. */
  quotas?: Quotas | null;
  maxCellCount?: number;
  /** Adds plugins and routes before the server listens. */
  configureApp?(app: FastifyInstance, state: GoogleState): Promise<void>;
}

interface FakeGoogle extends Interception {
  /** The origin of OAuth, Drive and Sheets. */
  url: string;
  issuer: TokenIssuer;
  files: FileStore;
  addUser(user: GoogleUser): GoogleUser;
  setQuotas(quotas: Quotas | null): void;
  close(): Promise<void>;
}

/** Serves on loopback the parts of Google's OAuth, Drive v3 and Sheets v4 that the app and the exporter use. */
export async function startFakeGoogle({
  port = 0,
  getTimestamp = Date.now,
  modifiedTimeLagMs = 3 * 60_000,
  quotas = GOOGLE_QUOTAS,
  maxCellCount = 10_000_000,
  configureApp,
}: FakeGoogleOptions = {}): Promise<FakeGoogle> {
  const state: GoogleState = {
    users: [],
    issuer: createTokenIssuer(getTimestamp),
    files: createFileStore(getTimestamp, modifiedTimeLagMs),
    quotaMeter: createQuotaMeter(getTimestamp, quotas),
    maxCellCount,
  };
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTE_COUNT,
    forceCloseConnections: true,
  });
  app.setErrorHandler((error, _, reply) =>
    error instanceof GoogleError
      ? reply.code(error.fields.code).send({ error: error.fields })
      : reply.send(error),
  );
  await app.register(formBody);
  await configureApp?.(app, state);
  const interception = registerInterception(app);
  registerOauthRoutes(app, state);
  registerDriveRoutes(app, state);
  registerSheetsRoutes(app, state);

  return {
    ...interception,
    url: await app.listen({ host: '127.0.0.1', port }),
    issuer: state.issuer,
    files: state.files,
    addUser(user) {
      state.users.push(user);
      return user;
    },
    setQuotas: state.quotaMeter.setQuotas,
    close: () => app.close(),
  };
}
