import type { Services } from '../services/Services';
import { createChordDisplayStore, type ChordDisplayStore } from './chordDisplayStore';
import { createCommands, type Commands } from './commands';
import { createCoreStores, loadCoreStores, type CoreStores } from './createCoreStores';
import { createPreferenceStore, type PreferenceStore } from './createPreferenceStore';
import { createEditorStore } from './editor/createEditorStore';
import type { EditorStore } from './editor/editorState';
import { createExportStore, type ExportStore } from './exportStore';
import { createImportStore, type ImportStore } from './importStore';
import { LIBRARY_SORT_ORDER, type SortOrder } from './librarySortOrder';
import { createMidiStores, loadMidiStores, type MidiStores } from './midi/createMidiStores';
import { createPerformanceStore } from './performance/createPerformanceStore';
import type { PerformanceStore } from './performance/performanceState';
import { createStyleEditorStore } from './styleEditor/createStyleEditorStore';
import { createMyStylesStore, type MyStylesStore } from './styleEditor/myStylesStore';
import type { StyleEditorStore } from './styleEditor/styleEditorState';
import { THEME_PREFERENCE, type ThemeId } from './themePreference';
import { createTransportStore } from './transport/createTransportStore';
import type { TransportStore } from './transport/transportState';

export interface Stores extends CoreStores, MidiStores {
  theme: PreferenceStore<ThemeId>;
  librarySortOrder: PreferenceStore<SortOrder>;
  chordDisplay: ChordDisplayStore;
  transport: TransportStore;
  editor: EditorStore;
  performance: PerformanceStore;
  importer: ImportStore;
  exporter: ExportStore;
  myStyles: MyStylesStore;
  styleEditor: StyleEditorStore;
  commands: Commands;
}

export function createStores(services: Services): Stores {
  const core = createCoreStores(services);
  const theme = createPreferenceStore(THEME_PREFERENCE, services, core.notices);
  const librarySortOrder = createPreferenceStore(LIBRARY_SORT_ORDER, services, core.notices);
  const chordDisplay = createChordDisplayStore(services, core);
  const transport = createTransportStore(services, core);
  const editor = createEditorStore(services, { ...core, transport });
  const performance = createPerformanceStore(services, { ...core, transport });
  const songStores = { ...core, transport, editor, performance };
  const myStyles = createMyStylesStore(services, core);
  const styleEditor = createStyleEditorStore(services, songStores);
  const commands = createCommands({ ...songStores, styleEditor });
  const midi = createMidiStores(services, { ...songStores, commands });
  const importer = createImportStore(services, songStores);
  const exporter = createExportStore(services, core);
  return {
    ...songStores,
    ...midi,
    importer,
    exporter,
    myStyles,
    styleEditor,
    theme,
    librarySortOrder,
    chordDisplay,
    commands,
  };
}

/** Reads everything that the first screen needs. Never rejects. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    loadCoreStores(stores),
    loadMidiStores(stores),
    stores.theme.getState().load(),
    stores.librarySortOrder.getState().load(),
    stores.chordDisplay.getState().load(),
    stores.performance.getState().loadOptions(),
  ]);
}
