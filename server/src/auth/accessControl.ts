import type {FastifyRequest} from 'fastify';
import type {Server, ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {authenticateToken, type Principal, type UserPrincipal} from './principals';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | readonly Principal['role'][];
  }
  interface FastifyRequest {
    /** Set on every route whose `access` is not 'public'. */
    principal: Principal;
  }
}

/** Enforces `config.access`, which every route registered afterwards must declare. */
export function registerAccessControl(server: Server, {database, clock}: ServerDependencies): void {
  server.decorateRequest('principal');

  server.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) {
      throw new Error(`Route ${route.method} ${route.url} has no config.access`);
    }
    const documentation =
      access === 'public' ? {security: []} : {description: `Access: ${access.join(', ')}`};
    route.schema = {...documentation, ...route.schema};
  });

  server.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    if (!access || access === 'public') {
      return;
    }
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const principal = token && (await authenticateToken(database, token, clock.getCurrentTime()));
    if (!principal) {
      throw new HttpError(401, 'unauthorized', 'The bearer token is missing, expired or revoked');
    }
    if (!access.includes(principal.role)) {
      throw new HttpError(
        403,
        'forbidden',
        `This route requires ${access.join(' or ')}, received ${principal.role}`,
      );
    }
    request.principal = principal;
  });
}

/** Returns the signed-in user on a route whose `access` lists no API key scope. */
export function getUser({principal}: FastifyRequest): UserPrincipal {
  if (principal.kind !== 'user') {
    throw new Error(`principal.kind must be "user", received "${principal.kind}"`);
  }
  return principal;
}
