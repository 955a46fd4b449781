import type {Vehicle} from '@curbmark/domain/plate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {VERDICT_ICONS} from '../../../components/plateCheck/verdictIcons';
import {PlateText} from '../../../components/PlateText';
import {QueryView} from '../../../components/QueryView';
import {RowGroup} from '../../../components/RowGroup';
import {useFormatter} from '../../../context/LocaleContext';
import type {PlateCheckRecord} from '../../../database/plateChecks';
import {useShift} from '../../../hooks/useShift';
import {useListRecentChecksQuery} from '../../../redux/endpoints/plateCheckEndpoints';

export function RecentChecks({onSelect}: {onSelect(vehicle: Vehicle): void}): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const query = useListRecentChecksQuery(useShift().id);

  function renderCheck({
    plate,
    state,
    verdict,
    isScofflaw,
    checkedAt,
  }: PlateCheckRecord): ReactElement {
    const result = isScofflaw ? t('patrol.scofflaw') : t(`patrol.verdicts.${verdict}`);
    return (
      <ListRow
        key={`${plate} ${state}`}
        icon={isScofflaw ? 'alert-octagon' : VERDICT_ICONS[verdict]}
        tone={verdict === 'legal' && !isScofflaw ? 'success' : 'danger'}
        title={<PlateText plate={plate} state={state} />}
        subtitle={`${result} · ${formatTime(checkedAt)}`}
        onPress={() => onSelect({plate, state})}
      />
    );
  }

  return (
    <QueryView query={query}>
      {checks =>
        checks.length > 0 ? (
          <RowGroup title={t('patrol.recentChecks')}>{checks.map(renderCheck)}</RowGroup>
        ) : (
          <EmptyState
            icon="car-search"
            title={t('patrol.emptyTitle')}
            message={t('patrol.emptyMessage')}
          />
        )
      }
    </QueryView>
  );
}
