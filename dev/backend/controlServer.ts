import Fastify, {type FastifyInstance} from 'fastify';
import {applyDriverAction, type DriverAction} from '../feeds/driverActions';
import type {CaughtMail} from './mailCatcher';
import type {Backend} from './startBackend';

const LISTED_MAIL_COUNT = 3;

export interface ControlState {
  serverTime: string;
  /** Newest first. */
  messages: CaughtMail[];
}

/** The routes behind the dev panel. The preview proxies them under /control. */
export function createControlServer(backend: Backend): FastifyInstance {
  const server = Fastify({forceCloseConnections: true});

  server.get('/state', (): ControlState => ({
    serverTime: backend.clock.getCurrentTime().toISOString(),
    messages: backend.mailCatcher.messages.slice(-LISTED_MAIL_COUNT).reverse(),
  }));

  server.post<{Body: {durationMs: number}}>('/clock', request => {
    backend.clock.advanceTime(request.body.durationMs);
    return {};
  });

  server.post<{Body: DriverAction}>('/driver-actions', async request => ({
    message: await applyDriverAction(backend, request.body),
  }));

  return server;
}
