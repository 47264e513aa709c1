import { AppText, type AppTextProps } from '../../components/AppText';
import { useLanguage } from '../../contexts/LanguageContext';
import { detectTextLanguage } from '../../domain/chat/textLanguage';
import { isRightToLeft } from '../../domain/language';

/** Sets `name` in the font and direction of its alphabet, aligned like the rest of the screen. */
export function ProductName({ name, ...textProps }: AppTextProps & { name: string }) {
  const appLanguage = useLanguage();
  const language = detectTextLanguage(name, appLanguage);
  const align = isRightToLeft(language) === isRightToLeft(appLanguage) ? 'start' : 'end';
  return (
    <AppText language={language} align={align} {...textProps}>
      {name}
    </AppText>
  );
}
