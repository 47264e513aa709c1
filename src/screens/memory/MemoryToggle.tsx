import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useToast } from '../../contexts/ToastContext';
import { useProfile, useSetMemoryEnabled } from '../../hooks/account/useProfile';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useIsOnline } from '../../hooks/useIsOnline';

export function MemoryToggle() {
  const { t } = useTranslation('memory');
  const describeError = useDescribeError();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { data: profile } = useProfile();
  const update = useSetMemoryEnabled();
  if (!profile) {
    return null;
  }
  const isOn = update.isPending ? update.variables : profile.memoryEnabled;
  const onError = (error: unknown) => showToast({ message: describeError(error), isError: true });

  return (
    <Card>
      <ListRow
        title={t('toggle.title')}
        subtitle={t(isOn ? 'toggle.on' : 'toggle.off')}
        control={
          <Toggle
            label={t('toggle.title')}
            isOn={isOn}
            isDisabled={!isOnline || update.isPending}
            onChange={isEnabled => update.mutate(isEnabled, { onError })}
          />
        }
      />
    </Card>
  );
}
