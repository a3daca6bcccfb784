export const colors = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  field: '#F8FAFC',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#1E293B',
  textMuted: '#5B6B80',
  textInverse: '#FFFFFF',
  primary: '#526674',
  primaryStrong: '#2B3A45',
  primarySoft: '#E8EDF1',
  track: '#EEF2F6',
  disabled: '#CBD5E1',
  backdrop: '#0F172A',
  indicator: '#E5372B',
  chartPositive: '#2EA36F',
  chartNegative: '#E5655B',
} as const;

/** Status colours. Each foreground passes WCAG AA on its own background and on white. */
export const tones = {
  danger: { foreground: '#B42318', background: '#FEECEB' },
  warning: { foreground: '#9A5300', background: '#FFF3DC' },
  unfilled: { foreground: '#6B3FB5', background: '#F1EBFD' },
  success: { foreground: '#067647', background: '#E3F7EC' },
  info: { foreground: '#1D5BD6', background: '#EAF1FE' },
  neutral: { foreground: '#475569', background: '#F1F5F9' },
} as const;

export type ColorName = keyof typeof colors;
export type Tone = keyof typeof tones;
