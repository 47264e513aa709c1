import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLanguage } from '../../contexts/LanguageContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useProfile } from '../../hooks/account/useProfile';
import { formatLongDate } from '../../i18n/dates';
import { isolateText } from '../../i18n/isolateText';
import { AddEmailRow } from '../email/AddEmailRow';
import { AccountCard } from '../privacy/AccountCard';

export function ProfileScreen() {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { email, isAnonymous } = useAccount();
  const { data: profile } = useProfile();
  const accountKind = isAnonymous ? 'anonymous' : 'withEmail';

  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      <AccountCard
        icon={CircleUser}
        title={t(`profile.${accountKind}`)}
        subtitle={t(`profile.access.${accountKind}`)}
      />
      <ListGroup>
        {isAnonymous ? (
          <AddEmailRow />
        ) : (
          <ListRow
            icon={Mail}
            title={t('email.label')}
            subtitle={isolateText(email ?? t('code.linked'))}
          />
        )}
        {profile && (
          <ListRow
            icon={CalendarDays}
            tone="accent"
            title={t('profile.memberSince')}
            subtitle={formatLongDate(profile.createdAt, language)}
          />
        )}
      </ListGroup>
      {!isAnonymous && <Footnote icon={Lock}>{t('email.storage')}</Footnote>}
    </Screen>
  );
}
