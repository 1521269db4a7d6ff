import type { ColorName } from './theme';

/** The background and content colours that buttons, chips and badges share. */
export const TONES = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', content: 'onSurface' },
  surface: { background: 'surface', content: 'onSurface' },
  inverse: { background: 'inverseSurface', content: 'inverseOnSurface' },
  live: { background: 'live', content: 'ink' },
  danger: { background: 'danger', content: 'white' },
  warning: { background: 'errorContainer', content: 'onErrorContainer' },
  overlay: { background: 'overlay', content: 'white' },
  plain: { background: 'transparent', content: 'onSurface' },
  link: { background: 'transparent', content: 'primary' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
