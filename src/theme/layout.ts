import type { ViewStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  cardPadding: 14,
  gutter: 20,
} as const;

export const radii = {
  control: 12,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 48,
  avatar: 40,
  floatingButton: 56,
  icon: 18,
  iconSmall: 14,
  iconLarge: 22,
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.05)' },
  raised: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.14)' },
  floating: { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.24)' },
} as const satisfies Record<string, ViewStyle>;

export const opacities = {
  pressed: 0.7,
  disabled: 0.45,
} as const;
