import { createStore } from 'zustand/vanilla';
import type { Services } from '../../services/Services';
import { UNDO_RING_SIZE } from '../../song/undoRing';
import type { CoreStores } from '../createCoreStores';
import { DEFAULT_MERGE_WINDOW_MS, MERGED_SAVE_DELAY_MS } from '../mergeOptions';
import type { PreviewRequest, TransportStore } from '../transport/transportState';
import { catchRefusal } from '../tryEdit';
import { createPatternSong, getPreviewForm } from './patternPreview';
import {
  findShownPart,
  STYLE_EDITOR_PREVIEW_ID,
  type StyleEditorState,
  type StyleEditorStore,
} from './styleEditorState';

interface Dependencies extends Pick<CoreStores, 'access' | 'styles' | 'notices'> {
  transport: TransportStore;
}

function createPreviewRequest(state: StyleEditorState): PreviewRequest | null {
  const { style, sectionType, progression, isSoloed } = state;
  const part = findShownPart(state);
  if (!style || !part) return null;
  const { barCount } = getPreviewForm(sectionType, part.patterns[sectionType].barCount);
  return {
    id: STYLE_EDITOR_PREVIEW_ID,
    song: createPatternSong(style, sectionType, progression, barCount),
    style,
    isLooping: true,
    soloedPart: isSoloed ? part.part : null,
  };
}

export function createStyleEditorStore(
  { clock, appLifecycle }: Pick<Services, 'clock' | 'appLifecycle'>,
  { access, styles, notices, transport }: Dependencies,
): StyleEditorStore {
  let saveTimer: ReturnType<typeof setTimeout> | null = null;
  let lastMergeableEdit: { mergeKey: string; timeMs: number } | null = null;
  const isPlaying = (): boolean => transport.getState().preview?.id === STYLE_EDITOR_PREVIEW_ID;

  function cancelSave(): void {
    if (saveTimer !== null) clearTimeout(saveTimer);
    saveTimer = null;
  }

  function saveStyle(): void {
    cancelSave();
    const { style } = store.getState();
    if (style) void styles.getState().saveUserStyle(style);
  }

  function flushSave(): void {
    if (saveTimer !== null) saveStyle();
  }

  function restoreRevision(source: 'undoRevisions' | 'redoRevisions'): void {
    const target = source === 'undoRevisions' ? 'redoRevisions' : 'undoRevisions';
    const state = store.getState();
    const revision = state[source].at(-1);
    if (!revision || !state.style || !access.getState().allowed.myStyles) return;
    lastMergeableEdit = null;
    store.setState({
      ...revision,
      [source]: state[source].slice(0, -1),
      [target]: [...state[target], { ...revision, style: state.style }],
    });
    saveStyle();
  }

  const store = createStore<StyleEditorState>((set, get) => ({
    style: null,
    undoRevisions: [],
    redoRevisions: [],
    partName: '',
    sectionType: 'verse',
    progression: 'Pop',
    isSoloed: false,
    division: '1/16',

    openStyle(styleId) {
      get().closeStyle();
      const style = styles.getState().userStyles.find(({ id }) => id === styleId);
      if (style)
        set({ style, partName: style.parts[0]?.part ?? '', sectionType: 'verse', isSoloed: false });
    },

    closeStyle() {
      flushSave();
      lastMergeableEdit = null;
      set({ style: null, undoRevisions: [], redoRevisions: [] });
    },

    setView: (view) => set(view),

    editStyle(edit, { mergeKey, mergeWindowMs = DEFAULT_MERGE_WINDOW_MS } = {}) {
      const { style, partName, sectionType, undoRevisions } = get();
      if (!style || !access.getState().requireFeature('myStyles', () => undefined)) return false;
      const editedStyle = catchRefusal(() => edit(style), notices);
      if (!editedStyle) return false;
      if (JSON.stringify(editedStyle) === JSON.stringify(style)) return true;

      const timeMs = clock.now();
      const shouldMerge =
        lastMergeableEdit !== null &&
        lastMergeableEdit.mergeKey === mergeKey &&
        timeMs - lastMergeableEdit.timeMs <= mergeWindowMs;
      lastMergeableEdit = mergeKey ? { mergeKey, timeMs } : null;
      set({
        style: editedStyle,
        undoRevisions: shouldMerge
          ? undoRevisions
          : [...undoRevisions, { style, partName, sectionType }].slice(-UNDO_RING_SIZE),
        redoRevisions: [],
      });
      if (mergeKey) saveTimer ??= setTimeout(saveStyle, MERGED_SAVE_DELAY_MS);
      else saveStyle();
      return true;
    },

    undo: () => restoreRevision('undoRevisions'),
    redo: () => restoreRevision('redoRevisions'),

    togglePlayback() {
      const request = createPreviewRequest(get());
      if (isPlaying()) transport.getState().stopPreview();
      else if (request && access.getState().allowed.myStyles)
        void transport.getState().startPreview(request);
    },
  }));

  store.subscribe((state) => {
    if (!isPlaying()) return;
    const request = createPreviewRequest(state);
    if (request) transport.getState().updatePreview(request);
    else transport.getState().stopPreview();
  });
  // A failed write, a rename or a deletion changes the stored style from outside the editor.
  styles.subscribe(({ userStyles }, previous) => {
    const { style } = store.getState();
    const [storedStyle, previousStyle] = [userStyles, previous.userStyles].map((list) =>
      list.find(({ id }) => id === style?.id),
    );
    if (storedStyle === previousStyle || storedStyle === style) return;
    cancelSave();
    lastMergeableEdit = null;
    store.setState({ style: storedStyle ?? null, undoRevisions: [], redoRevisions: [] });
  });
  access.subscribe(({ allowed }) => {
    if (!allowed.myStyles && isPlaying()) transport.getState().stopPreview();
  });
  appLifecycle.subscribe((isForeground) => !isForeground && flushSave());
  return store;
}
