import { Dimensions } from 'react-native';

import tailwindFontSizes from '../../src/theme/fontSizes.json';
import { TEXT_VARIANTS } from '../../src/theme/typography';

const styleElement = document.head.appendChild(document.createElement('style'));

let currentFontScale = 1;

// react-native-web always reports a font scale of 1. This listener runs before the app's.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/** Imitates the system's text size setting, including each variant's upper limit. */
export function applyFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  styleElement.textContent = Object.entries(tailwindFontSizes)
    .map(([name, [fontSize, lineHeight]]) => {
      const { maxScale } = TEXT_VARIANTS[name as keyof typeof tailwindFontSizes];
      const scale = Math.min(fontScale, maxScale);
      return `body .text-${name} {
        font-size: calc(${fontSize} * ${scale});
        line-height: calc(${lineHeight} * ${scale});
      }`;
    })
    .join('\n');
}
