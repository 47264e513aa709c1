import { getFontFamily } from '../../src/theme/typography';

const FACES = ['serif', 'regular', 'medium', 'semibold', 'bold'] as const;
const HEBREW_UNICODE_RANGE = 'U+0590-05FF';

const getFontSource = (family: string) =>
  `url(${new URL(`../../assets/fonts/${family}.ttf`, import.meta.url)})`;

/** Registers the app's fonts. Hebrew letters in a Latin family stand in for the system fallback. */
export async function loadFonts(): Promise<void> {
  const fontFaces = FACES.flatMap(face => {
    const latinFamily = getFontFamily(face, 'en');
    const hebrewFamily = getFontFamily(face, 'he');
    return [
      new FontFace(latinFamily, getFontSource(latinFamily)),
      new FontFace(hebrewFamily, getFontSource(hebrewFamily)),
      new FontFace(latinFamily, getFontSource(hebrewFamily), {
        unicodeRange: HEBREW_UNICODE_RANGE,
      }),
    ];
  });
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
}
