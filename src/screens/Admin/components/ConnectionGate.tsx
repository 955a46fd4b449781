import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {selectIsOnline} from '../../../redux/slices/syncSlice';

/** Unmounts `children` while offline. A form uses ConnectionBanner, which keeps its input. */
export function ConnectionGate({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return children;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('admin.offline.title')}
      message={t('admin.offline.listMessage')}
    />
  );
}
