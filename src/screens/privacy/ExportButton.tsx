import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { useExportData } from '../../hooks/account/useAccountMutations';
import { useDescribeError } from '../../hooks/useDescribeError';

/** Offers the export before an action that erases data. */
export function ExportButton() {
  const { t } = useTranslation('account');
  const exportData = useExportData();
  const { percent } = exportData;
  const describeError = useDescribeError();
  return (
    <>
      <Button
        label={percent > 0 ? t('export.progress', { percent }) : t('export.first')}
        icon={Download}
        variant="tinted"
        isLoading={exportData.isPending}
        onPress={exportData.mutate}
      />
      {exportData.isError && <FieldError message={describeError(exportData.error)} />}
    </>
  );
}
