import {deviceSchema} from '@curbmark/domain/device';
import {z} from 'zod';
import type {Server, ServerDependencies} from '../dependencies';
import {listDevices, signOutDevice} from './adminQueries';

export function registerDeviceRoutes(server: Server, {database, clock}: ServerDependencies): void {
  server.route({
    method: 'GET',
    url: '/devices',
    config: {access: ['supervisor']},
    schema: {
      summary: 'List the devices',
      response: {200: z.object({devices: z.array(deviceSchema)})},
    },
    handler: async () => ({devices: await listDevices(database, clock.getCurrentTime())}),
  });

  server.route({
    method: 'POST',
    url: '/devices/:id/sign-out',
    config: {access: ['supervisor']},
    schema: {
      summary: "Revoke a device's session tokens and passkeys",
      params: deviceSchema.pick({id: true}),
    },
    handler: async (request, reply) => {
      await signOutDevice(database, request.params.id);
      return reply.status(204).send();
    },
  });
}
