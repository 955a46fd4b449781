export const SIZES = {
  pageMargin: 16,
  gap: 12,
  smallGap: 8,
  cardRadius: 16,
  controlRadius: 12,
  sheetRadius: 28,
  pillRadius: 999,
  controlHeight: 52,
  touchTarget: 48,
};
