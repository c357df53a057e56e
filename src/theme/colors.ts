export const colors = {
  /** Header, footer, input and matrix panel. */
  panel: '#05222F',
  screen: '#0A3649',
  card: '#0A455E',
  raisedCard: '#0D5A73',
  divider: '#0D465E',
  backdrop: 'rgba(0, 10, 16, 0.65)',
  shadow: 'rgba(0, 10, 16, 0.35)',
  transparent: 'transparent',

  primary: '#33BABA',
  link: '#7BC4C4',
  /** Text and icons on a primary, band or status fill. */
  onFill: '#05222F',

  text: '#FFFFFF',
  softText: '#DCE7F3',
  secondaryText: '#B0C4DE',
  placeholder: '#8AA4A5',
  inputBorder: '#5F8794',

  success: '#4EC291',
  attention: '#F4C724',
  error: '#FF9090',
  destructive: '#C92A42',
  offline: '#D1A44C',
} as const;

export type ColorName = keyof typeof colors;

export const bandColors = {
  low: '#4EC291',
  medium: '#F4C724',
  high: '#FF9F43',
  extreme: '#FF7979',
} as const;

export const matrixCellColors = {
  low: '#12494A',
  medium: '#43502F',
  high: '#5A4A34',
  extreme: '#653F49',
} as const;

export const coverGradients = {
  teal: ['#0B6570', '#1FA3A6'],
  blue: ['#27458A', '#5478D0'],
  purple: ['#5B3A82', '#9466B8'],
  green: ['#1C6247', '#3FA372'],
  amber: ['#7C4A14', '#C98A32'],
  rose: ['#7F2F52', '#C45F86'],
} as const;

export type CoverGradientName = keyof typeof coverGradients;
