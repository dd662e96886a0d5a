import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDefaultStyle, getFallbackStyle } from '../formats/style/builtInStyles';
import type { Services } from '../services/Services';
import { setStyle } from '../song/edits/detailEdits';
import { addTrack, createTrackName } from '../song/edits/trackEdits';
import type { Song } from '../song/song';
import type { Style } from '../song/style';
import { countOmittedParts, listTracks, type Track } from '../song/tracks';
import { isStyleLocked, type AccessStore } from './accessStore';
import type { NoticeStore } from './noticeStore';
import type { EditOptions, OpenSongStore } from './OpenSongState';
import type { StyleStore } from './styleStore';

interface Band {
  /** The style that plays the open song; `null` when no song is open. */
  style: Style | null;
  /** The song's own style while it is locked and `style` is its fallback. */
  lockedStyle: Style | null;
  /** In mixer order. A track keeps its identity until it changes, and so does the array. */
  tracks: Track[];
}

/** Derived from the open song, the styles and the tier, before any later subscriber runs. */
export interface BandState extends Band {
  /** Applies a style as one undo step. A locked style leads to the Paywall. */
  selectStyle(styleId: string): boolean;
  /** Returns the new track's id, or `null` if the edit was refused. */
  addRecordedTrack(isDrumKit: boolean, options?: EditOptions): string | null;
}

export type BandStore = StoreApi<BandState>;

interface Dependencies {
  notices: NoticeStore;
  access: AccessStore;
  song: OpenSongStore;
  styles: StyleStore;
}

export function createBandStore(
  { createId }: Services,
  { notices, access, song, styles }: Dependencies,
): BandStore {
  function resolveBand(openSong: Song | null, previousTracks: Track[]): Band {
    if (!openSong) return { style: null, lockedStyle: null, tracks: [] };
    const ownStyle =
      styles.getState().findStyle(openSong.styleId) ?? getDefaultStyle(openSong.timeSig);
    const isLocked = isStyleLocked(ownStyle, access.getState());
    const style = isLocked ? getFallbackStyle(ownStyle.genre) : ownStyle;
    const tracks = listTracks(openSong, style).map((track, index) => {
      const previousTrack = previousTracks[index];
      return previousTrack && shallow(previousTrack, track) ? previousTrack : track;
    });
    return {
      style,
      lockedStyle: isLocked ? ownStyle : null,
      tracks: shallow(tracks, previousTracks) ? previousTracks : tracks,
    };
  }

  function applyStyle(style: Style): void {
    song.getState().editSong(setStyle(style));
    const editedSong = song.getState().song;
    const omittedCount = editedSong ? countOmittedParts(editedSong, style) : 0;
    if (omittedCount === 0) return;
    const partNames = style.parts.slice(-omittedCount).map(({ part }) => part);
    notices.getState().showNotice({
      kind: 'info',
      title: `Playing without ${partNames.join(', ')}`,
      message: 'A song holds 32 tracks. Delete a recorded track to make room.',
    });
  }

  const store = createStore<BandState>((_, get) => ({
    ...resolveBand(song.getState().song, []),

    selectStyle(styleId) {
      const style = styles.getState().findStyle(styleId);
      if (!style) return false;
      if (!isStyleLocked(style, access.getState())) {
        applyStyle(style);
        return true;
      }
      return access
        .getState()
        .requireFeature(style.isUser ? 'myStyles' : 'proStyle', () => applyStyle(style));
    },

    addRecordedTrack(isDrumKit, options) {
      const { song: openSong, editSong } = song.getState();
      if (!openSong) return null;
      const trackId = createId();
      const name = createTrackName(openSong, isDrumKit ? 'Beat' : 'Melody');
      const edit = addTrack(
        trackId,
        name,
        { program: 0, isDrumKit },
        get().style?.parts.length ?? 0,
      );
      return editSong(edit, options) ? trackId : null;
    },
  }));

  function updateBand(): void {
    const { style, lockedStyle, tracks } = store.getState();
    const band = resolveBand(song.getState().song, tracks);
    if (!shallow(band, { style, lockedStyle, tracks })) store.setState(band);
  }

  song.subscribe(updateBand);
  styles.subscribe(updateBand);
  access.subscribe(updateBand);
  return store;
}
