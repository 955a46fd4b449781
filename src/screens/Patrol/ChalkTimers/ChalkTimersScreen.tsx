import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {SegmentedField} from '../../../components/fields/SegmentedField';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useFormatter} from '../../../context/LocaleContext';
import {useShift} from '../../../hooks/useShift';
import {joinParts} from '../../../i18n/joinParts';
import {ChalkTimerRow} from './ChalkTimerRow';
import {useZoneTimers} from './useZoneTimers';

const SCOPES = ['zone', 'own'] as const;
type Scope = (typeof SCOPES)[number];

export function ChalkTimersScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const {officerId, currentZone} = useShift();
  const {query, now} = useZoneTimers();
  const [scope, setScope] = useState<Scope>('zone');

  return (
    <Screen header={<ScreenHeader title={t('chalk.timers.title')} />} isScrollable={false}>
      <SegmentedField<Scope>
        label={t('chalk.timers.scope')}
        isLabelHidden
        options={SCOPES.map(value => ({value, label: t(`chalk.timers.scopes.${value}`)}))}
        value={scope}
        onChange={setScope}
      />
      <QueryView query={query}>
        {timers => (
          <CardList
            items={timers.filter(({mark}) => scope === 'zone' || mark.officerId === officerId)}
            renderRow={timer => (
              <ChalkTimerRow
                timer={timer}
                subtitle={joinParts(
                  [
                    timer.mark.locationText,
                    t('chalk.chalkedAt', {time: formatRecentTime(timer.mark.markedAt, now)}),
                  ],
                  '\n',
                )}
                now={now}
              />
            )}
            emptyState={
              <EmptyState
                icon="tire"
                title={t(`chalk.timers.emptyTitles.${scope}`, {zoneName: currentZone.name})}
                message={t('chalk.timers.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
