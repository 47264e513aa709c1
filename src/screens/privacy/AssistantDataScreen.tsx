import AtSign from 'lucide-react-native/icons/at-sign';
import Brain from 'lucide-react-native/icons/brain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';

const SECTIONS = [
  {
    name: 'sent',
    tone: 'primary',
    items: [
      { name: 'question', icon: MessageCircle },
      { name: 'movement', icon: Users },
      { name: 'memory', icon: Brain },
    ],
  },
  {
    name: 'neverSent',
    tone: 'success',
    items: [
      { name: 'identity', icon: UserX },
      { name: 'location', icon: MapPinOff },
      { name: 'numbers', icon: AtSign },
    ],
  },
  {
    name: 'notRemovable',
    tone: 'accent',
    items: [
      { name: 'names', icon: PenLine },
      { name: 'voice', icon: Mic },
    ],
  },
] as const;

export function AssistantDataScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<ScreenHeader title={t('assistantData.title')} />}>
      <AppText color="textMuted">{t('assistantData.introduction')}</AppText>
      {SECTIONS.map(section => (
        <Fragment key={section.name}>
          <SectionLabel>{t(`assistantData.sections.${section.name}`)}</SectionLabel>
          <ListGroup>
            {section.items.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                tone={section.tone}
                title={t(`assistantData.${name}.title`)}
                subtitle={t(`assistantData.${name}.message`)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
