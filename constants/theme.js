import {scale} from 'react-native-size-matters';

// react-native-size-matters scales from 350 pt; the design is drawn at 375 pt.
const widthRatio = scale(350 / 375);
const sizeFactor = Math.min(1.1, Math.max(0.96, 1 + (widthRatio - 1) / 4));

/** Scales a size from the 375 pt baseline to this device, within bounds. */
export const scaleSize = size => Math.round(size * sizeFactor);

export const colors = {
  background: '#010914',
  surface: '#010E1E',
  surfaceRaised: '#111D2E',
  surfaceSelected: '#1C2F4A',
  border: '#1A2D45',
  borderStrong: '#52688A',
  textPrimary: '#FFFFFF',
  textSecondary: '#C5D0DC',
  textMuted: '#9FB1C7',
  accent: '#00A0E9',
  accentSoft: '#7FB6FF',
  accentSurface: '#011A35',
  onAccent: '#010914',
  success: '#7BC47F',
  warning: '#F5A623',
  danger: '#FF6B6B',
  scrim: 'rgba(1, 9, 20, 0.78)',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  transparent: 'transparent',
  black: '#000000',
  paper: '#FFFFFF',
  ink: '#010914',
  inkMuted: '#4A5B70',
};

export const gradients = {
  card: ['#011A35', '#010E1E'],
  chart: ['#3A8FC7', '#1A4A7C'],
  chartHighlight: ['#7FB6FF', '#1A4A7C'],
  placeholder: ['#1A4A7C', '#011A35'],
  photoScrim: [
    'rgba(1, 9, 20, 0)',
    'rgba(1, 9, 20, 0.66)',
    'rgba(1, 9, 20, 0.94)',
  ],
};

/** Colours of status elements. `color` is a key of `colors`. */
export const tones = {
  neutral: {color: 'textMuted', background: '#111D2E', border: '#1A2D45'},
  accent: {color: 'accent', background: '#011F38', border: '#02466B'},
  success: {color: 'success', background: '#11251F', border: '#2B4C37'},
  warning: {color: 'warning', background: '#1C1A15', border: '#5C4419'},
  danger: {color: 'danger', background: '#21141E', border: '#5F2D34'},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {thumbnail: 8, card: 12, sheet: 20, pill: 999};

export const sizes = {
  gutter: 16,
  touchTarget: 48,
  header: 56,
  tabBar: 58,
  formWidth: 560,
  contentWidth: 760,
  tabletWidth: 600,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
};

export const durations = {short: 150, medium: 250};

export const opacities = {pressed: 0.6, disabled: 0.45, backdropImage: 0.3};

export const shadows = {floating: '0 6px 20px rgba(0, 0, 0, 0.5)'};

export const fontFamilies = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
};

export const typography = {
  display: {fontSize: scaleSize(40), weight: 700, isTabular: true},
  title: {fontSize: scaleSize(28), weight: 700},
  counter: {fontSize: scaleSize(22), weight: 700, isTabular: true},
  heading: {fontSize: scaleSize(20), weight: 700},
  header: {fontSize: scaleSize(17), weight: 700},
  input: {fontSize: scaleSize(16), weight: 400},
  rowTitle: {fontSize: scaleSize(15), weight: 600},
  row: {fontSize: scaleSize(15), weight: 400},
  body: {fontSize: scaleSize(14), weight: 400},
  bodyStrong: {fontSize: scaleSize(14), weight: 600},
  caption: {fontSize: scaleSize(12), weight: 400},
  captionStrong: {fontSize: scaleSize(12), weight: 600},
  tabLabel: {fontSize: scaleSize(11), weight: 500},
  chartLabel: {fontSize: scaleSize(12), weight: 400, isTabular: true},
};
