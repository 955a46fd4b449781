import type {FastifyServerOptions} from 'fastify';
import type {ServerDependencies} from '../dependencies';

/** URLs and error messages can hold plates, so logs keep only route patterns and stack frames. */
export function createLoggerOptions(
  stream: ServerDependencies['logStream'],
): FastifyServerOptions['logger'] {
  if (!stream) {
    return false;
  }
  return {
    stream,
    serializers: {
      req: request => ({
        method: request.method,
        url: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      err: error => ({
        type: error.name,
        message: error.code,
        stack: (error.stack?.match(/^ {4}at .*$/gm) ?? []).join('\n'),
      }),
    },
  };
}
