import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {addCleanup} from './cleanup';

/** Forwards to `targetUrl`. Stopping the proxy looks like the target going down. */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  const server = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();

  function stopProxy() {
    server.close();
    sockets.forEach(socket => socket.destroy());
  }

  addCleanup(stopProxy);
  return {
    url: Object.assign(new URL(targetUrl), {host: `127.0.0.1:${port}`}).href,
    stopProxy,
    restartProxy: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
