import { View } from 'react-native';

import { isRightToLeft, type Language } from '../domain/language';
import { AppText } from './AppText';
import { NumberBadge } from './NumberBadge';

interface NumberedTextProps {
  number: number;
  /** The language of the whole list. The number stands where its lines begin. */
  language: Language;
  children: string;
}

export function NumberedText({ number, language, children }: NumberedTextProps) {
  return (
    <View
      accessible
      className="flex-row items-start gap-3"
      style={{ direction: isRightToLeft(language) ? 'rtl' : 'ltr' }}
    >
      <NumberBadge value={number} />
      <AppText selectable language={language} className="flex-1">
        {children}
      </AppText>
    </View>
  );
}
