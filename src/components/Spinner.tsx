import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/colors';

export function Spinner({ color = 'primary' }: { color?: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('states.loading')} color={colors[color]} />;
}
