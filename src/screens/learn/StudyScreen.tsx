import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FixedScreen } from '../../components/FixedScreen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getRemainingCards } from '../../domain/learning/studySession';
import { useStudySession } from '../../hooks/learning/useStudySession';
import type { LearnStackParamList } from '../../navigation/LearnStack';
import type { TabScreenProps } from '../../navigation/routes';
import { CardStack } from './CardStack';
import { SessionSummary } from './SessionSummary';

export function StudyScreen({ navigation, route }: TabScreenProps<LearnStackParamList, 'Study'>) {
  const { t } = useTranslation(['learn', 'common']);
  const { deck, progress } = route.params;
  const study = useStudySession(deck, progress);
  const remainingCards = getRemainingCards(study.session);
  const [card] = remainingCards;

  const header = (
    <ScreenHeader
      title={deck.title}
      actions={
        <IconButton
          icon={Undo}
          label={t('common:actions.undo')}
          isDirectional
          isDisabled={study.session.previous === null}
          onPress={study.undoSwipe}
        />
      }
    />
  );
  const saveError = study.hasSaveFailed && (
    <Notice
      icon={CircleAlert}
      tone="danger"
      title={t('study.saveFailed')}
      action={{ label: t('common:actions.retry'), onPress: study.retrySave }}
    />
  );

  if (card === undefined) {
    const footer = (
      <>
        <Button label={t('summary.continue')} onPress={study.startNextSession} />
        <Button label={t('common:actions.done')} variant="secondary" onPress={navigation.goBack} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        {saveError}
        <SessionSummary deck={deck} session={study.session} progress={study.progress} />
      </Screen>
    );
  }

  const swipeCount = study.session.swipes.length;
  const total = swipeCount + remainingCards.length;
  const position = t('study.position', { position: swipeCount + 1, total });
  return (
    <FixedScreen header={header}>
      <View className="gap-3 px-5">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar fraction={(swipeCount + 1) / total} label={position} />
          </View>
          <AppText aria-hidden variant="label" color="textMuted">
            {position}
          </AppText>
        </View>
        {saveError}
      </View>
      <CardStack
        card={card}
        language={deck.language}
        swipeIndex={swipeCount}
        remainingCount={remainingCards.length}
        onSwipe={study.swipe}
      />
    </FixedScreen>
  );
}
