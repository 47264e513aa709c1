import { COLORS_BY_SCHEME, type ColorName } from './colors';

function getRelativeLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background] as const),
  );
}

const TEXT_PAIRS = [
  ...combineColors(
    ['text', 'textMuted', 'primary', 'accent', 'success', 'danger'],
    [
      'background',
      'surface',
      'surfaceMuted',
      'primaryMuted',
      'accentMuted',
      'successMuted',
      'dangerMuted',
    ],
  ),
  ...combineColors(['onPrimary'], ['primary', 'danger']),
  ...combineColors(['heroText', 'heroMuted', 'heroHighlight'], ['heroStart', 'heroEnd']),
];
const CONTROL_PAIRS = combineColors(['borderStrong'], ['background', 'surface', 'surfaceMuted']);

describe.each(['light', 'dark'] as const)('the %s scheme', scheme => {
  const colors = COLORS_BY_SCHEME[scheme];
  const findPairsBelow = (pairs: typeof TEXT_PAIRS, minimumRatio: number) =>
    pairs.filter(
      ([first, second]) => getContrastRatio(colors[first], colors[second]) < minimumRatio,
    );

  test('gives text the WCAG AA contrast of 4.5', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives toggles and radio buttons the WCAG AA contrast of 3', () => {
    expect(findPairsBelow(CONTROL_PAIRS, 3)).toEqual([]);
  });
});
