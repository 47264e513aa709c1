import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FixedScreen } from '../../components/FixedScreen';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonList } from '../../components/SkeletonList';
import { useToast } from '../../contexts/ToastContext';
import type { Recording } from '../../domain/recorder/recording';
import { useCaptureState } from '../../hooks/recorder/useCapture';
import { useRecorder } from '../../hooks/recorder/useRecorder';
import { useStoredRecords } from '../../hooks/storage/useStoredCollection';
import { useScrollPaddingBottom } from '../../hooks/useBottomInset';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes';
import { storedRecordings } from '../../services/recorder/storedRecordings';
import { SCREEN_PADDING } from '../../theme/layout';
import { CaptureCard } from './CaptureCard';
import { RecordingMenu } from './RecordingMenu';
import { RecordingRow } from './RecordingRow';

export function RecorderScreen({ navigation }: RootScreenProps<'Recorder'>) {
  const { t } = useTranslation(['recorder', 'common']);
  const recorder = useRecorder();
  const showToast = useToast();
  const now = useNow();
  const paddingBottom = useScrollPaddingBottom({ hasTabBar: false });
  const { records, isLoading, error, retry } = useStoredRecords(storedRecordings);
  const { fileName: capturedFileName } = useCaptureState();
  const recordings = records.filter(({ fileName }) => fileName !== capturedFileName);
  const [menu, setMenu] = useState<{ recording: Recording; isVisible: boolean }>();

  const openRecording = useCallback(
    (recordingId: string) => navigation.navigate('Recording', { recordingId }),
    [navigation],
  );
  useFocusEffect(
    useCallback(() => recorder.savedRecordings.subscribe(openRecording), [recorder, openRecording]),
  );

  const handleLeave = useEffectEvent(() => {
    void recorder.playback.stop();
    if (recorder.capture.state.getValue().status === 'recording') {
      showToast({ message: t('capture.continues') });
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  function renderPlaceholder() {
    if (error) {
      const action = { label: t('common:actions.retry'), onPress: retry };
      return <Notice icon={CircleAlert} tone="danger" title={t('list.error')} action={action} />;
    }
    if (isLoading) {
      return <SkeletonList rowCount={3} />;
    }
    return (
      <Card>
        <ListRow icon={AudioLines} title={t('list.emptyTitle')} subtitle={t('list.empty')} />
      </Card>
    );
  }

  return (
    <FixedScreen header={<ScreenHeader title={t('title')} />}>
      <FlashList
        data={recordings}
        keyExtractor={recording => recording.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <CaptureCard />
            <OfflineBanner message={t('list.offline')} />
            <SectionLabel>{t('list.title')}</SectionLabel>
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={recordings.length}>
            <RecordingRow
              recording={item}
              now={now}
              onPress={() => openRecording(item.id)}
              onLongPress={() => setMenu({ recording: item, isVisible: true })}
            />
          </ListGroupItem>
        )}
      />
      {menu && <RecordingMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </FixedScreen>
  );
}
