import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {registerApiKeyRoutes} from './apiKeys/routes';
import {registerAccessControl} from './auth/accessControl';
import {registerAuthRoutes} from './auth/routes';
import {registerBackOfficeRoutes} from './backOffice/routes';
import type {Server, ServerDependencies} from './dependencies';
import {registerDeviceRoutes} from './devices/routes';
import {registerEntryRoutes} from './entry/routes';
import {registerFeedRoutes} from './feeds/routes';
import {registerConnectionDrain} from './http/drain';
import {registerEmptyBodyHook} from './http/emptyBody';
import {registerErrorHandlers} from './http/errors';
import {registerHealthRoute} from './http/health';
import {createLoggerOptions} from './http/logging';
import {registerOpenApi} from './http/openApi';
import {registerImportRoutes} from './imports/routes';
import {registerOfficerRoutes} from './officers/routes';
import {registerPasskeyRoutes} from './passkeys/routes';
import {registerChalkRoutes} from './patrol/chalkRoutes';
import {registerReportRoutes} from './patrol/reportRoutes';
import {registerPhotoRoutes} from './photos/routes';
import {registerPaymentRoutes} from './payments/routes';
import {registerPlateReadRoutes} from './plateReads/routes';
import {registerPlateStatusRoute} from './plateStatus/routes';
import {registerChangeSocket} from './reference/changeSocket';
import {registerReferenceRoutes} from './reference/routes';
import {registerReviewRoutes} from './review/routes';
import {registerSettingsRoutes} from './settings/routes';
import {registerShiftRoutes} from './shifts/routes';
import {registerTicketRoutes} from './tickets/routes';

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const server = Fastify({
    logger: createLoggerOptions(dependencies.logStream),
    trustProxy: dependencies.config.TRUST_PROXY,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(server);
  registerConnectionDrain(server);
  registerEmptyBodyHook(server);
  await server.register(compress, {encodings: ['gzip'], globalDecompression: false});
  await server.register(multipart);
  // The API description is public, so it is registered before access control.
  await registerOpenApi(server, dependencies);
  registerAccessControl(server, dependencies);

  registerApiKeyRoutes(server, dependencies);
  registerAuthRoutes(server, dependencies);
  registerBackOfficeRoutes(server, dependencies);
  registerChalkRoutes(server, dependencies);
  registerChangeSocket(server, dependencies);
  registerDeviceRoutes(server, dependencies);
  registerEntryRoutes(server, dependencies);
  registerFeedRoutes(server, dependencies);
  registerHealthRoute(server, dependencies);
  registerImportRoutes(server, dependencies);
  registerOfficerRoutes(server, dependencies);
  registerPasskeyRoutes(server, dependencies);
  registerPhotoRoutes(server, dependencies);
  registerPaymentRoutes(server, dependencies);
  registerPlateReadRoutes(server, dependencies);
  registerPlateStatusRoute(server, dependencies);
  registerReferenceRoutes(server, dependencies);
  registerReportRoutes(server, dependencies);
  registerReviewRoutes(server, dependencies);
  registerSettingsRoutes(server, dependencies);
  registerShiftRoutes(server, dependencies);
  registerTicketRoutes(server, dependencies);
  return server;
}
