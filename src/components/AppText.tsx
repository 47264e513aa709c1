import clsx from 'clsx';
import { Platform, Text, type TextProps } from 'react-native';

import { useLanguage } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';
import { isRightToLeft, type Language } from '../domain/language';
import type { ColorName } from '../theme/colors';
import { getFontFamily, TEXT_VARIANTS, type FontFace, type TextVariant } from '../theme/typography';

// React Native mirrors `left` and `right` text alignment in a right-to-left layout.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };
// Android ignores `writingDirection` and takes the direction from the first letter or mark.
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Replaces the variant's font face. */
  face?: FontFace;
  color?: ColorName;
  align?: keyof typeof ALIGNMENT_CLASSES;
  /** The language of this text when it differs from the app's; selects font and direction. */
  language?: Language;
}

export function AppText({
  variant = 'body',
  face,
  color = 'text',
  align = 'start',
  language,
  className,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const appLanguage = useLanguage();
  const textLanguage = language ?? appLanguage;
  const direction = isRightToLeft(textLanguage) ? 'rtl' : 'ltr';
  const definition = TEXT_VARIANTS[variant];

  return (
    <Text
      className={clsx(definition.className, ALIGNMENT_CLASSES[align], className)}
      maxFontSizeMultiplier={definition.maxScale}
      accessibilityLanguage={textLanguage}
      style={[
        {
          color: colors[color],
          fontFamily: getFontFamily(face ?? definition.face, textLanguage),
          direction,
          writingDirection: direction,
        },
        style,
      ]}
      {...textProps}
    >
      {Platform.OS === 'android' ? (
        <>
          {DIRECTION_MARKS[direction]}
          {children}
        </>
      ) : (
        children
      )}
    </Text>
  );
}
