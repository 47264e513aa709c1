import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Spinner } from '../../components/Spinner';
import { useDescribeError } from '../../hooks/useDescribeError';
import type { PagedList } from '../../hooks/usePagedList';

/** Shows that an older page of `list` is loading or has failed. */
export function OlderItemsStatus({ list }: { list: PagedList }) {
  const { t } = useTranslation();
  const describeError = useDescribeError();

  if (list.isLoadingOlder) {
    return (
      <View className="py-3">
        <Spinner />
      </View>
    );
  }
  return (
    list.olderError && (
      <View className="gap-2 py-3">
        <FieldError message={describeError(list.olderError)} />
        <Button label={t('actions.retry')} variant="secondary" isCompact onPress={list.loadOlder} />
      </View>
    )
  );
}
