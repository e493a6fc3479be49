import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import type { JWTVerifyGetKey } from 'jose';
import type { ServerConfig } from './config';
import { createPool } from './database/pool';
import { verifyIdToken } from './idToken';
import { registerRoutes } from './routes';

const MAX_BODY_BYTE_COUNT = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Returns the server without listening. It accepts only ID tokens that a key from `getSigningKey` signed. */
export async function buildApp(
  config: ServerConfig,
  getSigningKey: JWTVerifyGetKey,
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    logger: { level: config.LOG_LEVEL },
  });

  const pool = createPool(config.DATABASE_URL);
  // Without a listener, an idle connection that PostgreSQL closes would end the process.
  pool.on('error', error =>
    app.log.warn(`Idle database connection closed: ${error.message}`),
  );
  app.addHook('onClose', () => pool.end());

  app.addHook('onRequest', async (_, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    if (error.statusCode !== undefined && error.statusCode < 500) {
      return reply.code(error.statusCode).send({ message: error.message });
    }
    // The database or Google's keys are unreachable. The app keeps its cached licence.
    request.log.error(error);
    return reply.code(503).send({ message: 'Service unavailable' });
  });
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
  });
  registerRoutes(app, pool, idToken =>
    verifyIdToken(idToken, getSigningKey, config.GOOGLE_CLIENT_ID),
  );
  return app;
}
