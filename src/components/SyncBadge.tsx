import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSyncSummary, type SyncSummaryOptions} from '../hooks/useSyncSummary';
import {SIZES} from '../theme/sizes';
import {StatusPill} from './StatusPill';
import {Touchable} from './Touchable';

export function SyncBadge(options: SyncSummaryOptions): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const summary = useSyncSummary(options);
  if (!summary) {
    return null;
  }
  return (
    <Touchable
      aria-label={`${t('sync.title')}: ${summary.label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.badge}>
      <StatusPill {...summary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {minHeight: SIZES.touchTarget, justifyContent: 'center'},
});
