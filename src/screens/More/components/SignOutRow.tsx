import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {ListRow} from '../../../components/ListRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useServices} from '../../../context/ServicesContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSession} from '../../../hooks/useSession';
import {joinParts} from '../../../i18n/joinParts';
import {useGetOutboxCountsQuery} from '../../../redux/endpoints/syncEndpoints';
import {selectHasOpenShift} from '../../../redux/slices/shiftSlice';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation();
  const {officer} = useSession();
  const hasOpenShift = useAppSelector(selectHasOpenShift);
  const pendingCount = useGetOutboxCountsQuery().data?.pendingCount ?? 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [signOut, isSigningOut] = useAsyncAction(useServices().authService.signOut);

  return (
    <>
      <ListRow
        icon="logout"
        tone="danger"
        title={t('more.signOut.action')}
        subtitle={officer.email}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('more.signOut.title')}
          message={joinParts(
            [t('more.signOut.message'), hasOpenShift && t('more.signOut.shiftStaysOpen')],
            ' ',
          )}
          confirmAction={{
            label: t('more.signOut.confirm'),
            variant: 'danger',
            onPress: signOut,
            isLoading: isSigningOut,
          }}
          onClose={() => setIsSheetOpen(false)}>
          {pendingCount > 0 && (
            <Banner
              tone="warning"
              icon="cloud-upload"
              title={t('sync.recordsWaiting', {count: pendingCount})}
              message={t('auth.pendingMessage')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
