import { DEMO_FILES } from '../../assets/demos';
import type { Song } from '../song/song';
import { formatProblem } from './importProblems';
import { readSongText } from './readSong';

let demoSongs: Song[] | undefined;

function readDemoSong(name: string, file: unknown): Song {
  const { content, errors } = readSongText(JSON.stringify(file), null);
  if (!content) throw new Error(`demo "${name}": ${errors.map(formatProblem).join(' ')}`);
  return { ...content.song, id: `demo-${name}`, isDemo: true };
}

/** Reads the bundled demos on first use, and returns the same array afterwards. */
export function listDemoSongs(): Song[] {
  demoSongs ??= Object.entries(DEMO_FILES).map(([name, file]) => readDemoSong(name, file));
  return demoSongs;
}
