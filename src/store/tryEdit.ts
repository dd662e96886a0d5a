import { applyEdit, type EditResult } from '../song/applyEdit';
import { EditRefusedError, type SongEdit } from '../song/edits/songEdit';
import type { Song } from '../song/song';
import type { NoticeStore } from './noticeStore';

/** Runs an edit. If it is refused, shows the reason and returns `null`. */
export function catchRefusal<Result>(runEdit: () => Result, notices: NoticeStore): Result | null {
  try {
    return runEdit();
  } catch (error) {
    if (!(error instanceof EditRefusedError)) throw error;
    notices
      .getState()
      .showNotice({ kind: 'error', title: 'Nothing was changed', message: error.message });
    return null;
  }
}

export function tryEdit(song: Song, edit: SongEdit, notices: NoticeStore): EditResult | null {
  return catchRefusal(() => applyEdit(song, edit), notices);
}
