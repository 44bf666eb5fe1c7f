export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const CORNER = { chip: 8, row: 12, card: 16, sheet: 24, pill: 999 };

export const SIZE = {
  iconSmall: 16,
  icon: 24,
  iconLarge: 32,
  marker: 28,
  target: 48,
  primaryTarget: 56,
  maxContentWidth: 560,
};

const REGULAR = 'DMSans_400Regular';
const MEDIUM = 'DMSans_500Medium';
const BOLD = 'DMSans_700Bold';

export const TYPE_SCALE = {
  headline: { fontFamily: BOLD, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 28 },
  titleSmall: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: BOLD, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  labelSmall: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

const SHARED_COLORS = {
  amber: '#FFC526',
  onAmber: '#1D1B20',
  viewfinder: '#0F0D13',
  onViewfinder: '#FFFFFF',
};

const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  primary: '#4F378B',
  onPrimary: '#FFFFFF',
  secondaryContainer: '#E8DEF8',
  onSecondaryContainer: '#1D192B',
  surface: '#FEF7FF',
  onSurface: '#1D1B20',
  surfaceContainer: '#F3EDF7',
  surfaceContainerHighest: '#E6E0E9',
  onSurfaceVariant: '#49454F',
  inverseSurface: '#322F35',
  inverseOnSurface: '#F5EFF7',
  scrim: '#00000080',
  outline: '#79747E',
  outlineVariant: '#CAC4D0',
  success: '#146C2E',
  onSuccess: '#FFFFFF',
  successContainer: '#C9EFD0',
  onSuccessContainer: '#07290F',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#F9DEDC',
  onErrorContainer: '#601410',
  warning: '#7A4B00',
  warningContainer: '#FFDDB3',
  onWarningContainer: '#2B1700',
};

const DARK_PALETTE = {
  ...SHARED_COLORS,
  primary: '#D0BCFF',
  onPrimary: '#381E72',
  secondaryContainer: '#4A4458',
  onSecondaryContainer: '#E8DEF8',
  surface: '#141218',
  onSurface: '#E6E1E5',
  surfaceContainer: '#211F26',
  surfaceContainerHighest: '#36343B',
  onSurfaceVariant: '#CAC4D0',
  inverseSurface: '#E6E0E9',
  inverseOnSurface: '#322F35',
  scrim: '#000000B8',
  outline: '#938F99',
  outlineVariant: '#49454F',
  success: '#6DD58C',
  onSuccess: '#07290F',
  successContainer: '#12401F',
  onSuccessContainer: '#C9EFD0',
  error: '#F2B8B5',
  onError: '#601410',
  errorContainer: '#6B1A15',
  onErrorContainer: '#F9DEDC',
  warning: '#FFB951',
  warningContainer: '#5E3A00',
  onWarningContainer: '#FFDDB3',
};

/** A tone is a background with the text colour that is legible on it. */
function buildTones(colors) {
  const pairColors = (background, foreground) => ({ background, foreground });
  return {
    primary: pairColors(colors.primary, colors.onPrimary),
    secondary: pairColors(colors.secondaryContainer, colors.onSecondaryContainer),
    neutral: pairColors(colors.surfaceContainerHighest, colors.onSurfaceVariant),
    inverse: pairColors(colors.inverseSurface, colors.inverseOnSurface),
    plain: pairColors('transparent', colors.primary),
    amber: pairColors(colors.amber, colors.onAmber),
    success: pairColors(colors.success, colors.onSuccess),
    successSoft: pairColors(colors.successContainer, colors.onSuccessContainer),
    error: pairColors(colors.error, colors.onError),
    errorSoft: pairColors(colors.errorContainer, colors.onErrorContainer),
    warning: pairColors(colors.warningContainer, colors.onWarningContainer),
  };
}

export const APPEARANCES = {
  light: { isDark: false, colors: LIGHT_PALETTE, tones: buildTones(LIGHT_PALETTE) },
  dark: { isDark: true, colors: DARK_PALETTE, tones: buildTones(DARK_PALETTE) },
};
