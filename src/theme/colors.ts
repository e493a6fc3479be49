export const lightColors = {
  page: '#F5F7FF',
  card: '#FFFFFF',
  field: '#F3F4F6',
  border: '#E5EAF2',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#111827',
  secondaryText: '#676E7C',
  /** Text and icons on a solid tone colour. */
  inverseText: '#FFFFFF',
  primary: '#1E5BAC',
  primaryTint: '#EFF6FF',
  primaryTrack: '#A9C4EA',
  success: '#15803D',
  successTint: '#F0FDF4',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  danger: '#D42222',
  dangerTint: '#FEF2F2',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#0B1220',
  card: '#151E2E',
  field: '#202B3D',
  border: '#2A364A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F3F4F6',
  secondaryText: '#A3AEC0',
  inverseText: '#0B1220',
  primary: '#85B6FA',
  primaryTint: '#172B4A',
  primaryTrack: '#35598C',
  success: '#5FD68B',
  successTint: '#112C1E',
  warning: '#F5B84F',
  warningTint: '#33260D',
  danger: '#FA8C8C',
  dangerTint: '#38181B',
  neutral: '#C3CBD8',
  neutralTint: '#202B3D',
};

/** The logo looks the same in both colour schemes. */
export const logoColors = {
  background: '#1E5BAC',
  book: '#FFFFFF',
  bookmark: '#F5B84F',
};

/** A meaning. Each has a colour of its own name and a tint for backgrounds. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';
