import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every screen and its parameters. The song screens work on the song store's open song. */
export type RouteParameters = {
  Library: undefined;
  Arrangement: undefined;
  StylePicker: undefined;
  Mixer: undefined;
  PianoRoll: { trackId: string };
  Export: undefined;
  ReadingView: undefined;
  Import: undefined;
  Paywall: undefined;
  Legal: { document: 'privacy' | 'terms' };
  MidiDevices: undefined;
  MidiLearn: undefined;
  MyStyles: undefined;
  StyleEditor: { styleId: string };
  Settings: undefined;
  Licences: undefined;
};

export type RouteName = keyof RouteParameters;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParameters, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
