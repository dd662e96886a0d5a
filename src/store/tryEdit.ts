import { applyEdit, type EditResult } from '../song/applyEdit';
import { EditRefusedError, type SongEdit } from '../song/edits/songEdit';
import { MissingRecordError, type Song } from '../song/song';
import type { NoticeStore } from './noticeStore';

/** Runs an edit. If it is refused, shows the reason and returns `null`. */
export function catchRefusal<Result>(runEdit: () => Result, notices: NoticeStore): Result | null {
  try {
    return runEdit();
  } catch (error) {
    // A menu, dialog or drag can outlast its bar, section or track, as when a pedal undoes it.
    const isStale = error instanceof MissingRecordError;
    if (!isStale && !(error instanceof EditRefusedError)) throw error;
    const message = isStale ? 'That is no longer in the song.' : error.message;
    notices.getState().showNotice({ kind: 'error', title: 'Nothing was changed', message });
    return null;
  }
}

export function tryEdit(song: Song, edit: SongEdit, notices: NoticeStore): EditResult | null {
  return catchRefusal(() => applyEdit(song, edit), notices);
}
