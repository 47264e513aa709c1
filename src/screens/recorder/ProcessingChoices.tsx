import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { getResultText, PROCESSING_MODES, type Recording } from '../../domain/recorder/recording';
import { useProcessing } from '../../hooks/recorder/useProcessing';
import { useIsOnline } from '../../hooks/useIsOnline';

const MODE_ICONS = { transcribe: FileText, summarize: Sparkles, keypoints: ListChecks };

/** Offers the results that the recording does not have yet, compactly once it has a text. */
export function ProcessingChoices({ recording }: { recording: Recording }) {
  const { t } = useTranslation(['recorder', 'common']);
  const isOnline = useIsOnline();
  const { pendingMode, requestProcessing } = useProcessing(recording);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actions = PROCESSING_MODES.filter(mode => getResultText(recording, mode) === undefined).map(
    mode => ({
      label: t(`modes.${mode}.action`),
      description: t(`modes.${mode}.description`),
      icon: MODE_ICONS[mode],
      onPress: () => requestProcessing(mode),
    }),
  );

  if (pendingMode || actions.length === 0) {
    return null;
  }

  const openSheetAction = {
    label: t('processing.whenOnline'),
    onPress: () => setIsSheetVisible(true),
  };
  const buttons = isOnline ? actions : [{ ...openSheetAction, icon: WifiOff }];
  return (
    <>
      {recording.transcript === undefined ? (
        <>
          <SectionLabel>{t('processing.title')}</SectionLabel>
          {isOnline ? (
            <ListGroup>
              {actions.map(({ label, description, ...rowProps }) => (
                <ListRow
                  key={label}
                  title={label}
                  subtitle={description}
                  hasChevron={false}
                  {...rowProps}
                />
              ))}
            </ListGroup>
          ) : (
            <Notice
              icon={WifiOff}
              title={t('common:states.offline')}
              message={t('processing.offlineHint')}
              action={openSheetAction}
            />
          )}
          <Footnote icon={Lock}>{t('processing.privacy')}</Footnote>
        </>
      ) : (
        <View className="flex-row flex-wrap gap-1.5">
          {buttons.map(({ label, icon, onPress }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              variant="tinted"
              isCompact
              className="max-w-full grow"
              onPress={onPress}
            />
          ))}
        </View>
      )}
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('processing.whenOnline')}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
