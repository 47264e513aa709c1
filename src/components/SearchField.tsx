import clsx from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends AppTextInputProps {
  /** The accessible name and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const isEmpty = inputProps.value === '';
  return (
    <View className="min-h-button flex-row items-center gap-2 rounded-full border border-border bg-surface pe-1 ps-4">
      <Icon icon={Search} size={18} color="textMuted" />
      <AppTextInput
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        className={clsx('flex-1 py-3', isEmpty && 'me-4')}
        {...inputProps}
      />
      {!isEmpty && (
        <IconButton
          icon={X}
          label={t('actions.clear')}
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
