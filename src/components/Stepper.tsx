import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** The name of the quantity, used in the accessible names of both buttons. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        label={t('actions.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" face="bold" align="center" className="min-w-9 px-1">
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('actions.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
