import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';

const MIN_AREA_HEIGHT = 120;

/** Fills the space above the panel. A tall result may leave no room for the frame. */
export function ViewfinderFrame({ isScanning }: { isScanning: boolean }) {
  const { t } = useTranslation('scan');
  const [areaHeight, setAreaHeight] = useState(MIN_AREA_HEIGHT);
  return (
    <View
      className="flex-1"
      style={{ minHeight: isScanning ? 180 : 0 }}
      onLayout={event => setAreaHeight(event.nativeEvent.layout.height)}
    >
      {areaHeight >= MIN_AREA_HEIGHT && (
        <View className="absolute inset-0 items-center justify-center gap-3 px-5 py-4">
          <View className="h-40 w-4/5 shrink rounded-card border-[3px] border-heroHighlight" />
          {isScanning && (
            <View className="rounded-card bg-scrim px-4 py-2">
              <AppText variant="captionStrong" color="heroText" align="center">
                {t('camera.hint')}
              </AppText>
            </View>
          )}
        </View>
      )}
    </View>
  );
}
