import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '../../components/OfflineBanner';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsOnline } from '../../hooks/useIsOnline';
import { NextCandleLightingCard } from '../calendar/NextCandleLightingCard';
import { Composer } from './Composer';
import { ShortcutTiles } from './ShortcutTiles';
import { SuggestedQuestions } from './SuggestedQuestions';

interface AskIntroProps {
  isFirstUse: boolean;
  hasConversations: boolean;
  onAsk: (question: string) => void;
}

/** The part of the Ask tab above the conversations. */
export function AskIntro({ isFirstUse, hasConversations, onAsk }: AskIntroProps) {
  const { t } = useTranslation('ask');
  const isOnline = useIsOnline();
  const [text, setText] = useState('');

  return (
    <View className="gap-3 pb-3">
      <NextCandleLightingCard />
      <OfflineBanner message={hasConversations ? t('offline.home') : undefined} />
      <Composer
        placeholder={t('composer.placeholder')}
        text={text}
        onChangeText={setText}
        onSend={onAsk}
      />
      <ShortcutTiles onAsk={onAsk} />
      {isOnline && isFirstUse && <SectionLabel>{t('suggestions.title')}</SectionLabel>}
      {isOnline && <SuggestedQuestions count={isFirstUse ? 3 : 1} onAsk={onAsk} />}
      {!isFirstUse && <SectionLabel>{t('conversations.title')}</SectionLabel>}
    </View>
  );
}
