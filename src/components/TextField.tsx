import clsx from 'clsx';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, className, ...inputProps }: TextFieldProps) {
  return (
    <View className={clsx('gap-2', className)}>
      <AppText aria-hidden variant="overline" color="textMuted">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-field border bg-surface px-4 py-3',
          inputProps.multiline ? 'min-h-24' : 'min-h-button',
          error ? 'border-danger' : 'border-border focus:border-primary',
        )}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
