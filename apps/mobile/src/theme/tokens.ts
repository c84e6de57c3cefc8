import type { TextStyle } from 'react-native';

export const lightColors = {
  page: '#F4F6F5',
  card: '#FFFFFF',
  fill: '#EDEFF2',
  text: '#111827',
  secondaryText: '#566477',
  primary: '#0F7B53',
  onPrimary: '#FFFFFF',
  success: '#0B6B45',
  successTint: '#DDF5EA',
  warning: '#8A5200',
  warningTint: '#FBEFD6',
  danger: '#B91C1C',
  dangerTint: '#FCE8E8',
  info: '#1D4ED8',
  infoTint: '#E6EDFC',
  infoBar: '#8AA2E8',
  accent: '#6D28D9',
  accentTint: '#EFE9FC',
  summaryStart: '#0C3A28',
  summaryEnd: '#11774F',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#E6F5EE',
  summaryDivider: 'rgba(255, 255, 255, 0.18)',
  border: 'rgba(17, 24, 39, 0.08)',
  fieldBorder: '#7C8797',
  scrim: 'rgba(11, 20, 17, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#0B1411',
  card: '#14211B',
  fill: '#223029',
  text: '#ECF3EF',
  secondaryText: '#9DACA3',
  primary: '#3CC391',
  onPrimary: '#05231A',
  success: '#5AD6A6',
  successTint: '#18382B',
  warning: '#FBBF24',
  warningTint: '#393A1C',
  danger: '#FCA5A5',
  dangerTint: '#3A2A27',
  info: '#93C5FD',
  infoTint: '#20363F',
  infoBar: '#587A95',
  accent: '#C4B5FD',
  accentTint: '#2E3145',
  summaryStart: '#0A3324',
  summaryEnd: '#125C40',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#E6F5EE',
  summaryDivider: 'rgba(255, 255, 255, 0.18)',
  border: 'rgba(255, 255, 255, 0.08)',
  fieldBorder: '#7C8797',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const tones = {
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'secondaryText', background: 'fill' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const size = {
  badge: 24,
  tile: 42,
  touchTarget: 44,
  button: 50,
  header: 56,
  tabBar: 64,
} as const;

export const floatingShadow = '0 6px 20px rgba(11, 20, 17, 0.18)';

export const motion = { pressScale: 0.98, durationMs: 200 } as const;

const fonts = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const typography = {
  amount: { fontFamily: fonts.extraBold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
