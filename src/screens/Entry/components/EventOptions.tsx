import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useEventSchedule} from '../../../hooks/useEventSchedule';
import {EVENT_PERIODS, type EventSelection} from '../../../services/entry/eventSelection';

/** Events are sorted by their distance from today, so a limit drops the least relevant ones. */
const MAX_EVENT_COUNTS = {today: Infinity, upcoming: 30, past: 5};

interface Props {
  selection: EventSelection;
  onSelected?(): void;
}

export function EventOptions({selection: {events, selectedEvent}, onSelected}: Props): ReactNode {
  const {t} = useTranslation();
  const formatSchedule = useEventSchedule();
  const {entryService} = useServices();
  const [selectEvent] = useAsyncAction(async (eventId: string) => {
    await entryService.selectEvent(eventId);
    onSelected?.();
  });

  return EVENT_PERIODS.filter(period => events[period].length > 0).map(period => (
    <RowGroup key={period} title={t(`entry.periods.${period}`)}>
      {events[period].slice(0, MAX_EVENT_COUNTS[period]).map(event => (
        <ListRow
          key={event.id}
          icon="calendar-star"
          title={event.name}
          subtitle={formatSchedule(event)}
          isSelected={event.id === selectedEvent?.id}
          onPress={() => selectEvent(event.id)}
        />
      ))}
    </RowGroup>
  ));
}
