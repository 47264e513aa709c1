import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import type { ScanRecord } from '../../domain/kosher/scan';
import { storedScans } from '../../services/kosher/storedScans';
import { useCollection } from '../storage/useStoredCollection';
import { useDescribeError } from '../useDescribeError';

/** Returns a function that deletes a scan and offers Undo. */
export function useDeleteScan(): (scan: ScanRecord) => void {
  const { t } = useTranslation(['scan', 'common']);
  const scans = useCollection(storedScans);
  const showToast = useToast();
  const describeError = useDescribeError();
  const showError = (error: unknown) => showToast({ message: describeError(error), isError: true });

  return scan => {
    const restoreScan = () => scans.put(scan).catch(showError);
    const action = { label: t('common:actions.undo'), onPress: restoreScan };
    scans
      .remove(scan.id)
      .then(() => showToast({ message: t('history.deleted'), action }), showError);
  };
}
