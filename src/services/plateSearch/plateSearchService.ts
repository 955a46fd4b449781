import {searchPlates, type PlateMatch, type PlateSearch} from '../../database/plateSearch';
import type {CoreServices} from '../CoreServices';
import {ServiceError} from '../errors';

export interface PlateSearchService {
  /** Searches the downloaded lists. Throws until a download has completed. */
  searchPlates(search: PlateSearch): Promise<PlateMatch[]>;
}

export function createPlateSearchService({
  database,
  referenceService,
}: CoreServices): PlateSearchService {
  return {
    async searchPlates(search) {
      if (!referenceService.downloadState.getValue().cachedAt) {
        throw new ServiceError('downloadIncomplete', 'No reference download has completed');
      }
      return searchPlates(database, search);
    },
  };
}
