import {completeSettingsSchema, type CompleteSettings} from '@curbmark/domain/settings';
import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PrintedTicketPreview} from '../../../components/tickets/PrintedTicketPreview';
import {SettingsSection} from './SettingsSection';

/**
 * Retention is not printed. With its real values, clearing a retention field would collapse the
 * sample above it and move the focused field.
 */
const PLACEHOLDER_RETENTION = {plateReadRetentionDays: 1, sessionRetentionDays: 1};

export function TicketPreviewSection({
  control,
}: {
  control: Control<CompleteSettings>;
}): ReactElement {
  const {t} = useTranslation();
  // The preview encodes a QR code, which must not delay typing.
  const values = useDeferredValue(useWatch({control}));
  const preview = useMemo(() => {
    const {data: settings} = completeSettingsSchema.safeParse({
      ...values,
      ...PLACEHOLDER_RETENTION,
    });
    return settings && <PrintedTicketPreview settings={settings} />;
  }, [values]);
  return (
    <SettingsSection
      title={t('admin.settings.preview')}
      note={t(preview ? 'admin.settings.previewNote' : 'admin.settings.previewUnavailable')}>
      {preview}
    </SettingsSection>
  );
}
