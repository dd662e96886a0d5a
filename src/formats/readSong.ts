import type { ImportedSong } from './assembleSong';
import { createProblemLog, ImportAbortedError, type ImportProblem } from './importProblems';
import { isJsonText } from './json/parseJsonTree';
import { readSongJson } from './json/readSongJson';
import { readChordText } from './text/readChordText';

export const MAX_FILE_BYTES = 2 * 1024 * 1024;

export const FILE_TOO_LARGE_MESSAGE =
  'The file is larger than 2 MB, the most that Barline imports.';

const NOT_UTF8_MESSAGE =
  'The file is not UTF-8 text. Save it as plain text with the encoding UTF-8, then import it again.';

export interface ImportResult {
  /** `null` exactly when there are errors. */
  content: ImportedSong | null;
  /** Both lists are in line order. */
  errors: ImportProblem[];
  warnings: ImportProblem[];
}

function refuseFile(message: string): ImportResult {
  return { content: null, errors: [{ line: null, message }], warnings: [] };
}

function sortByLine(problems: readonly ImportProblem[]): ImportProblem[] {
  return [...problems].sort((first, second) => (first.line ?? 0) - (second.line ?? 0));
}

/** Text copied from a chat or a forum often comes in a Markdown fence. Line numbers are kept. */
function removeCodeFence(text: string): string {
  return text.trimStart().startsWith('```') ? text.replace(/```[a-z]*/gi, '') : text;
}

/** Reads song JSON or chord text, whichever `text` is. `fileName` gives the default title. */
export function readSongText(text: string, fileName: string | null): ImportResult {
  if (text.length > MAX_FILE_BYTES) return refuseFile(FILE_TOO_LARGE_MESSAGE);
  // UTF-16 without a byte order mark, like many binary formats, is valid UTF-8 full of NULs.
  if (text.includes('\0')) return refuseFile(NOT_UTF8_MESSAGE);

  const problems = createProblemLog();
  const source = removeCodeFence(text.replace(/^\uFEFF/, ''));
  let content: ImportedSong | null = null;
  try {
    content = (isJsonText(source) ? readSongJson : readChordText)(source, fileName, problems);
  } catch (error) {
    if (!(error instanceof ImportAbortedError)) throw error;
  }
  return {
    content: problems.errors.length > 0 ? null : content,
    errors: sortByLine(problems.errors),
    warnings: sortByLine(problems.warnings),
  };
}

export function readSongFile(bytes: Uint8Array, fileName: string | null): ImportResult {
  if (bytes.length > MAX_FILE_BYTES) return refuseFile(FILE_TOO_LARGE_MESSAGE);
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuseFile(NOT_UTF8_MESSAGE);
  }
  return readSongText(text, fileName);
}
