import { listSongNotes } from '../../../src/song/recordedNotes';
import type { AppPage } from './AppPage';

/** The first recorded track's notes, as `[tick, pitch, duration]`. */
export async function listNotes(app: AppPage): Promise<number[][]> {
  const song = await app.getOpenSong();
  return listSongNotes(song, song.trackOrder[0]!).map(({ tick, pitch, duration }) => [
    tick,
    pitch,
    duration,
  ]);
}

/** The rectangle of the note with this label, such as `C4, bar 1 beat 1`. */
export async function getNoteBox(app: AppPage, label: string) {
  const box = (await app.getControl(label).boundingBox())!;
  return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

/** A point on a white key, below the black ones. */
export async function getKeyPoint(app: AppPage, name: string) {
  const { x, y, width, height } = (await app.getControl(`Key ${name}`).boundingBox())!;
  return { x: x + width / 2, y: y + height * 0.8 };
}
