import {MINUTE_MS} from '@curbmark/domain/time';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FieldRow} from '../../../components/fields/FieldRow';
import {DiscardSheet} from '../../../components/sheets/DiscardSheet';
import {useFormatter} from '../../../context/LocaleContext';
import {useServices} from '../../../context/ServicesContext';
import type {Draft} from '../../../database/drafts';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useSession} from '../../../hooks/useSession';
import {joinParts} from '../../../i18n/joinParts';
import {useFindLatestDraftQuery} from '../../../redux/endpoints/draftEndpoints';

/** Offers the form that was open when the app or the session last ended. */
export function DraftBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const {draftService} = useServices();
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  // An open form covers this screen and stores its draft on every keystroke.
  const {currentData: draft} = useFindLatestDraftQuery(useSession().officer.id, {
    skip: !useIsFocused(),
  });
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  const [discardDraft] = useAsyncAction(async (id: string) => {
    setIsDiscardSheetOpen(false);
    await draftService.discardDraft(id);
  });

  function openDraft({kind, values}: Draft): void {
    if (kind === 'ticket') {
      navigation.navigate('IssueTicket', {initialValues: values});
    } else {
      navigation.navigate('Report', {initialValues: values});
    }
  }

  if (!draft) {
    return null;
  }
  const {plate, state, photoIds = []} = draft.values;
  return (
    <Banner
      tone="warning"
      icon="file-document-edit"
      title={t(`evidence.draft.${draft.kind}`)}
      message={joinParts([
        `${plate} ${state}`,
        photoIds.length > 0 && t('evidence.photoCount', {count: photoIds.length}),
        formatRecentTime(draft.updatedAt, now),
      ])}>
      <FieldRow>
        <Button
          variant="dangerSecondary"
          label={t('common.discard.confirm')}
          onPress={() => setIsDiscardSheetOpen(true)}
        />
        <Button label={t('evidence.draft.continue')} onPress={() => openDraft(draft)} />
      </FieldRow>
      {isDiscardSheetOpen && (
        <DiscardSheet
          onDiscard={() => discardDraft(draft.values.id)}
          onClose={() => setIsDiscardSheetOpen(false)}
        />
      )}
    </Banner>
  );
}
