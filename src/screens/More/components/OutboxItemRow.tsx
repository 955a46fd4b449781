import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {SyncStatePill} from '../../../components/SyncStatePill';
import {useFormatter} from '../../../context/LocaleContext';
import type {OutboxItem} from '../../../database/outbox';
import {useSession} from '../../../hooks/useSession';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import {joinParts} from '../../../i18n/joinParts';
import {SIZES} from '../../../theme/sizes';

export function OutboxItemRow({item, now}: {item: OutboxItem; now: Date}): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  // On a shared phone, the labels of an officer's queued records hold plates.
  const isLabelVisible = useSession().officer.role !== 'attendant' || item.kind === 'scan';
  const errorText =
    item.errorCode &&
    getFailureMessage(t, {code: item.errorCode, message: item.errorMessage ?? ''});
  return (
    <>
      <ListRow
        title={joinParts([t(`sync.kinds.${item.kind}`), isLabelVisible && item.label])}
        subtitle={formatRecentTime(item.createdAt, now)}
        trailing={<SyncStatePill syncState={item.state} />}
      />
      {errorText ? (
        <AppText
          variant="caption"
          color={item.state === 'error' ? 'danger' : 'textMuted'}
          style={styles.error}>
          {errorText}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  error: {marginTop: -4, marginBottom: SIZES.gap},
});
