export const colors = {
  primary: '#8E2436',
  primaryDark: '#5E1220',
  primaryTint: '#FBF0F1',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#F6DFE2',
  text: '#231A1B',
  textSecondary: '#5C5150',
  surface: '#FFFFFF',
  surfaceMuted: '#F7F2EC',
  border: '#E9E0D8',
  // Outlines of inputs and switches, which need 3:1 against white.
  borderStrong: '#91847F',
  success: '#0B6460',
  successTint: '#E2F3F0',
  warning: '#7A4A00',
  warningTint: '#FFF3D9',
  error: '#B00020',
  errorTint: '#FDECEE',
  accent: '#E0A93E',
  location: '#1A73E8',
  locationTint: 'rgba(26, 115, 232, 0.18)',
  scrim: 'rgba(35, 26, 27, 0.5)',
  imageOverlay: 'rgba(35, 26, 27, 0.72)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };

export const radii = { button: 12, card: 20, pill: 999 };

export const sizes = { touchTarget: 48, button: 52 };

export const shadows = {
  card: { boxShadow: '0 4px 16px rgba(35, 26, 27, 0.14)' },
  floating: { boxShadow: '0 2px 8px rgba(35, 26, 27, 0.2)' },
  footer: { boxShadow: '0 -4px 16px rgba(35, 26, 27, 0.1)' },
};

export const pressedStyle = { opacity: 0.7 };

export const ANIMATION_DURATION_MS = 250;
