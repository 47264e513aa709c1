import { useMutation } from '@tanstack/react-query';
import uuid from 'react-native-uuid';

import { useServices } from '../../contexts/ServicesContext';
import type { KosherProduct } from '../../domain/kosher/product';
import type { ProductQuery } from '../../domain/kosher/scan';
import { storedScans } from '../../services/kosher/storedScans';
import { useCollection } from '../storage/useStoredCollection';

export function useSaveScan({ barcode, productIds }: ProductQuery) {
  const { clock } = useServices();
  const scans = useCollection(storedScans);
  return useMutation({
    mutationFn: (products: KosherProduct[]) => {
      const scannedAt = new Date(clock.getNow()).toISOString();
      return scans.put({ id: uuid.v4(), barcode, productIds, products, scannedAt });
    },
  });
}

export function useClearScans() {
  return useMutation({ mutationFn: useCollection(storedScans).clear });
}
