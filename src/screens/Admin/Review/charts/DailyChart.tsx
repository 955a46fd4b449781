import type {TicketStatistics} from '@curbmark/domain/ticketStatistics';
import {getStartOfDate} from '@curbmark/domain/time';
import clamp from 'lodash/clamp';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Card} from '../../../../components/Card';
import {IconButton} from '../../../../components/IconButton';
import {Row} from '../../../../components/Row';
import {useFormatter} from '../../../../context/LocaleContext';
import {useColors} from '../../../../context/ThemeContext';
import {useTimeZone} from '../../../../hooks/useTimeZone';
import {SIZES} from '../../../../theme/sizes';
import {ColumnPlot} from './ColumnPlot';
import {formatMetricValue, getMetricValue, type Metric} from './metrics';

interface Props {
  days: TicketStatistics['byDay'];
  metric: Metric;
}

/** A column for each day. The two buttons reach columns that are too narrow to tap. */
export function DailyChart({days, metric}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const timeZone = useTimeZone();
  const [requestedIndex, setRequestedIndex] = useState(days.length - 1);
  const selectedIndex = clamp(requestedIndex, 0, days.length - 1);
  const selectedDay = days[selectedIndex];

  function formatAxisDate(day: {date: string} | undefined): string {
    return day ? formatter.formatShortDate(getStartOfDate(day.date, timeZone)) : '';
  }

  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        {t('review.summary.byDay')}
      </AppText>
      <ColumnPlot
        values={days.map(day => getMetricValue(day, metric))}
        formatValue={value => formatMetricValue(value, metric, formatter)}
        firstLabel={formatAxisDate(days[0])}
        lastLabel={formatAxisDate(days[days.length - 1])}
        selectedIndex={selectedIndex}
        onSelect={setRequestedIndex}
      />
      {selectedDay && (
        <Row gap={0} style={[styles.selection, {backgroundColor: colors.background}]}>
          <IconButton
            icon="chevron-left"
            label={t('review.summary.previousDay')}
            onPress={() => setRequestedIndex(selectedIndex - 1)}
          />
          <View accessible aria-live="polite" style={styles.selectionText}>
            <AppText variant="label" isCentered>
              {formatter.formatDate(selectedDay.date)}
            </AppText>
            <AppText variant="caption" color="textMuted" isCentered>
              {t('tickets.totals', {
                count: selectedDay.ticketCount,
                amount: formatter.formatAmount(selectedDay.fineAmount),
              })}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label={t('review.summary.nextDay')}
            onPress={() => setRequestedIndex(selectedIndex + 1)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  selection: {borderRadius: SIZES.controlRadius},
  selectionText: {flex: 1},
});
