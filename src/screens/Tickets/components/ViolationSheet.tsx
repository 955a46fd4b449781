import type {ViolationCode} from '@curbmark/domain/reference';
import truncate from 'lodash/truncate';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {SearchField} from '../../../components/fields/SearchField';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/sheets/Sheet';
import {useFormatter} from '../../../context/LocaleContext';

const MIN_SEARCHABLE_COUNT = 8;
const MAX_VISIBLE_COUNT = 100;
const MAX_DESCRIPTION_LENGTH = 140;

interface Props {
  violations: ViolationCode[];
  selectedId: string | undefined;
  onSelect(id: string): void;
  onClose(): void;
}

function ViolationOptions({
  violations,
  selectedId,
  onSelect,
}: Omit<Props, 'onClose'>): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const [searchText, setSearchText] = useState('');
  const matches = violations.filter(({code, description}) =>
    `${code} ${description}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  return (
    <>
      {violations.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          placeholder={t('tickets.searchViolations')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 ? (
        <EmptyState
          icon="gavel"
          title={t('tickets.noViolationsTitle')}
          message={searchText ? t('common.noMatchesMessage') : t('tickets.noViolationsMessage')}
        />
      ) : (
        <RowGroup>
          {matches.slice(0, MAX_VISIBLE_COUNT).map(({id, code, description, fineAmount}) => (
            <ListRow
              key={id}
              title={code}
              subtitle={truncate(description, {length: MAX_DESCRIPTION_LENGTH, omission: '…'})}
              trailing={<AppText variant="bodyStrong">{formatAmount(fineAmount)}</AppText>}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > MAX_VISIBLE_COUNT && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('common.searchForMore')}
        </AppText>
      )}
    </>
  );
}

export function ViolationSheet({onClose, ...props}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={t('tickets.violation')} onClose={onClose}>
      <ViolationOptions {...props} />
    </Sheet>
  );
}
