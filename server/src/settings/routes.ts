import {settingsPatchSchema, settingsSchema} from '@curbmark/domain/settings';
import type {Server, ServerDependencies} from '../dependencies';
import {getSettings, updateSettings} from './queries';

export function registerSettingsRoutes(server: Server, {database}: ServerDependencies): void {
  server.route({
    method: 'GET',
    url: '/settings',
    config: {access: ['supervisor']},
    schema: {summary: 'Get operator settings', response: {200: settingsSchema}},
    handler: () => getSettings(database),
  });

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
