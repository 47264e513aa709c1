import clsx from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useDirection, useLanguage } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';
import { getFontFamily, TEXT_VARIANTS } from '../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input with the app's font, colors and direction. */
export function AppTextInput({ className, style, ...inputProps }: AppTextInputProps) {
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const direction = useDirection();

  return (
    <TextInput
      className={clsx('min-w-0 text-body text-text', className)}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[
        {
          fontFamily: getFontFamily('regular', language),
          // Unlike Text, TextInput does not mirror its alignment in a right-to-left layout.
          textAlign: direction === 'rtl' ? 'right' : 'left',
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
