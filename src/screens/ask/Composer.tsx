import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmergencyButton } from '../emergency/EmergencyButton';
import { DictationButton } from '../recorder/DictationButton';

const MAX_QUESTION_LENGTH = 4000;

interface ComposerProps {
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Receives trimmed, non-empty text. */
  onSend: (text: string) => void;
  /** Set while an answer is arriving. */
  onStop?: () => void;
}

export function Composer({ placeholder, text, onChangeText, onSend, onStop }: ComposerProps) {
  const { t } = useTranslation('ask');
  const isOnline = useIsOnline();
  const question = text.trim();
  const excessLength = question.length - MAX_QUESTION_LENGTH;
  const canSend = isOnline && !onStop && question !== '' && excessLength <= 0;

  function sendQuestion() {
    if (canSend) {
      Keyboard.dismiss();
      onChangeText('');
      onSend(question);
    }
  }

  return (
    <View className="gap-2">
      <View
        className={clsx(
          'flex-row items-end gap-2 rounded-[26px] border border-border p-[3px] ps-4',
          isOnline ? 'bg-surface' : 'bg-surfaceMuted',
        )}
      >
        <AppTextInput
          aria-label={t('composer.label')}
          aria-disabled={!isOnline}
          placeholder={placeholder}
          value={text}
          onChangeText={onChangeText}
          readOnly={!isOnline}
          multiline
          enterKeyHint="send"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={sendQuestion}
          className="max-h-32 min-h-touch flex-1 py-[11px]"
        />
        <DictationButton
          variant={text === '' && !onStop ? 'primary' : 'plain'}
          isDisabled={!isOnline}
          onText={spokenText => onChangeText(`${question} ${spokenText}`.trim())}
        />
        {onStop && (
          <IconButton
            icon={Square}
            isFilled
            label={t('composer.stop')}
            variant="primary"
            onPress={onStop}
          />
        )}
        {!onStop && text !== '' && (
          <IconButton
            icon={ArrowUp}
            label={t('composer.send')}
            variant="primary"
            isDisabled={!canSend}
            onPress={sendQuestion}
          />
        )}
      </View>
      {excessLength > 0 && <FieldError message={t('composer.tooLong', { count: excessLength })} />}
      {!isOnline && <EmergencyButton />}
    </View>
  );
}
