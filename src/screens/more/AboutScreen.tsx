import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import packageJson from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Candle } from '../../components/Candle';
import { Footnote } from '../../components/Footnote';
import { HeroCard } from '../../components/HeroCard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { MoreScreenProps } from '../../navigation/MoreStack';

const CREDITS = [
  { name: 'texts', icon: BookOpen, source: 'Sefaria', url: 'https://www.sefaria.org' },
  { name: 'cities', icon: Globe, source: 'GeoNames', url: 'https://www.geonames.org/about.html' },
  {
    name: 'timezones',
    icon: Clock,
    source: 'OpenStreetMap',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'calendar', icon: CalendarDays, source: 'Hebcal', url: 'https://www.hebcal.com' },
] as const;

export function AboutScreen({ navigation }: MoreScreenProps<'About'>) {
  const { t } = useTranslation(['account', 'common']);
  const openUrl = useOpenUrl();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <HeroCard className="flex-row items-center gap-5 px-6 py-5">
        <Candle height={72} />
        <View className="flex-1">
          <AppText variant="title" color="heroText">
            {t('common:appName')}
          </AppText>
          <AppText variant="caption" color="heroMuted">
            {t('about.version', { version: packageJson.version })}
          </AppText>
        </View>
      </HeroCard>
      <AppText color="textMuted">{t('about.name')}</AppText>
      <Footnote>{t('about.disclaimer')}</Footnote>

      <SectionLabel>{t('about.credits')}</SectionLabel>
      <ListGroup>
        {CREDITS.map(({ name, icon, source, url }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="accent"
            title={source}
            subtitle={t(`about.${name}`)}
            isExternalLink
            onPress={() => openUrl(url)}
          />
        ))}
        <ListRow
          icon={Scale}
          title={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </Screen>
  );
}
