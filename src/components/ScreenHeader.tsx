import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  titleLineCount?: number;
  actions?: ReactNode;
}

/** The header of a pushed screen: back button, title and `actions` at the end. */
export function ScreenHeader({ title, titleLineCount, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
      <IconButton
        icon={ChevronLeft}
        label={t('actions.back')}
        isDirectional
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {title !== undefined && (
          <AppText
            role="heading"
            variant="headerTitle"
            numberOfLines={titleLineCount ?? (fontScale > 1 ? 3 : 2)}
          >
            {title}
          </AppText>
        )}
      </View>
      {actions && <View className="flex-row items-center gap-2">{actions}</View>}
    </View>
  );
}
