import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { NumberedText } from '../../components/NumberedText';
import { useLanguage } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { detectTextLanguage } from '../../domain/chat/textLanguage';
import {
  getResultText,
  listCompletedModes,
  type ProcessingMode,
  type Recording,
} from '../../domain/recorder/recording';
import { useDescribeError } from '../../hooks/useDescribeError';

export function RecordingResults({ recording }: { recording: Recording }) {
  const { t } = useTranslation(['recorder', 'common']);
  const { clipboard, sharing } = useServices();
  const showToast = useToast();
  const describeError = useDescribeError();
  const appLanguage = useLanguage();
  const modes = listCompletedModes(recording);
  const [selectedMode, setSelectedMode] = useState<ProcessingMode>();
  const [knownModes, setKnownModes] = useState(modes);

  // A result that arrives while the screen is open is shown at once.
  const newMode = modes.find(completedMode => !knownModes.includes(completedMode));
  if (newMode) {
    setKnownModes(modes);
    setSelectedMode(newMode);
  }

  const mode = selectedMode ?? modes[0];
  if (!mode) {
    return null;
  }
  const text = getResultText(recording, mode) ?? '';
  const language = detectTextLanguage(text, appLanguage);

  function copyText() {
    clipboard.copyText(text);
    showToast({ message: t('results.copied') });
  }

  function shareText() {
    sharing
      .shareText(`${recording.title}\n\n${text}`)
      .catch(error => showToast({ message: describeError(error), isError: true }));
  }

  return (
    <>
      {modes.length > 1 && (
        <ChipGroup
          label={t('results.label')}
          options={modes.map(value => ({ value, label: t(`modes.${value}.result`) }))}
          selectedValue={mode}
          onSelect={setSelectedMode}
          isJustified
        />
      )}
      <Card className="gap-3 px-4 pb-4 pt-2">
        <View className="-mb-2 -me-2 flex-row items-center">
          <AppText role="heading" variant="heading" className="flex-1">
            {t(`modes.${mode}.result`)}
          </AppText>
          <IconButton
            icon={Copy}
            label={t('common:actions.copy')}
            variant="plain"
            onPress={copyText}
          />
          <IconButton
            icon={Share}
            label={t('common:actions.share')}
            variant="plain"
            onPress={shareText}
          />
        </View>
        {mode === 'keypoints'
          ? recording.keyPoints?.map((point, index) => (
              <NumberedText key={index} number={index + 1} language={language}>
                {point}
              </NumberedText>
            ))
          : text.split(/\n+/).map((paragraph, index) => (
              <AppText key={index} selectable language={language}>
                {paragraph}
              </AppText>
            ))}
      </Card>
      <Footnote>{t('results.notice')}</Footnote>
    </>
  );
}
