import { readFileSync } from 'node:fs';
import path from 'node:path';
import { formatProblem } from '../src/formats/importProblems';
import { readSongText } from '../src/formats/readSong';
import { formatKeyName } from '../src/music/key';
import { getSectionName, getSongKey, listSections } from '../src/song/song';
import { formatChart } from './createTestSong';

export function readFixture(name: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
}

/** Imports `source`, an object as JSON, and throws on any error. `form` is `Intro, Verse x2`. */
export function readTestSong(source: string | object, fileName: string | null = null) {
  const text = typeof source === 'string' ? source : JSON.stringify(source, null, 2);
  const { content, errors, warnings } = readSongText(text, fileName);
  if (!content) throw new Error(errors.map(formatProblem).join('\n'));
  const { song } = content;
  const sectionNames = listSections(song).map(
    (section) =>
      `${getSectionName(section)}${section.repeatCount > 1 ? ` x${section.repeatCount}` : ''}`,
  );
  return {
    ...content,
    chart: formatChart(song),
    form: sectionNames.join(', '),
    keyName: formatKeyName(getSongKey(song)),
    warnings: warnings.map(formatProblem),
  };
}

/** The errors of importing `source`, an object as JSON, as the user reads them. */
export function listImportErrors(source: string | object): string[] {
  const text = typeof source === 'string' ? source : JSON.stringify(source, null, 2);
  return readSongText(text, null).errors.map(formatProblem);
}
