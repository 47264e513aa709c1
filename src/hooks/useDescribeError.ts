import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/api/apiError';

/** Returns a function that turns any error into a sentence for the user. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation('account');
  return useCallback(
    error =>
      error instanceof ApiError
        ? (error.serverMessage ?? t(`errors.${error.kind}`))
        : t('errors.device'),
    [t],
  );
}
