import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ArrangementScreen } from '../screens/arrangement/ArrangementScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { MidiDevicesScreen } from '../screens/midiDevices/MidiDevicesScreen';
import { MidiLearnScreen } from '../screens/midiLearn/MidiLearnScreen';
import { MixerScreen } from '../screens/mixer/MixerScreen';
import { MyStylesScreen } from '../screens/myStyles/MyStylesScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PianoRollScreen } from '../screens/pianoRoll/PianoRollScreen';
import { ReadingViewScreen } from '../screens/readingView/ReadingViewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StyleEditorScreen } from '../screens/styleEditor/StyleEditorScreen';
import { StylePickerScreen } from '../screens/stylePicker/StylePickerScreen';
import { OpenSongGuard } from './OpenSongGuard';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

function renderSongLayout({ children }: { children: ReactElement }): ReactElement {
  return <OpenSongGuard>{children}</OpenSongGuard>;
}

export function RootStack(): ReactElement {
  return (
    // iOS 26 would otherwise start the back gesture anywhere, over faders, keys and notes.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Group screenLayout={renderSongLayout}>
        <Stack.Screen name="Arrangement" component={ArrangementScreen} />
        <Stack.Screen name="StylePicker" component={StylePickerScreen} />
        <Stack.Screen name="Mixer" component={MixerScreen} />
        <Stack.Screen name="PianoRoll" component={PianoRollScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ReadingView" component={ReadingViewScreen} />
      </Stack.Group>
      <Stack.Screen name="Import" component={ImportScreen} />
      {/* Not a native modal, which would cover the toasts. */}
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="MidiDevices" component={MidiDevicesScreen} />
      <Stack.Screen name="MidiLearn" component={MidiLearnScreen} />
      <Stack.Screen name="MyStyles" component={MyStylesScreen} />
      <Stack.Screen name="StyleEditor" component={StyleEditorScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
