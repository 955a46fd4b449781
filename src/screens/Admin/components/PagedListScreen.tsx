import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {SearchField} from '../../../components/fields/SearchField';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import type {SearchInput} from '../../../hooks/useSearchInput';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import {ConnectionGate} from './ConnectionGate';
import {PagedList, type PagedListProps} from './PagedList';

interface Props<Item> extends PagedListProps<Item> {
  title: string;
  search?: SearchInput & {placeholder: string};
  /** The footer's buttons, primary action last. They are hidden while offline. */
  actions?: (ButtonProps | false)[];
  /** The screen's sheets. */
  children?: ReactNode;
}

export function PagedListScreen<Item extends {id: string}>({
  title,
  search,
  actions,
  children,
  ...listProps
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormatter();
  const isOnline = useAppSelector(selectIsOnline);
  const totalCount = listProps.query.data?.pages[0]?.totalCount;

  const countPill = totalCount ? (
    <StatusPill tone="neutral" label={formatCount(totalCount)} />
  ) : null;
  const noMatchesState = (
    <EmptyState
      icon="magnify"
      title={t('common.noMatchesTitle')}
      message={t('common.noMatchesMessage')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={isOnline && countPill} />}
      actions={isOnline ? actions : []}
      isScrollable={false}>
      <ConnectionGate>
        {search && (
          <SearchField
            placeholder={search.placeholder}
            value={search.text}
            onChangeText={search.setText}
          />
        )}
        {children}
        <PagedList
          {...listProps}
          emptyState={search?.debouncedText ? noMatchesState : listProps.emptyState}
        />
      </ConnectionGate>
    </Screen>
  );
}
