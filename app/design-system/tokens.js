export const colors = {
  brand: '#E01A66',
  link: '#C2185B',
  brandTint: '#FFF0F5',
  accent: '#FF7158',
  selectedBorder: '#E85A40',
  selectedText: '#C44832',

  text: '#2A2A2A',
  secondaryText: '#616161',
  placeholder: '#757575',
  inverseText: '#FFFFFF',
  inverseSecondaryText: '#D6D6D6',
  inverseAccentText: '#FFB4A6',

  background: '#F9F9F9',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F3F3',
  inverseSurface: '#2A2A2A',
  inverseBorder: '#4A4A4A',
  border: '#E8E8E8',
  inputBorder: '#B8B8B8',
  photoScrim: 'rgba(0, 0, 0, 0.65)',
  black: '#000000',
  transparent: 'transparent',

  success: '#075F42',
  successTint: '#E6F7EF',
  successFill: '#0E9F6E',
  successSoftFill: '#9BDDBE',
  warning: '#8A650D',
  warningTint: '#FFF8E6',
  warningFill: '#FFD166',
  error: '#AE263A',
  errorTint: '#FDE8EA',

  plate: '#FFD21F',
  plateText: '#1A1A1A',
  platePlaceholder: '#6E5A0C',
};

export const gradients = {
  /** For the mark, icon containers and progress. Text on it falls under 4.5:1. */
  brand: ['#FD2B7B', '#FF7158'],
  button: ['#E01A66', '#D63F22'],
};

/** Names of `colors` for a foreground on its tint. */
export const tones = {
  neutral: { foreground: 'secondaryText', background: 'surfaceVariant' },
  brand: { foreground: 'link', background: 'brandTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
};

export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
};

export const typography = {
  plate: { fontFamily: fonts.semibold, fontSize: 46, lineHeight: 60, letterSpacing: 4 },
  display: { fontFamily: fonts.semibold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.25 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.25 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, xxxl: 48 };

export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, iconStroke: 1.75 };

export const shadows = {
  raised: { boxShadow: '0 2px 8px rgba(66, 66, 66, 0.08)' },
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)' },
};

export const MAX_FONT_SCALE = 1.6;
/** Keeps a ten-digit amount in `display` type on one line of a card at 360 points. */
export const MAX_DISPLAY_FONT_SCALE = 1.2;
