import type {Vehicle} from '@curbmark/domain/plate';
import type {PlateCandidate} from '@curbmark/domain/plateRead';
import {listSubstitutions} from '@curbmark/domain/similarPlates';
import some from 'lodash/some';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

/** A vehicle that the officer can confirm, with the read that suggested it. */
export interface PlateOption extends PlateCandidate, Vehicle {
  kind: 'read' | 'lookAlike' | 'otherState';
  isKnown: boolean;
}

const MAX_ALTERNATIVES = 3;

/** Returns `plate` and the plates that differ from it by one or two confusable characters. */
export function listLookAlikes(plate: string): string[] {
  const substitutions = listSubstitutions(plate);
  return uniq([plate, ...substitutions, ...substitutions.flatMap(listSubstitutions)]);
}

/** The camera does not read the state, so the same plate from another state is offered too. */
function listAlternatives(
  candidate: PlateCandidate,
  state: string,
  knownVehicles: Vehicle[],
): PlateOption[] {
  const lookAlikes = listLookAlikes(candidate.rawText);
  return knownVehicles
    .filter(vehicle =>
      vehicle.state === state
        ? lookAlikes.includes(vehicle.plate)
        : vehicle.plate === candidate.rawText,
    )
    .map(vehicle => ({
      ...candidate,
      ...vehicle,
      kind: vehicle.state === state ? 'lookAlike' : 'otherState',
      isKnown: true,
    }));
}

/** Returns the candidates in their order, then the `knownVehicles` that they may stand for. */
export function listPlateOptions(
  candidates: PlateCandidate[],
  state: string,
  knownVehicles: Vehicle[],
): PlateOption[] {
  const reads = candidates.map((candidate): PlateOption => {
    const vehicle = {plate: candidate.rawText, state};
    return {...candidate, ...vehicle, kind: 'read', isKnown: some(knownVehicles, vehicle)};
  });
  const alternatives = candidates.flatMap(candidate =>
    listAlternatives(candidate, state, knownVehicles),
  );
  const options = uniqBy([...reads, ...alternatives], option => `${option.plate} ${option.state}`);
  return options.slice(0, reads.length + MAX_ALTERNATIVES);
}
