import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { MoreScreenProps } from '../../navigation/MoreStack';
import licenses from './licenses.generated.json';

export type LicenseNotice = (typeof licenses.libraries)[number];

/** The copyright notice and the license of one component. They are not translated. */
export function LicenseScreen({ route }: MoreScreenProps<'License'>) {
  const { name, license, paragraphIndexes } = route.params;
  return (
    <Screen header={<ScreenHeader title={license} />}>
      <Card className="gap-3 p-4">
        <AppText role="heading" variant="heading" language="en">
          {name}
        </AppText>
        {paragraphIndexes.map((paragraphIndex, index) => (
          <AppText key={index} variant="caption" language="en" selectable>
            {licenses.paragraphs[paragraphIndex]}
          </AppText>
        ))}
      </Card>
    </Screen>
  );
}
