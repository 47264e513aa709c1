import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Returns a function that opens a link, and shows a message when the phone cannot. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  return url => {
    links.openUrl(url).catch(() => showToast({ message: t('states.linkFailed'), isError: true }));
  };
}
