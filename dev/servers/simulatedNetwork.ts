import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

export interface SimulatedNetwork {
  isConnected: boolean;
}

const PREVIEW_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** Lets the browser preview reach `app`, and drops all but the dev controls while `network` is disconnected. */
export async function attachNetwork(
  app: FastifyInstance,
  network: SimulatedNetwork,
): Promise<void> {
  await app.register(cors, {
    origin: PREVIEW_ORIGIN,
    methods: ['GET', 'POST', 'DELETE'],
  });
  app.addHook('onRequest', async (request, reply) => {
    if (!network.isConnected && !request.url.startsWith('/dev/controls/')) {
      reply.hijack().raw.destroy();
    }
  });
}
