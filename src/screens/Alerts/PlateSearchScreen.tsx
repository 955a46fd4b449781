import {normalizePlate} from '@curbmark/domain/plate';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/fields/SearchField';
import {SegmentedField} from '../../components/fields/SegmentedField';
import {CODE_INPUT_PROPS} from '../../components/fields/TextField';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {SearchableList} from '../../database/plateSearch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useLastSyncText} from '../../hooks/useLastSyncText';
import {joinParts} from '../../i18n/joinParts';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsOnline} from '../../redux/slices/syncSlice';
import {SearchResults} from './components/SearchResults';

const SCOPES = ['all', 'permits', 'scofflawEntries'] as const;
type Scope = (typeof SCOPES)[number];

const ALL_LISTS: SearchableList[] = ['scofflawEntries', 'permits'];

export function PlateSearchScreen({route}: ScreenProps<'PlateSearch'>): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const lastSyncText = useLastSyncText('shift.dataUpdated');
  const [text, setText] = useState(route.params.initialText);
  const [scope, setScope] = useState<Scope>('all');

  return (
    <Screen header={<ScreenHeader title={t('alerts.search.title')} />} isScrollable={false}>
      <SearchField
        {...CODE_INPUT_PROPS}
        autoFocus
        placeholder={t('alerts.search.placeholder')}
        value={text}
        onChangeText={setText}
      />
      <SegmentedField<Scope>
        label={t('alerts.search.scope')}
        isLabelHidden
        options={SCOPES.map(value => ({value, label: t(`alerts.search.scopes.${value}`)}))}
        value={scope}
        onChange={setScope}
      />
      <AppText variant="caption" color="textMuted" isCentered style={styles.freshness}>
        {joinParts([!isOnline && t('sync.offline'), lastSyncText])}
      </AppText>
      {normalizePlate(text) ? (
        <SearchResults text={text} lists={scope === 'all' ? ALL_LISTS : [scope]} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            icon="car-search"
            title={t('alerts.search.emptyTitle')}
            message={t('alerts.search.emptyMessage')}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  freshness: {flexShrink: 0},
});
