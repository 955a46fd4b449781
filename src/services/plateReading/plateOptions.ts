import type {PlateCandidate} from '@curbmark/domain/plateRead';
import {listSubstitutions} from '@curbmark/domain/similarPlates';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

/** A plate that the officer can confirm. For a look-alike, `plate` differs from `rawText`. */
export interface PlateOption extends PlateCandidate {
  plate: string;
  isKnown: boolean;
}

const MAX_LOOK_ALIKES = 3;

/** Returns `plate` and the plates that differ from it by one or two confusable characters. */
export function listLookAlikes(plate: string): string[] {
  const substitutions = listSubstitutions(plate);
  return uniq([plate, ...substitutions, ...substitutions.flatMap(listSubstitutions)]);
}

/** Returns the candidates in their order, then their look-alikes that are among `knownPlates`. */
export function listPlateOptions(
  candidates: PlateCandidate[],
  knownPlates: string[],
): PlateOption[] {
  function createOption(candidate: PlateCandidate, plate: string): PlateOption {
    return {...candidate, plate, isKnown: knownPlates.includes(plate)};
  }

  const readOptions = candidates.map(candidate => createOption(candidate, candidate.rawText));
  const lookAlikeOptions = candidates
    .flatMap(candidate =>
      listLookAlikes(candidate.rawText).map(plate => createOption(candidate, plate)),
    )
    .filter(option => option.isKnown);
  return uniqBy([...readOptions, ...lookAlikeOptions], 'plate').slice(
    0,
    readOptions.length + MAX_LOOK_ALIKES,
  );
}
