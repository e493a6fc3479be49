import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import {
  createSession,
  deleteSession,
  renewSession,
} from './database/sessions';
import type { VerifiedUser } from './idToken';

const SESSION_REQUEST_SCHEMA = {
  type: 'object',
  required: ['idToken'],
  properties: { idToken: { type: 'string' } },
};

/** Returns `''`, which matches no session, if the request has no bearer token. */
function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function registerRoutes(
  app: FastifyInstance,
  pool: Pool,
  verifyUser: (idToken: string) => Promise<VerifiedUser | null>,
): void {
  app.post<{ Body: { idToken: string } }>(
    '/auth/session',
    { schema: { body: SESSION_REQUEST_SCHEMA } },
    async (request, reply) => {
      const user = await verifyUser(request.body.idToken);
      if (user === null) {
        return reply.code(401).send({ message: 'Invalid or expired idToken' });
      }
      return createSession(pool, user);
    },
  );

  app.delete('/auth/session', async (request, reply) => {
    await deleteSession(pool, getBearerToken(request));
    return reply.code(204).send();
  });

  app.get('/licence', async (request, reply) => {
    const licence = await renewSession(pool, getBearerToken(request));
    if (licence === null) {
      return reply
        .code(401)
        .header('WWW-Authenticate', 'Bearer')
        .send({ message: 'Invalid or expired session token' });
    }
    return licence;
  });

  app.get('/health', { config: { rateLimit: false } }, async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });
}
