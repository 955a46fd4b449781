import type {CompleteSettings} from '@curbmark/domain/settings';
import {ticketSchema} from '@curbmark/domain/ticket';
import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {composeTicket} from '../../services/printing/paper/composeTicket';
import {DEFAULT_TEXT_LANGUAGE} from '../../services/printing/printerConfig';
import {PaperView} from '../printing/PaperView';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** Shows how `settings` read on paper, with a sample vehicle and violation. */
export function PrintedTicketPreview({settings}: {settings: CompleteSettings}): ReactElement {
  const {t} = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const textLanguage = useAppSelector(state => state.printer.config?.textLanguage);
  const ticket = ticketSchema.parse({
    id: NIL_ID,
    number: 'K7Q2-148',
    plate: 'SAMPLE',
    state: settings.defaultState,
    violationCodeId: NIL_ID,
    violationCode: 'P01',
    violationDescription: t('paper.sample.violation'),
    fineAmount: '35.00',
    locationText: t('paper.sample.location'),
    zoneId: NIL_ID,
    officerId: NIL_ID,
    shiftId: NIL_ID,
    issuedAt: now.toISOString(),
    status: 'issued',
    printCount: 0,
  });
  const issueContext = {settings, zoneName: t('paper.sample.zone'), badgeNo: '100'};
  return (
    <PaperView
      blocks={composeTicket({...ticket, issueContext}, textLanguage ?? DEFAULT_TEXT_LANGUAGE)}
    />
  );
}
