import type {Event} from '@curbmark/domain/event';
import type {PassVerdict} from '@curbmark/domain/passScan';
import {MINUTE_MS} from '@curbmark/domain/time';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {useFormatter} from '../../../context/LocaleContext';
import {useColors} from '../../../context/ThemeContext';
import type {LocalScan} from '../../../database/localScans';
import {useBackButton} from '../../../hooks/useBackButton';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useSession} from '../../../hooks/useSession';
import {SIZES} from '../../../theme/sizes';
import {COMPACT_FONT_SCALE} from '../../../theme/typography';
import {RESULT_ICONS} from './resultIcons';

interface Props {
  scan: LocalScan;
  event: Event;
  admitCount: number;
  onDismiss(): void;
}

function useVerdictDetail(verdict: PassVerdict, event: Event): string {
  const {t} = useTranslation();
  const {formatDuration, formatRecentTime, formatShortDate} = useFormatter();
  const {deviceId} = useSession();
  const now = useCurrentTime(MINUTE_MS);

  switch (verdict.result) {
    case 'admit':
      return event.name;
    case 'alreadyUsed': {
      const elapsedMs = now.getTime() - Date.parse(verdict.usedAt);
      return t(verdict.usedByDeviceId === deviceId ? 'entry.usedHere' : 'entry.usedElsewhere', {
        time: formatRecentTime(verdict.usedAt, now),
        elapsed:
          elapsedMs < MINUTE_MS
            ? t('entry.justNow')
            : t('entry.elapsed', {duration: formatDuration(elapsedMs)}),
        deviceId: verdict.usedByDeviceId,
      });
    }
    case 'invalid': {
      const {name, startsAt, endsAt} = verdict.passEvent ?? event;
      return t(`entry.reasonDetails.${verdict.reason}`, {
        name,
        date: formatShortDate(startsAt),
        end: formatRecentTime(endsAt, now),
      });
    }
  }
}

export function ScanResultView({scan, event, admitCount, onDismiss}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {result} = scan.verdict;
  const isAdmitted = result === 'admit';
  const title = t(`entry.results.${result}`);
  const detail = useVerdictDetail(scan.verdict, event);
  const announceResult = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`),
  );

  useEffect(() => {
    announceResult();
  }, []);
  useBackButton(onDismiss);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: isAdmitted ? colors.successFill : colors.dangerFill,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}>
      <StatusBar barStyle="light-content" />
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        <Icon name={RESULT_ICONS[result]} color="onFill" size={132} />
        <AppText
          variant="verdict"
          color="onFill"
          role="heading"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="verdictDetail"
          color="onFill"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {detail}
        </AppText>
        <View style={[styles.code, {backgroundColor: colors.fillShade}]}>
          <AppText variant="mono" color="onFill" numberOfLines={3} isCentered>
            {scan.code}
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <AppText variant="bodyStrong" color="onFill" isCentered>
          {t('entry.admittedToday', {count: admitCount})}
        </AppText>
        <Button
          variant={isAdmitted ? 'onSuccessFill' : 'onDangerFill'}
          label={t('entry.scanNext')}
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SIZES.gap,
    padding: SIZES.pageMargin,
  },
  code: {
    maxWidth: '100%',
    paddingHorizontal: SIZES.pageMargin,
    paddingVertical: SIZES.smallGap,
    borderRadius: SIZES.controlRadius,
  },
  footer: {gap: SIZES.gap, padding: SIZES.pageMargin},
});
