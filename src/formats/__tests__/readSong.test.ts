import fc from 'fast-check';
import { listImportErrors, readFixture, readTestSong } from '../../../test/readTestSong';
import { formatProblem } from '../importProblems';
import { MAX_FILE_BYTES, readSongFile, readSongText } from '../readSong';

const JSON_SAMPLE = readFixture('late-train-home.json');
const TEXT_SAMPLE = readFixture('slow-blues.txt');

const listFileErrors = (bytes) => readSongFile(bytes, null).errors.map(formatProblem);

describe.each([
  ['late-train-home.json', JSON_SAMPLE],
  ['slow-blues.txt', TEXT_SAMPLE],
])('%s', (_, sample) => {
  const { song } = readTestSong(sample);

  it.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF', (text) => text.replace(/\n/g, '\r\n')],
    ['CR', (text) => text.replace(/\n/g, '\r')],
    [
      'blank lines and extra spaces',
      (text) => `\n\n${text.replace(/\n/g, ' \t\n\n  ').replace(/([:|,]) /g, '$1   ')}`,
    ],
    [
      'upper-case keywords',
      (text) =>
        text.replace(
          /key|tempo|time(sig)?|style(id)?|verse|ending|bars|major|recorded|piano-ballad|shuffle/gi,
          (word) => word.toUpperCase(),
        ),
    ],
    ['♭ and ♯', (text) => text.replace(/#/g, '♯').replace(/b9/g, '♭9')],
    ['a Markdown fence', (text) => `\`\`\`json\n${text}\`\`\`\n`],
    ['a comment', (text) => `// From Sam\n${text}`],
  ])('gives the same song with %s', (_, vary) => {
    const { content, warnings } = readSongFile(new TextEncoder().encode(vary(sample)), null);
    expect([content?.song, warnings]).toEqual([song, []]);
  });

  it.each(['Été à Köln', '夜の列車 🎷'])('keeps the title %s', (title) => {
    const bytes = new TextEncoder().encode(sample.replace(song.title, title));
    expect(readSongFile(bytes, null).content?.song).toEqual({ ...song, title });
  });

  it.each([
    ['Latin-1', Buffer.from(sample.replace(song.title, 'Été'), 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${sample}`, 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from(sample, 'utf16le')],
  ])('is refused in %s, naming the encoding', (_, bytes) => {
    expect(listFileErrors(bytes)).toEqual([expect.stringContaining('not UTF-8')]);
  });

  it('gives a song or an error, never an exception, when characters are inserted or removed', () => {
    const insertion = fc.constantFrom(
      '',
      '|',
      ':',
      '[',
      ']',
      '{',
      '}',
      '"',
      ',',
      '\n',
      ' x99',
      '1.',
      '%%',
      '(',
      ')',
      'null',
      '-',
    );
    const edit = fc.tuple(fc.nat(sample.length), fc.nat(6), insertion);
    const property = fc.property(fc.array(edit, { maxLength: 4 }), (edits) => {
      const text = edits.reduce(
        (result, [index, count, inserted]) =>
          result.slice(0, index) + inserted + result.slice(index + count),
        sample,
      );
      const { content, errors } = readSongText(text, null);
      expect(content === null).toBe(errors.length > 0);
    });
    fc.assert(property, { seed: 9, numRuns: 1000 });
  });
});

describe('reading a file', () => {
  it('accepts trailing commas, numbers in quotes, padded names and nulls in JSON', () => {
    const text = JSON_SAMPLE.replace(/(\d+)([,\]])/g, '" $1 "$2')
      .replace(/"(\w+)":/g, '" $1 ":')
      .replace(/"\]/g, '",]')
      .replace('{ " type "', '{ "label": null, /* none */ "type"');
    expect(readTestSong(text)).toEqual(readTestSong(JSON_SAMPLE));
  });

  it('refuses JSON cut off at any point', () => {
    for (let length = 0; length < JSON_SAMPLE.trimEnd().length; length++) {
      expect(listImportErrors(JSON_SAMPLE.slice(0, length))).not.toEqual([]);
    }
  });

  it('refuses random bytes and random JSON', () => {
    const bytes = fc.oneof(
      fc.uint8Array({ minLength: 16 }),
      fc
        .dictionary(
          fc.constantFrom('sections', 'tracks', 'style', 'key', '__proto__'),
          fc.jsonValue(),
        )
        .map((value) => Buffer.from(JSON.stringify(value))),
    );
    fc.assert(
      fc.property(bytes, (file) => listFileErrors(file).length > 0),
      { seed: 9, numRuns: 500 },
    );
  });

  it.each([
    ['a file over 2 MB', ' '.repeat(MAX_FILE_BYTES + 1), 'larger than 2 MB'],
    ['lists nested 10,000 deep', '['.repeat(10_000), 'nested more than 32 deep'],
    ['objects nested 10,000 deep', '{"a":'.repeat(10_000), 'nested more than 32 deep'],
    [
      'a text line of a million characters',
      'C '.repeat(500_000),
      'the line has 1,000,000 characters',
    ],
    [
      'a chord of a million characters',
      `{"sections":[{"bars":["C${'7'.repeat(1e6)}"]}]}`,
      'must have at most 1000 characters',
    ],
    ['thousands of lines of near-chords', 'C7x C7x\n'.repeat(6000), 'more chords and signs'],
    ['thousands of directives', `${'{c:[}'.repeat(100)}\n`.repeat(60), 'more chords and signs'],
    ['a line that grows when normalized', '\uFDFA'.repeat(9000), 'more chords and signs'],
    ['a chord of 33 characters', `| C${'7'.repeat(32)} |`, 'is not a chord'],
  ])('refuses %s with one short message', (_, text, message) => {
    const errors = listFileErrors(Buffer.from(text));
    expect(errors).toEqual([expect.stringContaining(message)]);
    expect(errors[0].length).toBeLessThan(200);
  });
});
