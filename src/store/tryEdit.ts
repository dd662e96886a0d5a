import { applyEdit, type EditResult } from '../song/applyEdit';
import { EditRefusedError, type SongEdit } from '../song/edits/songEdit';
import type { Song } from '../song/song';
import type { NoticeStore } from './noticeStore';

/** Applies `edit`. If it is refused, shows the reason and returns `null`. */
export function tryEdit(song: Song, edit: SongEdit, notices: NoticeStore): EditResult | null {
  try {
    return applyEdit(song, edit);
  } catch (error) {
    if (!(error instanceof EditRefusedError)) throw error;
    notices
      .getState()
      .showNotice({ kind: 'error', title: 'Nothing was changed', message: error.message });
    return null;
  }
}
