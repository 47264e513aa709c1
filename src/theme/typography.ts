import type { Language } from '../domain/language';

export type FontFace = 'serif' | 'regular' | 'medium' | 'semibold' | 'bold';

const LATIN_FONTS: Record<FontFace, string> = {
  serif: 'Fraunces-SemiBold',
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

const HEBREW_FONTS: Record<FontFace, string> = {
  serif: 'FrankRuhlLibre-SemiBold',
  regular: 'Heebo-Regular',
  medium: 'Heebo-Medium',
  semibold: 'Heebo-SemiBold',
  bold: 'Heebo-Bold',
};

export function getFontFamily(face: FontFace, language: Language): string {
  return (language === 'he' ? HEBREW_FONTS : LATIN_FONTS)[face];
}

interface TextStyleDefinition {
  className: string;
  face: FontFace;
  /** Upper limit of the system font scale, for text that is already large or does not scroll. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { className: 'text-display', face: 'serif', maxScale: 1 },
  title: { className: 'text-title', face: 'serif', maxScale: 1.4 },
  heading: { className: 'text-heading', face: 'serif', maxScale: 1.6 },
  headerTitle: { className: 'text-headerTitle', face: 'serif', maxScale: 1.3 },
  body: { className: 'text-body', face: 'regular', maxScale: 2 },
  bodyStrong: { className: 'text-body', face: 'semibold', maxScale: 2 },
  caption: { className: 'text-caption', face: 'regular', maxScale: 2 },
  captionStrong: { className: 'text-caption', face: 'semibold', maxScale: 2 },
  label: { className: 'text-label', face: 'semibold', maxScale: 2 },
  overline: { className: 'text-label uppercase tracking-overline', face: 'bold', maxScale: 2 },
  micro: { className: 'text-micro', face: 'semibold', maxScale: 1.1 },
} satisfies Record<string, TextStyleDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
