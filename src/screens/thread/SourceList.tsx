import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { NumberBadge } from '../../components/NumberBadge';
import type { MessageSource } from '../../services/chat/chatTypes';
import { useOpenSource } from '../source/useOpenSource';

interface SourceListProps {
  sources: MessageSource[];
  /** Sources that are only being consulted have no number, since the answer may not cite them. */
  isCited: boolean;
}

export const SourceList = memo(({ sources, isCited }: SourceListProps) => {
  const { t } = useTranslation('ask');
  const openSource = useOpenSource();
  if (sources.length === 0) {
    return null;
  }

  return (
    <View>
      <AppText role="heading" variant="overline" color="textMuted" className="pb-1">
        {t(isCited ? 'answer.sources' : 'answer.consulting')}
      </AppText>
      {sources.map((source, index) => (
        <Pressable
          key={source.id}
          role="button"
          onPress={() => openSource(source)}
          className="min-h-touch flex-row items-center gap-3 py-1.5 active:opacity-60"
        >
          {isCited ? (
            <NumberBadge value={index + 1} />
          ) : (
            <View className="w-6 items-center">
              <Icon icon={BookOpen} size={18} color="textMuted" />
            </View>
          )}
          <View className="flex-1">
            <AppText variant="captionStrong">{source.title}</AppText>
            <AppText variant="caption" color="textMuted">
              {source.subtitle}
            </AppText>
          </View>
          <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />
        </Pressable>
      ))}
    </View>
  );
});
