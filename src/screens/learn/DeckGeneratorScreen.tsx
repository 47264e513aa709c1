import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonList } from '../../components/SkeletonList';
import { TextField } from '../../components/TextField';
import { useGenerateDeck } from '../../hooks/learning/useDeckMutations';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { LearnStackParamList } from '../../navigation/LearnStack';
import type { TabScreenProps } from '../../navigation/routes';

const MAX_TOPIC_LENGTH = 120;
const SUGGESTION_KEYS = ['seder', 'mezuzah', 'chanukah', 'charity', 'repentance'] as const;

export function DeckGeneratorScreen({
  navigation,
}: TabScreenProps<LearnStackParamList, 'DeckGenerator'>) {
  const { t } = useTranslation(['learn', 'common']);
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const generation = useGenerateDeck();
  const [topic, setTopic] = useState('');
  const canSubmit = isOnline && topic.trim() !== '';
  const suggestions = SUGGESTION_KEYS.map(key => t(`generator.suggestions.${key}`));

  function changeTopic(newTopic: string) {
    generation.reset();
    setTopic(newTopic);
  }

  function generateDeck() {
    if (canSubmit && !generation.isPending) {
      Keyboard.dismiss();
      generation.mutate(topic, { onSuccess: deck => navigation.navigate('DeckPreview', { deck }) });
    }
  }

  const footer = (
    <Button
      label={t(generation.isError ? 'common:actions.retry' : 'generator.submit')}
      icon={Sparkles}
      isDisabled={!canSubmit}
      isLoading={generation.isPending}
      onPress={generateDeck}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('generator.title')} />} footer={footer}>
      <OfflineBanner message={t('generator.offline')} />
      <AppText color="textMuted">{t('generator.introduction')}</AppText>
      <TextField
        label={t('generator.topic')}
        placeholder={t('generator.placeholder')}
        value={topic}
        onChangeText={changeTopic}
        onSubmitEditing={generateDeck}
        maxLength={MAX_TOPIC_LENGTH}
        editable={!generation.isPending}
        returnKeyType="go"
        error={generation.error ? describeError(generation.error) : undefined}
        className="pt-2"
      />
      <SectionLabel>
        {t(generation.isPending ? 'generator.writing' : 'generator.ideas')}
      </SectionLabel>
      {generation.isPending ? (
        <SkeletonList />
      ) : (
        <ChipGroup
          label={t('generator.ideas')}
          options={suggestions.map(label => ({ label, value: label }))}
          selectedValue={topic}
          onSelect={changeTopic}
        />
      )}
    </Screen>
  );
}
