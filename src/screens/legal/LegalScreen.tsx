import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen isScrollable header={<ScreenHeader eyebrow="Barline" title={title} />}>
      <Card>
        <Text variant="rowTitle" className="leading-[22px]">
          {summary}
        </Text>
      </Card>
      {sections.map(({ heading, text }) => (
        <View key={heading} className="mt-2 gap-1.5">
          <SectionHeading title={heading} />
          <Text selectable className="leading-[21px]">
            {text}
          </Text>
        </View>
      ))}
    </Screen>
  );
}
