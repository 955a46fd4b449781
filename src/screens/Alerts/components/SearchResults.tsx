import {MINUTE_MS} from '@curbmark/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {QueryView} from '../../../components/QueryView';
import type {PlateMatch, PlateSearch} from '../../../database/plateSearch';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useSearchPlatesQuery} from '../../../redux/endpoints/plateSearchEndpoints';
import {PermitRow} from '../../Patrol/components/PermitRow';
import {useOpenPlateCheck} from '../useOpenPlateCheck';
import {ScofflawMatchRow} from './ScofflawMatchRow';

const PAGE_SIZE = 50;

export function SearchResults({text, lists}: Omit<PlateSearch, 'limit'>): ReactElement {
  const {t} = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const openPlateCheck = useOpenPlateCheck();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useSearchPlatesQuery({text, lists, limit});

  function renderMatch(match: PlateMatch): ReactElement {
    return 'amountDue' in match ? (
      <ScofflawMatchRow entry={match} onPress={() => openPlateCheck(match)} />
    ) : (
      <PermitRow permit={match} now={now} isPlateShown onPress={() => openPlateCheck(match)} />
    );
  }

  return (
    <QueryView query={query}>
      {matches => (
        <CardList
          items={matches}
          renderRow={renderMatch}
          emptyState={
            <EmptyState
              icon="magnify"
              title={t('common.noMatchesTitle')}
              message={t('alerts.search.noMatchesMessage')}
            />
          }
          onEndReached={() => setLimit(matches.length + PAGE_SIZE)}
        />
      )}
    </QueryView>
  );
}
