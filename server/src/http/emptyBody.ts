import type {Server} from '../dependencies';

/** Many clients send a JSON content type with every request, which Fastify refuses without a body. */
export function registerEmptyBodyHook(server: Server): void {
  server.addHook('onRequest', async ({headers}) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });
}
