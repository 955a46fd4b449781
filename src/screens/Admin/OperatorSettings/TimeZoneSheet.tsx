import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {SearchField} from '../../../components/fields/SearchField';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/sheets/Sheet';
import {joinParts} from '../../../i18n/joinParts';
import {searchTimeZones} from './timeZones';

const MAX_VISIBLE_COUNT = 20;
const VISIBLE_CITY_COUNT = 2;

interface Props {
  selectedName: string | undefined;
  onSelect(name: string): void;
  onClose(): void;
}

function TimeZoneOptions({selectedName, onSelect}: Omit<Props, 'onClose'>): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = searchTimeZones(searchText);
  return (
    <>
      <SearchField
        placeholder={t('admin.settings.searchTimeZones')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <RowGroup>
        {matches
          .slice(0, MAX_VISIBLE_COUNT)
          .map(({name, alternativeName, countryName, mainCities}) => (
            <ListRow
              key={name}
              title={alternativeName}
              subtitle={joinParts([
                mainCities.slice(0, VISIBLE_CITY_COUNT).join(', '),
                countryName,
              ])}
              isSelected={name === selectedName}
              onPress={() => onSelect(name)}
            />
          ))}
        {matches.length === 0 && (
          <ListRow
            icon="magnify"
            title={t('common.noMatchesTitle')}
            subtitle={t('admin.settings.noTimeZones')}
          />
        )}
      </RowGroup>
      {matches.length > MAX_VISIBLE_COUNT && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('common.searchForMore')}
        </AppText>
      )}
    </>
  );
}

export function TimeZoneSheet({onClose, ...props}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={t('admin.settings.timeZone')} onClose={onClose}>
      <TimeZoneOptions {...props} />
    </Sheet>
  );
}
