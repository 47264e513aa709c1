import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { listLicenses } from './licenses';

export function LicensesScreen() {
  const { t } = useTranslation('account');
  const openUrl = useOpenUrl();
  return (
    <Screen header={<ScreenHeader title={t('about.licenses')} />}>
      <AppText color="textMuted">{t('about.licensesIntroduction')}</AppText>
      {listLicenses().map(({ license, names }) => (
        <Fragment key={license}>
          <SectionLabel>{license}</SectionLabel>
          <Card className="gap-1.5 px-4 py-3">
            {names.map(name => (
              <AppText key={name} variant="caption" language="en">
                {name}
              </AppText>
            ))}
            <Button
              label={t('about.readLicense', { license })}
              variant="tinted"
              isCompact
              className="mt-2"
              onPress={() => openUrl(`https://spdx.org/licenses/${license}.html`)}
            />
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
