export const lightPalette = {
  canvas: '#F2F3EB',
  surface: '#FBFCF6',
  inputFill: '#E7EBDD',
  /** The selected segment of a segmented control, on `inputFill`. */
  selectedFill: '#FBFCF6',
  text: '#17302A',
  secondaryText: '#59685E',
  divider: '#CDD5C8',
  outline: '#7F8D82',
  action: '#2449D8',
  onAction: '#FFFFFF',
  actionFill: '#E0E6F5',
  green: '#256B45',
  greenFill: '#D5E8D3',
  yellow: '#7A5A0C',
  yellowFill: '#F3E6BB',
  red: '#9A3F30',
  redFill: '#F2DAD1',
  scrim: '#17302A',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  canvas: '#19231F',
  surface: '#222F29',
  inputFill: '#27392E',
  selectedFill: '#425246',
  text: '#F0F1E7',
  secondaryText: '#ADBBAE',
  divider: '#425246',
  outline: '#6F8174',
  action: '#A4B8FF',
  onAction: '#142A66',
  actionFill: '#283B58',
  green: '#8FD3A6',
  greenFill: '#234232',
  yellow: '#E6C877',
  yellowFill: '#403A20',
  red: '#F0A898',
  redFill: '#47302A',
  scrim: '#000000',
};

export const fontFamilies = {
  regular: 'GolosText_400Regular',
  medium: 'GolosText_500Medium',
  semibold: 'GolosText_600SemiBold',
};

export const textVariants = {
  hero: { fontFamily: fontFamilies.medium, fontSize: 50, lineHeight: 58, letterSpacing: -1.8 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.medium, fontSize: 21, lineHeight: 28 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 25 },
  rowTitle: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  subtitle: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
};

export type TextVariant = keyof typeof textVariants;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 22, section: 28 };
export type SpacingName = keyof typeof spacing;

export const radii = { input: 12, button: 13, surface: 14, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, button: 52, row: 64, icon: 22, smallIcon: 16, border: 1 };

export const motion = { fastMs: 120, standardMs: 240 };
