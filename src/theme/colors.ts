const WHITE = '#FFFFFF';

/** Colors of the summary card and the tab bar, which are dark in both schemes. */
const fixedColors = {
  summaryStart: '#0F766E',
  summaryEnd: '#134E4A',
  onSummary: WHITE,
  onSummarySecondary: '#DDFBF4',
  summaryAccent: '#99F6E4',
  summaryDanger: '#FCA5A5',
  summaryDangerTint: '#FEE2E2',
  onSummaryDangerTint: '#B91C1C',
  summaryMuted: 'rgba(255, 255, 255, 0.16)',
  summaryInset: 'rgba(1, 32, 25, 0.28)',
  trophy: '#FCD34D',
  tabBar: '#012019',
  tabActive: '#5EEAD4',
  tabActiveTint: '#043B32',
  tabInactive: '#C5D1CE',
  dangerFill: '#DC2626',
  onDangerFill: WHITE,
  switchOn: '#0D9488',
  switchThumb: WHITE,
  proteinFill: '#8B5CF6',
  carbFill: '#F59E0B',
  fatFill: '#0EA5E9',
};

export const lightColors = {
  ...fixedColors,
  background: '#F7FAF9',
  surface: WHITE,
  surfaceMuted: '#EDF2F1',
  /** A muted area directly on `background`. */
  backgroundMuted: '#EDF2F1',
  border: '#E5E7EB',
  borderStrong: '#8A94A3',
  tabBarBorder: '#012019',
  backdrop: 'rgba(17, 24, 39, 0.55)',
  text: '#1F2937',
  textSecondary: '#5B6472',
  primary: '#0F766E',
  onPrimary: WHITE,
  primaryTint: '#CCFBF1',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#166534',
  successTint: '#DCFCE7',
  protein: '#6D28D9',
  proteinTint: '#EDE9FE',
  carb: '#92400E',
  carbTint: '#FEF3C7',
  fat: '#0369A1',
  fatTint: '#E0F2FE',
  mixed: '#9D174D',
  mixedTint: '#FCE7F3',
  toast: '#1F2937',
  onToast: WHITE,
  toastAction: '#5EEAD4',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#111827',
  surface: '#1F2937',
  surfaceMuted: '#111827',
  backgroundMuted: '#1F2937',
  border: '#374151',
  borderStrong: '#6B7686',
  tabBarBorder: '#134E4A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  text: '#F9FAFB',
  textSecondary: '#B6BDC9',
  primary: '#5EEAD4',
  onPrimary: '#042F2E',
  primaryTint: '#134E4A',
  danger: '#FCA5A5',
  dangerTint: '#4C1111',
  warning: '#FCD34D',
  warningTint: '#46300B',
  success: '#86EFAC',
  successTint: '#12401F',
  protein: '#C4B5FD',
  proteinTint: '#35246B',
  carb: '#FCD34D',
  carbTint: '#46300B',
  fat: '#7DD3FC',
  fatTint: '#0C3A57',
  mixed: '#F9A8D4',
  mixedTint: '#531433',
  toast: '#F3F4F6',
  onToast: '#111827',
  toastAction: '#0F766E',
};

/** A text color that has a matching `<tone>Tint` background. */
export type Tone = {
  [Name in ColorName]: `${Name}Tint` extends ColorName ? Name : never;
}[ColorName];

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.05)',
  summary: '0 8px 18px rgba(15, 118, 110, 0.2)',
  floating: '0 8px 20px rgba(0, 0, 0, 0.22)',
};
