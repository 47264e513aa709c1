export const LANGUAGES = ['en', 'fr', 'he'] as const;

export type Language = (typeof LANGUAGES)[number];

export function isRightToLeft(language: Language): boolean {
  return language === 'he';
}
