import { readFileSync } from 'node:fs';
import { readTestSong } from '../../../test/readTestSong';

const page = readFileSync('docs/song-format.md', 'utf8');
const examples = Array.from(page.matchAll(/```(?:json|text)\n([^`]*)```/g), ([, example]) =>
  readTestSong(example),
);

describe('the examples in docs/song-format.md', () => {
  it('give the charts that the page describes', () => {
    expect(examples.map(({ chart }) => chart)).toEqual([
      'C | Am | F | G',
      'Fmaj7 | Gm7 C7 || Fmaj7 | % | G13 | Gm7 . . C7b9 || Gbmaj7 | F6/9',
      'C | F',
      'G | Em | C D | G | G | Em | C D | G7 || C | D | G | Em',
      'G | D/F# | Em7',
      'C | G || C | G',
    ]);
  });

  it('give no warning, apart from the text without bar lines', () => {
    expect(examples.slice(0, 4).flatMap(({ warnings }) => warnings)).toEqual([]);
  });

  it('restore the user style with its note marks', () => {
    expect(examples[2].userStyle.parts[0].patterns.verse.notes[1]).toMatchObject({
      role: 'approach',
      isOptional: true,
    });
  });
});
