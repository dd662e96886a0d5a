import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppStore } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { AboutSection } from './AboutSection';
import { PlaybackForm } from './PlaybackForm';
import { ShortcutReference } from './ShortcutReference';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { isPro, openPaywall } = useAppStore('access', (state) => state);
  return (
    <Screen isScrollable header={<ScreenHeader eyebrow="Barline" title="Settings" />}>
      <Card isList>
        <ListRow
          icon={isPro ? 'check-decagram' : 'star-four-points-outline'}
          title="Barline Pro"
          description={
            isPro
              ? 'Everything is unlocked. See or manage your plan.'
              : 'Every style, unlimited songs and MIDI export, or restore a purchase.'
          }
          onPress={openPaywall}
        />
        <ListRow
          icon="playlist-music-outline"
          title="My Styles"
          description="Copy any style and change its patterns."
          onPress={() => navigation.navigate('MyStyles')}
        />
      </Card>
      <PlaybackForm />
      <SectionHeading title="Theme" className="mt-3" />
      <ThemePicker />
      <SectionHeading title="Controllers" className="mt-3" />
      <Card isList>
        <ListRow
          icon="midi-port"
          title="MIDI Devices"
          description="Connect a keyboard, pads or a pedal."
          onPress={() => navigation.navigate('MidiDevices', undefined, { pop: true })}
        />
        <ListRow
          icon="knob"
          title="MIDI Learn"
          description="Map buttons, knobs and faders."
          onPress={() => navigation.navigate('MidiLearn', undefined, { pop: true })}
        />
        <ShortcutReference />
      </Card>
      <AboutSection />
    </Screen>
  );
}
