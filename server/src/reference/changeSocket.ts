import {REFERENCE_CHANGED_EVENT} from '@curbmark/domain/referencePage';
import throttle from 'lodash/throttle';
import {Server as SocketServer} from 'socket.io';
import {authenticateToken} from '../auth/principals';
import type {Server, ServerDependencies} from '../dependencies';
import {listenForChanges} from './changeListener';

const MIN_EVENT_INTERVAL_MS = 1000;

/** Tells signed-in devices that reference data changed. The event carries no data. */
export function registerChangeSocket(
  server: Server,
  {database, clock, config}: ServerDependencies,
): void {
  // Without the polling transport, a load balancer needs no sticky sessions.
  const socketServer = new SocketServer(server.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });

  socketServer.use((socket, next) => {
    const {token} = socket.handshake.auth;
    authenticateToken(
      database,
      typeof token === 'string' ? token : '',
      clock.getCurrentTime(),
    ).then(
      principal => next(principal?.kind === 'user' ? undefined : new Error('unauthorized')),
      () => next(new Error('serverError')),
    );
  });

  const emitChange = throttle(
    () => socketServer.emit(REFERENCE_CHANGED_EVENT),
    MIN_EVENT_INTERVAL_MS,
  );
  let stopListening: (() => Promise<void>) | undefined;

  server.addHook('onReady', async () => {
    stopListening = await listenForChanges(config.DATABASE_URL, emitChange);
  });

  server.addHook('preClose', async () => {
    await stopListening?.();
    emitChange.cancel();
    // Closing the transport, unlike disconnectSockets(), makes clients reconnect by themselves.
    socketServer.engine.close();
  });
}
