import type {Vehicle} from '@curbmark/domain/plate';
import type {PlateCandidate, PlateRead} from '@curbmark/domain/plateRead';
import type {Region, Size} from '../../capabilities/Frame';
import type {SnapshotSource} from '../../capabilities/PlateReader';
import {enqueueRecord} from '../../database/outbox';
import {findReferenceRecords} from '../../database/referenceTables';
import type {CoreServices} from '../CoreServices';
import {generateId} from '../generateId';
import {listLookAlikes, listPlateOptions, type PlateOption} from './plateOptions';

/** The aiming marks are twice as wide as tall; the extra height leaves room for a tilted plate. */
const AIMED_ASPECT_RATIO = 1.5;

const LISTS_WITH_PLATES = [
  'sessions',
  'permits',
  'scofflawEntries',
  'chalkMarks',
  'tickets',
] as const;

export interface PlateReadService {
  /** Reads the middle of the camera's preview. The image is not stored. */
  readSnapshot(camera: SnapshotSource): Promise<PlateCandidate[]>;
  /** Adds the alternatives that the downloaded lists hold. */
  listOptions(candidates: PlateCandidate[], state: string): Promise<PlateOption[]>;
  /** Stores the read in the outbox, which is the phone's only copy. */
  confirmRead(candidate: PlateCandidate, vehicle: Vehicle): Promise<void>;
}

export function getAimedRegion(size: Size): Region {
  const height = Math.min(size.height, Math.round(size.width / AIMED_ASPECT_RATIO));
  return {left: 0, top: Math.floor((size.height - height) / 2), width: size.width, height};
}

export function createPlateReadService(core: CoreServices): PlateReadService {
  const {capabilities, clock, database, sessionStore, syncService} = core;

  return {
    async readSnapshot(camera) {
      const snapshot = await camera.takeSnapshot();
      if (!snapshot) {
        return [];
      }
      return capabilities.plateReader.readPlate(await snapshot.cropFrame(getAimedRegion(snapshot)));
    },
    async listOptions(candidates, state) {
      const plates = candidates.flatMap(({rawText}) => listLookAlikes(rawText));
      const lists = await Promise.all(
        LISTS_WITH_PLATES.map(name => findReferenceRecords(database, name, 'plate', plates)),
      );
      const knownVehicles = lists
        .flat()
        .flatMap(record =>
          record.plate && record.state ? [{plate: record.plate, state: record.state}] : [],
        );
      return listPlateOptions(candidates, state, knownVehicles);
    },
    async confirmRead({rawText, confidence}, {plate, state}) {
      const {officer} = sessionStore.requireSession();
      const plateRead: PlateRead = {
        id: generateId(),
        rawText,
        confidence,
        confirmedPlate: plate,
        state,
        readAt: clock.getCurrentTime().toISOString(),
        officerId: officer.id,
      };
      await syncService.commitRecords([], transaction =>
        enqueueRecord(transaction, {
          kind: 'plateRead',
          recordId: plateRead.id,
          authorId: officer.id,
          label: plate,
          payload: plateRead,
          createdAt: plateRead.readAt,
        }),
      );
    },
  };
}
