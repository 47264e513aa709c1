import type { ColorName } from './colors';

export type Tone = 'primary' | 'accent' | 'success' | 'danger' | 'neutral';

/** Foreground and background pairs of tinted elements: badges, icon tiles and notices. */
export const TONES: Record<Tone, { foreground: ColorName; backgroundClass: string }> = {
  primary: { foreground: 'primary', backgroundClass: 'bg-primaryMuted' },
  accent: { foreground: 'accent', backgroundClass: 'bg-accentMuted' },
  success: { foreground: 'success', backgroundClass: 'bg-successMuted' },
  danger: { foreground: 'danger', backgroundClass: 'bg-dangerMuted' },
  neutral: { foreground: 'textMuted', backgroundClass: 'bg-surfaceMuted' },
};
