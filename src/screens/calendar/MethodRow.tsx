import Calculator from 'lucide-react-native/icons/calculator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

const TOPICS = ['sun', 'hours', 'prayers', 'candles', 'fasts', 'rounding'] as const;

/** Opens the explanation of how each time is computed. */
export function MethodRow() {
  const { t } = useTranslation(['calendar', 'common']);
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);

  return (
    <>
      <ListGroup>
        <ListRow icon={Calculator} title={t('method.title')} onPress={() => setIsVisible(true)} />
      </ListGroup>
      <Sheet isVisible={isVisible} title={t('method.title')} onClose={closeSheet}>
        {TOPICS.map(topic => (
          <View key={topic}>
            <AppText role="heading" variant="bodyStrong">
              {t(`method.${topic}.title`)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t(`method.${topic}.text`)}
            </AppText>
          </View>
        ))}
        <Button label={t('common:actions.done')} variant="secondary" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
