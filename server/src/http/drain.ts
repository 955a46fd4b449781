import type {Server} from '../dependencies';

const CLOSE_INTERVAL_MS = 50;

/**
 * Node closes only the connections that are idle when `close()` is called. One that is busy then
 * would stay open for the keep-alive timeout after its response.
 */
export function registerConnectionDrain(server: Server): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  server.addHook('preClose', async () => {
    timer = setInterval(() => server.server.closeIdleConnections(), CLOSE_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
}
