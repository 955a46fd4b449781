/** The same in both themes. */
const FIXED_COLORS = {
  /** Text and icons on `primary`, on the verdict fills and on the gradient. */
  onFill: '#FFFFFF',
  onFillSubtle: 'rgba(255, 255, 255, 0.22)',
  fillShade: 'rgba(0, 0, 0, 0.2)',
  successFill: '#15803D',
  dangerFill: '#B91C1C',
  gradientStart: '#2563EB',
  gradientEnd: '#152D5E',
  brandNavy: '#152D5E',
  brandAmber: '#F59E0B',
  /** Plates and printed paper are white objects in the dark theme too. */
  paper: '#FFFFFF',
  ink: '#0F172A',
  valveStem: '#2563EB',
  wheelHub: '#94A3B8',
  cameraBackground: '#0B1320',
  scrim: 'rgba(11, 19, 32, 0.6)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F5F6FA',
  card: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  textMuted: '#566175',
  primary: '#152D5E',
  accent: '#1D4ED8',
  accentTint: '#DBEAFE',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  neutral: '#566175',
  neutralTint: '#E2E8F0',
  tire: '#1E293B',
  wheelRim: '#E2E8F0',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0B1320',
  card: '#1A2438',
  border: '#2E3B52',
  text: '#F8FAFC',
  textMuted: '#A3B1C6',
  primary: '#2563EB',
  accent: '#7DB2FF',
  accentTint: '#172B4D',
  success: '#4ADE80',
  successTint: '#0C3324',
  warning: '#FCD34D',
  warningTint: '#3F2C08',
  danger: '#FCA5A5',
  dangerTint: '#45161A',
  neutral: '#A3B1C6',
  neutralTint: '#2E3B52',
  tire: '#060B14',
  wheelRim: '#CBD5E1',
};

/** A foreground colour that has a matching `${tone}Tint` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';
