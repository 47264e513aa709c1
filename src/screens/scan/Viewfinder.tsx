import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StatusBar, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { type BarcodeRead, createReadConfirmation } from '../../domain/kosher/readConfirmation';
import { createBarcodeQuery, type ProductQuery } from '../../domain/kosher/scan';
import { useScrollPaddingBottom } from '../../hooks/useBottomInset';
import { DatasetSummaryRow } from './DatasetSummaryRow';
import { LookupLinks } from './LookupLinks';
import { LookupResult } from './LookupResult';
import { ViewfinderFrame } from './ViewfinderFrame';
import { ViewfinderHeader } from './ViewfinderHeader';

export function Viewfinder({ hasTorch }: { hasTorch: boolean }) {
  const { t } = useTranslation(['scan', 'common']);
  const { barcodeCamera } = useServices();
  const isFocused = useIsFocused();
  const paddingBottom = useScrollPaddingBottom({ hasTabBar: true });
  const confirmReads = useMemo(createReadConfirmation, []);
  const [query, setQuery] = useState<ProductQuery | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isActive = isFocused && query === null;

  function handleReads(reads: BarcodeRead[]) {
    // Frames that were already being decoded still arrive after the camera stops.
    const barcode = isActive ? confirmReads(reads) : null;
    if (barcode) {
      setQuery(createBarcodeQuery(barcode));
      AccessibilityInfo.announceForAccessibility(t('camera.barcodeRead'));
    }
  }

  return (
    <View className="flex-1 bg-heroStart">
      {isFocused && <StatusBar barStyle="light-content" />}
      {!hasFailed && (
        <barcodeCamera.View
          isActive={isActive}
          isTorchOn={isTorchOn}
          onRead={handleReads}
          onError={() => setHasFailed(true)}
        />
      )}
      <ViewfinderHeader
        isTorchOn={isTorchOn}
        onToggleTorch={
          hasTorch && query === null && !hasFailed ? () => setIsTorchOn(!isTorchOn) : undefined
        }
        onCloseResult={query ? () => setQuery(null) : undefined}
      />
      <ViewfinderFrame barcode={query?.barcode} hasFailed={hasFailed} />
      <View className="shrink overflow-hidden rounded-t-sheet border-x border-t border-border bg-background">
        <ScrollView key={query?.barcode} bounces={false}>
          <View className="gap-3 px-5 pt-5" style={{ paddingBottom }}>
            {query ? (
              <LookupResult query={query} onScanAgain={() => setQuery(null)} />
            ) : (
              <>
                {hasFailed && (
                  <Notice
                    icon={CameraOff}
                    tone="danger"
                    title={t('camera.failed.title')}
                    message={t('camera.failed.message')}
                    action={{
                      label: t('common:actions.retry'),
                      onPress: () => setHasFailed(false),
                    }}
                  />
                )}
                <DatasetSummaryRow />
                <LookupLinks />
              </>
            )}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
