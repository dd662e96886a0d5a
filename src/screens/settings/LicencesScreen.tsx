import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import licences from '../../../assets/licences/licences.json';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

type Licence = (typeof licences)[number];

export function LicencesScreen(): ReactElement {
  const [shownLicence, setShownLicence] = useState<Licence | null>(null);
  return (
    <Screen header={<ScreenHeader eyebrow="Made with" title="Licences" />}>
      <FlashList
        data={licences}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
        renderItem={({ item }) => (
          <Card isList className="mb-2">
            <ListRow
              title={item.name}
              description={item.summary}
              onPress={() => setShownLicence(item)}
            />
          </Card>
        )}
      />
      <Sheet
        isOpen={shownLicence !== null}
        title={shownLicence?.name}
        onClose={() => setShownLicence(null)}
      >
        <Text variant="meta" selectable>
          {shownLicence?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
