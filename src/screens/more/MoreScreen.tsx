import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TabHeader } from '../../components/TabHeader';
import { useAccount } from '../../hooks/account/useAccount';
import { usePreferences } from '../../hooks/account/usePreferences';
import { usePlace } from '../../hooks/places/usePlace';
import { isolateText } from '../../i18n/isolateText';
import type { MoreScreenProps } from '../../navigation/MoreStack';
import { MemoryLinkRow } from '../memory/MemoryLinkRow';
import { AccountCard } from '../privacy/AccountCard';
import { RecipesLinkRow } from '../recipes/RecipesLinkRow';
import { RecorderLinkRow } from '../recorder/RecorderLinkRow';
import { RemindersLinkRow } from '../reminders/RemindersLinkRow';
import { SignOutSheet } from './SignOutSheet';

export function MoreScreen({ navigation }: MoreScreenProps<'More'>) {
  const { t } = useTranslation(['account', 'common']);
  const { email, isAnonymous } = useAccount();
  const { movement, appearance } = usePreferences();
  const place = usePlace();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen hasTabBar header={<TabHeader title={t('common:tabs.more')} />}>
      <Pressable
        role="button"
        className="active:opacity-80"
        onPress={() => navigation.navigate('Profile')}
      >
        <AccountCard
          icon={CircleUser}
          title={t('profile.title')}
          subtitle={
            isAnonymous ? t('profile.anonymous') : isolateText(email ?? t('profile.withEmail'))
          }
          hasChevron
        />
      </Pressable>

      <SectionLabel>{t('more.features')}</SectionLabel>
      <ListGroup>
        <RemindersLinkRow />
        <RecipesLinkRow />
        <RecorderLinkRow />
        <MemoryLinkRow />
      </ListGroup>

      <SectionLabel>{t('more.preferences')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon={Users}
          title={t('movement.label')}
          subtitle={t(`common:movements.${movement}`)}
          onPress={() => navigation.navigate('Movement')}
        />
        <ListRow
          icon={MapPin}
          title={t('more.location')}
          subtitle={place?.name}
          onPress={() => navigation.navigate('Location')}
        />
        <ListRow
          icon={Languages}
          title={t('language.label')}
          subtitle={t('language.ownName')}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon={SunMoon}
          title={t('appearance.label')}
          subtitle={t(`appearance.${appearance}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
      </ListGroup>

      <SectionLabel>{t('more.account')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title={t('privacy.title')}
          subtitle={t('privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          tone="neutral"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon={LogOut}
          tone="danger"
          title={t('signOut.action')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </ListGroup>

      <SignOutSheet
        isVisible={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        onAddEmail={() => navigation.navigate('Email')}
      />
    </Screen>
  );
}
