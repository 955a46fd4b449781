import type {Event, Pass} from '@curbmark/domain/event';
import type {GeneratedAlways} from 'kysely';
import type {Versioned} from '../database/schema';

export interface EntryTables {
  events: Event & Versioned;
  passes: Omit<Pass, 'status'> & Versioned & {status: GeneratedAlways<Pass['status']>};
}
