import Barcode from 'lucide-react-native/icons/barcode';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTextScale } from '../../hooks/useTextScale';

const MIN_FRAME_AREA_HEIGHT = 140;
const HINT_HEIGHT = 40;

interface ViewfinderFrameProps {
  /** The digits that were read, while their result is shown. */
  barcode?: string | null;
  hasFailed: boolean;
}

/** Fills the space above the panel. A tall result may leave no room for the frame. */
export function ViewfinderFrame({ barcode, hasFailed }: ViewfinderFrameProps) {
  const { t } = useTranslation('scan');
  const [areaHeight, setAreaHeight] = useState(MIN_FRAME_AREA_HEIGHT);
  const textScale = useTextScale();
  const isScanning = !barcode && !hasFailed;

  return (
    <View
      className="flex-1"
      style={{ minHeight: isScanning ? MIN_FRAME_AREA_HEIGHT + HINT_HEIGHT * textScale : 0 }}
      onLayout={event => setAreaHeight(event.nativeEvent.layout.height)}
    >
      {areaHeight >= MIN_FRAME_AREA_HEIGHT && (
        <View className="absolute inset-0 items-center justify-center gap-3 px-5 py-4">
          <View
            aria-hidden
            className="h-40 w-4/5 shrink items-center justify-center rounded-card border-[3px] border-heroHighlight"
          >
            {barcode ? (
              <View className="items-center rounded-tile bg-candleWax px-5 pb-2 pt-1">
                <Icon icon={Barcode} size={56} color="heroStart" />
                <AppText variant="label" color="heroStart" maxFontSizeMultiplier={1}>
                  {barcode}
                </AppText>
              </View>
            ) : (
              hasFailed && <Icon icon={CameraOff} size={40} color="heroMuted" />
            )}
          </View>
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
