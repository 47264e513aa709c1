import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FieldError } from '../../components/FieldError';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToast } from '../../contexts/ToastContext';
import { useSaveDeck } from '../../hooks/learning/useDeckMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { LearnStackParamList } from '../../navigation/LearnStack';
import type { TabScreenProps } from '../../navigation/routes';
import { CardList } from './CardList';

export function DeckPreviewScreen({
  navigation,
  route,
}: TabScreenProps<LearnStackParamList, 'DeckPreview'>) {
  const { t } = useTranslation('learn');
  const describeError = useDescribeError();
  const showToast = useToast();
  const save = useSaveDeck();
  const { deck } = route.params;
  const hasSources = deck.cards.some(card => card.reference !== null);

  // In an effect, so that DiscardGuard has rendered the saved state before the screen is removed.
  useEffect(() => {
    if (save.isSuccess) {
      showToast({ message: t('preview.saved') });
      navigation.popToTop();
    }
  }, [save.isSuccess, navigation, showToast, t]);

  const footer = (
    <>
      {save.error && <FieldError message={describeError(save.error)} />}
      <Button
        label={t('preview.save')}
        isLoading={save.isPending}
        onPress={() => save.mutate(deck)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('preview.title')} />} footer={footer}>
      <AppText role="heading" variant="title" language={deck.language}>
        {deck.title}
      </AppText>
      <Footnote>{t(hasSources ? 'preview.withSources' : 'preview.withoutSources')}</Footnote>
      <CardList cards={deck.cards} language={deck.language} />
      <DiscardGuard
        hasUnsavedChanges={!save.isSuccess}
        title={t('preview.discardTitle')}
        message={t('preview.discardMessage')}
        cancelLabel={t('preview.keepReading')}
      />
    </Screen>
  );
}
