import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { useDescribeCaptureError } from '../../hooks/recorder/useCapture';
import { useDictation } from '../../hooks/recorder/useDictation';
import { CaptureDisplay } from './CaptureDisplay';
import { MicrophoneBlocked } from './MicrophoneBlocked';

interface DictationButtonProps {
  onText: (text: string) => void;
  variant: 'primary' | 'plain';
  isDisabled: boolean;
}

/** A mic button and the sheet in which the user dictates. */
export function DictationButton({ onText, variant, isDisabled }: DictationButtonProps) {
  const { t } = useTranslation(['recorder', 'common']);
  const describeError = useDescribeCaptureError();
  const { isOpen, step, open, close, finish, retry } = useDictation(onText);

  function startDictation() {
    Keyboard.dismiss();
    void open();
  }

  return (
    <>
      <IconButton
        icon={Mic}
        label={t('dictation.title')}
        variant={variant}
        isDisabled={isDisabled}
        onPress={startDictation}
      />
      <Sheet isVisible={isOpen} title={t('dictation.title')} onClose={close}>
        {step.name === 'listening' && (
          <>
            <HeroCard className="p-6">
              <CaptureDisplay caption={t('dictation.caption')} />
            </HeroCard>
            <Button label={t('common:actions.done')} icon={Check} onPress={finish} />
          </>
        )}
        {step.name === 'transcribing' && (
          <HeroCard className="items-center gap-3 px-6 py-16">
            <Spinner color="heroHighlight" />
            <AppText variant="bodyStrong" color="heroText" align="center" aria-live="polite">
              {t('dictation.transcribing')}
            </AppText>
          </HeroCard>
        )}
        {step.name === 'failed' && (
          <>
            <Notice icon={CircleAlert} tone="danger" title={describeError(step.error)} />
            <Button label={t('common:actions.retry')} onPress={retry} />
          </>
        )}
        {(step.name === 'denied' || step.name === 'unavailable') && (
          <View className="-mb-5">
            <MicrophoneBlocked status={step.name} />
          </View>
        )}
        <Button label={t('common:actions.cancel')} variant="secondary" onPress={close} />
      </Sheet>
    </>
  );
}
