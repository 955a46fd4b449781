import type {ViolationCode} from '@curbmark/domain/reference';
import truncate from 'lodash/truncate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';

const MAX_DESCRIPTION_LENGTH = 80;

interface Props {
  violationCode: Omit<ViolationCode, 'id'>;
  onPress?(): void;
}

export function ViolationCodeRow({violationCode, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {code, description, fineAmount, active} = violationCode;
  return (
    <ListRow
      title={code}
      titleVariant="mono"
      subtitle={truncate(description, {length: MAX_DESCRIPTION_LENGTH, omission: '…'})}
      trailing={
        <>
          <AppText variant="bodyStrong">{formatAmount(fineAmount)}</AppText>
          {!active && (
            <StatusPill
              tone="neutral"
              icon="pause-circle"
              label={t('admin.violationCodes.inactive')}
            />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
