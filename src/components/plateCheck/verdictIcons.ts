export const VERDICT_ICONS = {
  legal: 'check-circle',
  expired: 'clock-alert',
  unpaid: 'close-circle',
} as const;
