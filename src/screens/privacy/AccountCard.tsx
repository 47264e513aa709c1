import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';

interface AccountCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  hasChevron?: boolean;
}

export function AccountCard({ icon, title, subtitle, hasChevron = false }: AccountCardProps) {
  return (
    <HeroCard className="flex-row items-center gap-3 px-5 py-4">
      <Icon icon={icon} size={30} color="heroHighlight" />
      <View className="flex-1">
        <AppText variant="heading" color="heroText">
          {title}
        </AppText>
        <AppText variant="caption" color="heroMuted">
          {subtitle}
        </AppText>
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="heroMuted" isDirectional />}
    </HeroCard>
  );
}
