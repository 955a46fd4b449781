import {settingsPatchSchema, settingsSchema} from '@curbmark/domain/settings';
import type {Server, ServerDependencies} from '../dependencies';
import {updateSettings} from './queries';

export function registerSettingsRoutes(server: Server, {database}: ServerDependencies): void {
  server.route({
    method: 'PATCH',
    url: '/settings',
    config: {access: ['supervisor']},
    schema: {
      summary: 'Change operator settings',
      body: settingsPatchSchema,
      response: {200: settingsSchema},
    },
    handler: request => updateSettings(database, request.body),
  });
}
