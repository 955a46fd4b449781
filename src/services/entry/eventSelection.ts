import type {Event} from '@curbmark/domain/event';
import {addCalendarDays, getLocalDate, getStartOfDate} from '@curbmark/domain/time';
import sortBy from 'lodash/sortBy';
import {defineStoredValue} from '../../database/appState';
import {listReferenceRecords} from '../../database/referenceTables';
import type {Database} from '../../database/schema';

export const EVENT_PERIODS = ['today', 'upcoming', 'past'] as const;
export type EventPeriod = (typeof EVENT_PERIODS)[number];

export interface EventSelection {
  events: Record<EventPeriod, Event[]>;
  selectedEvent: Event | null;
}

export const storedEventChoice = defineStoredValue<{eventId: string; date: string} | null>(
  'entryEvent',
  null,
);

function groupEvents(events: Event[], today: string, timeZone: string): EventSelection['events'] {
  const dayStart = getStartOfDate(today, timeZone);
  const dayEnd = getStartOfDate(addCalendarDays(today, 1), timeZone);
  const sortedEvents = sortBy(events, 'startsAt', 'name');
  return {
    today: sortedEvents.filter(({startsAt, endsAt}) => startsAt < dayEnd && endsAt > dayStart),
    upcoming: sortedEvents.filter(({startsAt}) => startsAt >= dayEnd),
    past: sortedEvents.filter(({endsAt}) => endsAt <= dayStart).reverse(),
  };
}

/**
 * A choice lasts for the day on which it was made, and after that while its event is open. Without
 * one, today's only open event is selected and stored, so that adding another does not stop a gate.
 */
export async function resolveEventSelection(
  database: Database,
  now: Date,
  timeZone: string,
): Promise<EventSelection> {
  const today = getLocalDate(now, timeZone);
  const allEvents = await listReferenceRecords(database, 'events');
  const events = groupEvents(allEvents, today, timeZone);
  const openEvents = events.today.filter(({endsAt}) => endsAt > now.toISOString());

  const choice = await storedEventChoice.readValue(database);
  const eligibleEvents = choice?.date === today ? allEvents : openEvents;
  const chosenEvent = eligibleEvents.find(({id}) => id === choice?.eventId);
  if (chosenEvent) {
    return {events, selectedEvent: chosenEvent};
  }

  const [openEvent] = openEvents;
  if (!openEvent || openEvents.length > 1) {
    return {events, selectedEvent: null};
  }
  await storedEventChoice.writeValue(database, {eventId: openEvent.id, date: today});
  return {events, selectedEvent: openEvent};
}
