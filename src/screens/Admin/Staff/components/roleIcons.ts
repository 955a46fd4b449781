export const ROLE_ICONS = {
  attendant: 'qrcode-scan',
  officer: 'police-badge',
  supervisor: 'account-tie',
} as const;
