import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Scale from 'lucide-react-native/icons/scale';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import type { ChatMessage } from '../../services/chat/chatTypes';

interface AnswerCardProps {
  movement: ChatMessage['movement'];
  hasDifferingViews?: boolean;
  onOpenMenu?: () => void;
}

/** The frame and the tags of an answer. */
export function AnswerCard({
  movement,
  hasDifferingViews,
  onOpenMenu,
  children,
}: PropsWithChildren<AnswerCardProps>) {
  const { t } = useTranslation(['ask', 'common']);
  const isNeutral = movement === 'unspecified' || movement === 'other';

  return (
    // Screen readers reach the content one element at a time, and the menu through its button.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onOpenMenu}
      className="gap-3 rounded-card rounded-ss-md border border-border bg-surface p-4"
    >
      {movement && (
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap gap-1.5">
            <Badge
              label={isNeutral ? t('answer.allMovements') : t(`common:movements.${movement}`)}
            />
            {hasDifferingViews && (
              <Badge label={t('answer.viewsDiffer')} tone="accent" icon={Scale} />
            )}
          </View>
          {onOpenMenu && (
            <View className="-my-2.5 -me-2.5">
              <IconButton
                icon={Ellipsis}
                label={t('menu.title')}
                variant="plain"
                onPress={onOpenMenu}
              />
            </View>
          )}
        </View>
      )}
      {children}
    </Pressable>
  );
}
