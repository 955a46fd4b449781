import {createRequiredTextSchema, instantSchema} from '@curbmark/domain/fields';
import {spaceNumberSchema, type SessionSource} from '@curbmark/domain/parkingSession';
import {normalizePlate, plateSchema} from '@curbmark/domain/plate';
import {STATE_NAMES} from '@curbmark/domain/states';
import {z} from 'zod';
import {HttpError} from '../http/errors';
import type {SessionUpdate} from './storeSessions';

function isPlateCredential({type}: {type: string}): boolean {
  return type === 'licensePlate' || type === 'vehicleplate';
}

const credentialsSchema = z
  .array(
    z
      .object({type: z.string(), identifier: z.object({id: z.string()})})
      .refine(
        credential =>
          !isPlateCredential(credential) || plateSchema.safeParse(credential.identifier.id).success,
        {path: ['identifier', 'id'], error: 'plate'},
      ),
  )
  .nullish();

/** The fields of an APDS 4.1 `Session` that enforcement needs. All others are ignored. */
export const apdsSessionSchema = z
  .object({
    id: createRequiredTextSchema(100),
    version: z.int().min(1),
    actualStart: instantSchema,
    actualEnd: instantSchema.nullish(),
    hierarchyElement: z.object({id: createRequiredTextSchema(100)}).nullish(),
    identifiedCredentials: credentialsSchema,
    /** The UK National Parking Platform's name for `identifiedCredentials`. */
    credentials: credentialsSchema,
    identifiedVehicle: z
      .object({country: z.string().nullish(), stateProvince: z.string().nullish()})
      .nullish(),
    segments: z
      .array(
        z.object({
          spaceId: z.object({id: spaceNumberSchema}).nullish(),
          validationType: z.array(z.string()).nullish(),
        }),
      )
      .default([]),
  })
  .refine(({actualStart, actualEnd}) => !actualEnd || actualStart <= actualEnd, {
    path: ['actualEnd'],
    error: 'endBeforeStart',
  });
type ApdsSession = z.infer<typeof apdsSessionSchema>;

export const apdsParamsSchema = z.object({id: apdsSessionSchema.shape.id});

export const apdsStatusSchema = z.object({status: z.literal('ok'), code: z.int()});

/** `stateProvince` is free text: "CA", "US-CA" or "California". Anything else counts as absent. */
function findState({identifiedVehicle}: ApdsSession): string | null {
  // Mexico has one code here, and some of its states share theirs with Canadian provinces.
  if (identifiedVehicle?.country?.toUpperCase() === 'MX') {
    return 'MX';
  }
  const text = identifiedVehicle?.stateProvince
    ?.trim()
    .toUpperCase()
    .replace(/^(US|CA)-/, '');
  const entry = Object.entries(STATE_NAMES).find(
    ([code, name]) => text === code || text === name.toUpperCase(),
  );
  return entry?.[0] ?? null;
}

/** An APDS session names no sales channel, so the source follows from how it is validated. */
function inferSource({segments}: ApdsSession, hasPlate: boolean): SessionSource {
  const validationTypes = segments.flatMap(segment => segment.validationType ?? []);
  if (validationTypes.includes('permit') || validationTypes.includes('hangtag')) {
    return 'permit';
  }
  if (validationTypes.includes('ticket')) {
    return 'payStation';
  }
  return hasPlate ? 'payByCell' : 'smartMeter';
}

export function convertApdsSession(session: ApdsSession): SessionUpdate {
  const credential = (session.identifiedCredentials ?? session.credentials)?.find(
    isPlateCredential,
  );
  const plate = credential ? normalizePlate(credential.identifier.id) : null;
  const spaceNumber = session.segments.findLast(({spaceId}) => spaceId)?.spaceId?.id || null;
  if (!plate && !spaceNumber) {
    throw new HttpError(
      422,
      'invalid',
      'identifiedCredentials: expected a licensePlate credential, or a segment with a spaceId',
    );
  }
  return {
    externalId: session.id,
    revision: session.version,
    plate,
    state: findState(session),
    spaceNumber,
    zoneCode: session.hierarchyElement?.id ?? '',
    source: inferSource(session, plate !== null),
    startAt: session.actualStart,
    endAt: session.actualEnd ?? null,
    cancelled: false,
  };
}
