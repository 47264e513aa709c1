import { useTranslation } from 'react-i18next';

import { RadioList } from '../../components/RadioList';
import { LANGUAGES } from '../../domain/language';
import { MOVEMENTS, type Movement } from '../../domain/movement';
import { usePreferences, useSavePreferences } from '../../hooks/account/usePreferences';
import { getI18n } from '../../i18n/i18n';

export function MovementList({ selectedMovement }: { selectedMovement: Movement | undefined }) {
  const { t } = useTranslation(['account', 'common']);
  const savePreferences = useSavePreferences();
  return (
    <RadioList
      label={t('movement.label')}
      options={MOVEMENTS.map(value => ({ value, label: t(`common:movements.${value}`) }))}
      selectedValue={selectedMovement}
      onSelect={movement => savePreferences({ movement })}
    />
  );
}

/** Names each language in that language, so that a user can leave one that they cannot read. */
export function LanguageList() {
  const { t } = useTranslation('account');
  const savePreferences = useSavePreferences();
  return (
    <RadioList
      label={t('language.label')}
      options={LANGUAGES.map(value => ({
        value,
        label: getI18n(value).t('account:language.ownName'),
      }))}
      selectedValue={usePreferences().language}
      onSelect={language => savePreferences({ language })}
    />
  );
}
