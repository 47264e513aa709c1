import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SymbolMark } from './SymbolMark';

const AGENCY_MARKS = [
  { key: 'ou', text: 'U', outline: 'circle' },
  { key: 'ok', text: 'K', outline: 'circle' },
  { key: 'starK', text: 'K', outline: 'star', fontSize: 15, centerY: 29 },
  { key: 'kofK', text: 'K', outline: 'kaf', fontSize: 18 },
  { key: 'crc', text: 'cRc', outline: 'triangle', fontSize: 12, centerY: 35 },
  { key: 'paris', text: 'KBDP', outline: 'box', fontSize: 12 },
  { key: 'london', text: 'KLBD', outline: 'box', fontSize: 12 },
  { key: 'badatz', text: 'בד״ץ', fontSize: 17, language: 'he' },
] as const;

const LETTER_MARKS = [
  { key: 'dairy', text: 'D' },
  { key: 'dairyEquipment', text: 'DE' },
  { key: 'pareve', text: 'Pareve', fontSize: 13 },
  { key: 'meat', text: 'Meat', fontSize: 15 },
  { key: 'fish', text: 'F' },
  { key: 'passover', text: 'P' },
] as const;

export function KosherSymbolsScreen() {
  const { t } = useTranslation('scan');

  const renderMark = ({ key, ...mark }: (typeof AGENCY_MARKS | typeof LETTER_MARKS)[number]) => (
    <ListRow
      key={key}
      leading={<SymbolMark {...mark} />}
      title={t(`symbols.marks.${key}.title`)}
      subtitle={t(`symbols.marks.${key}.description`)}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('symbols.title')} />}>
      <Notice
        icon={TriangleAlert}
        title={t('symbols.plainK.title')}
        message={t('symbols.plainK.message')}
      />
      <SectionLabel>{t('symbols.agencies')}</SectionLabel>
      <ListGroup>{AGENCY_MARKS.map(renderMark)}</ListGroup>
      <SectionLabel>{t('symbols.letters')}</SectionLabel>
      <ListGroup>{LETTER_MARKS.map(renderMark)}</ListGroup>
      <Footnote>{t('symbols.disclaimer')}</Footnote>
    </Screen>
  );
}
