import type {ChalkObservation} from '@curbmark/domain/chalk';
import {calculateDueDate} from '@curbmark/domain/payment';
import type {IssueContext, Ticket} from '@curbmark/domain/ticket';
import {getLocalDate} from '@curbmark/domain/time';
import type {TFunction} from 'i18next';
import {createI18n, type Language} from '../../../i18n/createI18n';
import {createFormatter, type Formatter} from '../../../i18n/formatter';
import {createField, createHeading, createParagraph, RULE, type PaperBlock} from './paperLayout';
import {isInCodePage} from './printableText';

/** The paper lies on a windshield, where anyone can read it. */
const PRINTED_VIN_LENGTH = 4;

export interface PrintableTicket extends Ticket {
  issueContext: Omit<IssueContext, 'deviceId'>;
}

interface Locale extends Formatter {
  t: TFunction;
}

function composeHeader(ticket: PrintableTicket, {t, formatDate, formatTime}: Locale): PaperBlock[] {
  const {settings, badgeNo} = ticket.issueContext;
  const voidNotice = [
    createHeading(t('paper.void'), 'banner'),
    createHeading(t('paper.voidNotice'), 'bold'),
    RULE,
  ];
  return [
    ...(ticket.status === 'voided' ? voidNotice : []),
    createHeading(settings.operatorName, 'bold'),
    createHeading(t('paper.ticketTitle'), 'banner'),
    ...(ticket.printCount > 0 ? [createHeading(t('paper.reprint'), 'large')] : []),
    createField(t('paper.number'), ticket.number),
    createField(t('paper.date'), formatDate(getLocalDate(ticket.issuedAt, settings.timeZone))),
    createField(t('paper.time'), formatTime(ticket.issuedAt)),
    createField(t('paper.badge'), badgeNo),
  ];
}

function composeVehicle(ticket: PrintableTicket, {t}: Locale): PaperBlock[] {
  const state = ticket.state === 'XX' ? t('common.stateNames.XX') : ticket.state;
  return [
    RULE,
    createHeading(`${ticket.plate} ${state}`, 'large'),
    createField(t('paper.make'), ticket.make),
    createField(t('paper.colour'), ticket.colour),
    createField(t('paper.bodyType'), ticket.bodyType),
    createField(t('paper.plateType'), ticket.plateType),
    createField(t('paper.registrationExpiry'), ticket.registrationExpiry),
    createField(t('paper.vin'), ticket.vin && ticket.vin.slice(-PRINTED_VIN_LENGTH)),
    createField(t('paper.location'), ticket.locationText),
    createField(t('paper.zone'), ticket.issueContext.zoneName),
    createField(t('paper.space'), ticket.spaceNumber),
  ];
}

function composeViolation(
  ticket: PrintableTicket,
  {t, formatAmount, formatDate}: Locale,
): PaperBlock[] {
  const {settings} = ticket.issueContext;
  const symbolAmount = formatAmount(ticket.fineAmount);
  const amount = isInCodePage(symbolAmount)
    ? symbolAmount
    : `${ticket.fineAmount} ${settings.currency}`;
  const dueDate = ticket.dueDate ?? calculateDueDate(ticket.issuedAt, settings);
  return [
    RULE,
    createHeading(`${ticket.violationCode} ${ticket.violationDescription}`, 'bold'),
    createHeading(t('paper.fine', {amount}), 'large'),
    createHeading(t('paper.due', {date: formatDate(dueDate)}), 'bold'),
  ];
}

function composeChalkEvidence(
  {chalkEvidence}: PrintableTicket,
  {t, formatShortDate, formatTime}: Locale,
): PaperBlock[] {
  if (!chalkEvidence) {
    return [];
  }
  function composeObservation(label: string, observation: ChalkObservation): PaperBlock[] {
    const {observedAt, frontPos, rearPos} = observation;
    return [
      createField(label, `${formatShortDate(observedAt)}, ${formatTime(observedAt)}`),
      createField(t('paper.valveStems'), t('paper.stemPositions', {frontPos, rearPos})),
    ];
  }
  return [
    RULE,
    ...composeObservation(t('paper.chalked'), chalkEvidence.mark),
    ...composeObservation(t('paper.rechecked'), chalkEvidence.recheck),
  ];
}

function composeNotes({notes}: PrintableTicket, {t}: Locale): PaperBlock[] {
  return notes ? [RULE, createParagraph(t('common.notes'), 'bold'), createParagraph(notes)] : [];
}

function composePayment(ticket: PrintableTicket): PaperBlock[] {
  const {noticeText, paymentUrlTemplate} = ticket.issueContext.settings;
  const paymentUrl = paymentUrlTemplate?.replace(
    /\{(number|plate|state)\}/g,
    (_placeholder, name: 'number' | 'plate' | 'state') => encodeURIComponent(ticket[name]),
  );
  const value = paymentUrl || ticket.number;
  return [
    RULE,
    createParagraph(noticeText),
    {kind: 'qrCode', value},
    createHeading(value, 'normal'),
  ];
}

export function composeTicket(ticket: PrintableTicket, language: Language): PaperBlock[] {
  const {timeZone, currency} = ticket.issueContext.settings;
  const locale = {...createFormatter({language, timeZone, currency}), t: createI18n(language).t};
  return [
    ...composeHeader(ticket, locale),
    ...composeVehicle(ticket, locale),
    ...composeViolation(ticket, locale),
    ...composeChalkEvidence(ticket, locale),
    ...composeNotes(ticket, locale),
    ...composePayment(ticket),
  ];
}
