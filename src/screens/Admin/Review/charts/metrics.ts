import {formatCents, parseCents} from '@curbmark/domain/money';
import type {Totals} from '@curbmark/domain/ticketStatistics';
import type {Formatter} from '../../../../i18n/formatter';

export const METRICS = ['ticketCount', 'fineAmount'] as const;
export type Metric = (typeof METRICS)[number];

/** A count of tickets, or cents. */
export function getMetricValue(totals: Totals, metric: Metric): number {
  return metric === 'ticketCount' ? totals.ticketCount : parseCents(totals.fineAmount);
}

export function formatMetricValue(value: number, metric: Metric, formatter: Formatter): string {
  return metric === 'ticketCount'
    ? formatter.formatCount(value)
    : formatter.formatAmount(formatCents(value));
}

/** Rounds `maxValue` up to an even multiple of a power of ten, so that its half is round too. */
export function getAxisMaximum(maxValue: number): number {
  const step = 2 * 10 ** Math.floor(Math.log10(Math.max(1, maxValue / 3)));
  return Math.max(1, Math.ceil(maxValue / step)) * step;
}
