import type {Officer} from '@curbmark/domain/officer';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../../components/CardList';
import {EmptyState} from '../../../../components/EmptyState';
import {SearchField} from '../../../../components/fields/SearchField';
import {ListRow} from '../../../../components/ListRow';
import {QueryView} from '../../../../components/QueryView';
import {StatusPill} from '../../../../components/StatusPill';
import {joinParts} from '../../../../i18n/joinParts';
import {useListOfficersQuery} from '../../../../redux/endpoints/staffEndpoints';
import {ROLE_ICONS} from './roleIcons';

export function OfficerList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useListOfficersQuery();
  const [searchText, setSearchText] = useState('');

  function matchesSearch({name, email, badgeNo}: Officer): boolean {
    return `${name} ${email} ${badgeNo}`.toLowerCase().includes(searchText.trim().toLowerCase());
  }

  function renderOfficer(officer: Officer): ReactElement {
    return (
      <ListRow
        icon={ROLE_ICONS[officer.role]}
        tone={officer.active ? 'accent' : 'neutral'}
        title={officer.name}
        subtitle={joinParts([
          t(`staff.roles.${officer.role}.name`),
          t('common.badge', {badgeNo: officer.badgeNo}),
        ])}
        trailing={
          !officer.active && <StatusPill tone="neutral" icon="cancel" label={t('staff.inactive')} />
        }
        onPress={() => navigation.navigate('StaffForm', {officer})}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('staff.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query}>
        {officers => (
          <CardList
            items={officers.filter(matchesSearch)}
            renderRow={renderOfficer}
            emptyState={
              <EmptyState
                icon="magnify"
                title={t('common.noMatchesTitle')}
                message={t('common.noMatchesMessage')}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}
