import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NotificationSettingsBanner} from '../../../components/NotificationSettingsBanner';
import {QueryView} from '../../../components/QueryView';
import {RowGroup} from '../../../components/RowGroup';
import {TextButton} from '../../../components/TextButton';
import {useShift} from '../../../hooks/useShift';
import {ChalkTimerRow} from './ChalkTimerRow';
import {useZoneTimers} from './useZoneTimers';

const VISIBLE_TIMER_COUNT = 3;

export function ChalkTimersCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {officerId} = useShift();
  const {query, now} = useZoneTimers();
  return (
    <QueryView query={query}>
      {timers =>
        timers.length > 0 && (
          <>
            <RowGroup
              title={t('chalk.timers.title')}
              action={
                <TextButton
                  label={t('chalk.timers.seeAll')}
                  onPress={() => navigation.navigate('ChalkTimers')}
                />
              }>
              {timers.slice(0, VISIBLE_TIMER_COUNT).map(timer => (
                <ChalkTimerRow
                  key={timer.id}
                  timer={timer}
                  subtitle={timer.mark.locationText}
                  now={now}
                />
              ))}
            </RowGroup>
            {timers.some(({mark}) => mark.officerId === officerId) && (
              <NotificationSettingsBanner />
            )}
          </>
        )
      }
    </QueryView>
  );
}
