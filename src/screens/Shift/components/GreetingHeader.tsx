import {MINUTE_MS} from '@curbmark/domain/time';
import {TZDate} from '@date-fns/tz';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {useColors} from '../../../context/ThemeContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useSession} from '../../../hooks/useSession';
import {selectSettings} from '../../../redux/slices/syncSlice';
import {SIZES} from '../../../theme/sizes';
import {COMPACT_FONT_SCALE} from '../../../theme/typography';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function GreetingHeader(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const {officer} = useSession();
  const now = useCurrentTime(MINUTE_MS);
  const timeZone = useAppSelector(selectSettings)?.timeZone;
  const greeting = timeZone
    ? t(`shift.greetings.${getDayPeriod(new TZDate(now, timeZone).getHours())}`)
    : t('shift.greetings.anyTime');

  return (
    <Row gap={SIZES.gap} style={styles.header}>
      <View aria-hidden style={[styles.avatar, {backgroundColor: colors.accentTint}]}>
        <AppText variant="title" color="accent" allowFontScaling={false}>
          {getInitials(officer.name)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {greeting}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('common.officerWithBadge', {name: officer.name, badgeNo: officer.badgeNo})}
        </AppText>
      </View>
      <IconButton
        icon="dots-horizontal-circle-outline"
        color="textMuted"
        label={t('more.title')}
        onPress={() => navigation.navigate('OffShiftMenu')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingLeft: SIZES.pageMargin, paddingRight: 4, paddingVertical: SIZES.gap},
  avatar: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
  },
  text: {flex: 1},
});
