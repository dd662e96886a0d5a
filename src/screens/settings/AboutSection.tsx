import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BarlineMark } from '../../components/BarlineMark';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="About" className="mt-3" />
      <Card isList>
        <ListRow
          icon="music-note"
          title="Your songs are yours"
          description="Perform and release everything you make here royalty-free, including the parts that the band plays."
        />
        <ListRow
          icon="shield-check-outline"
          title="Nothing is tracked"
          description="No account, no ads and no analytics. Only purchase records leave this device."
        />
      </Card>
      <Card isList>
        <ListRow
          title="Privacy policy"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          title="Terms of use"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow title="Licences" onPress={() => navigation.navigate('Licences')} />
      </Card>
      <View className="mt-4 items-center gap-2">
        <BarlineMark size={24} />
        <Text variant="meta">Barline {Constants.expoConfig?.version}</Text>
      </View>
    </>
  );
}
