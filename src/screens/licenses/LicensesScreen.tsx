import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FixedScreen } from '../../components/FixedScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useScrollPaddingBottom } from '../../hooks/useBottomInset';
import { isolateText } from '../../i18n/isolateText';
import type { MoreScreenProps } from '../../navigation/MoreStack';
import { SCREEN_PADDING } from '../../theme/layout';
import licenses from './licenses.generated.json';
import type { LicenseNotice } from './LicenseScreen';

function LicenseRow({ notice }: { notice: LicenseNotice }) {
  const navigation = useNavigation<MoreScreenProps<'Licenses'>['navigation']>();
  return (
    <ListRow
      title={isolateText(notice.name)}
      subtitle={notice.license}
      onPress={() => navigation.navigate('License', notice)}
    />
  );
}

export function LicensesScreen() {
  const { t } = useTranslation('account');
  const paddingBottom = useScrollPaddingBottom({ hasTabBar: false });

  return (
    <FixedScreen header={<ScreenHeader title={t('licenses.title')} />}>
      <FlashList
        data={licenses.libraries}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <AppText color="textMuted">{t('licenses.introduction')}</AppText>
            <SectionLabel>{t('licenses.fonts')}</SectionLabel>
            <ListGroup>
              {licenses.fonts.map(notice => (
                <LicenseRow key={notice.name} notice={notice} />
              ))}
            </ListGroup>
            <SectionLabel>{t('licenses.data')}</SectionLabel>
            <ListGroup>
              {licenses.data.map(notice => (
                <LicenseRow key={notice.name} notice={notice} />
              ))}
            </ListGroup>
            <SectionLabel>{t('licenses.libraries')}</SectionLabel>
          </View>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={licenses.libraries.length}>
            <LicenseRow notice={item} />
          </ListGroupItem>
        )}
      />
    </FixedScreen>
  );
}
