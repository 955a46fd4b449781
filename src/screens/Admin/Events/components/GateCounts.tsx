import type {EventSummary} from '@curbmark/domain/event';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../../components/AppText';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {useFormatter} from '../../../../context/LocaleContext';
import {joinParts} from '../../../../i18n/joinParts';
import {COMPACT_FONT_SCALE} from '../../../../theme/typography';

export function GateCounts({gates}: Pick<EventSummary, 'gates'>): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormatter();
  return (
    <RowGroup title={t('events.gates.title')}>
      {gates.map(({deviceId, admitCount, alreadyUsedCount, invalidCount}) => (
        <ListRow
          key={deviceId}
          icon="cellphone"
          title={t('common.device', {deviceId})}
          subtitle={joinParts(
            [
              t('events.gates.alreadyUsed', {total: alreadyUsedCount}),
              t('events.gates.invalid', {total: invalidCount}),
            ],
            '\n',
          )}
          trailing={
            <>
              <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatCount(admitCount)}
              </AppText>
              <AppText variant="small" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {t('entry.counts.admit')}
              </AppText>
            </>
          }
        />
      ))}
      {gates.length === 0 && (
        <ListRow
          icon="qrcode-scan"
          tone="neutral"
          title={t('entry.noScansTitle')}
          subtitle={t('events.gates.emptyMessage')}
        />
      )}
    </RowGroup>
  );
}
