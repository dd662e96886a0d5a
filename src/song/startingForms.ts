import { C_MAJOR, type Mode } from '../music/key';
import { parseBarText } from './barText';
import type { SectionOutline } from './createSong';
import type { SectionType } from './song';

/** A section written in C major and in C minor, with bar lines between bars. */
interface FormSection extends Record<Mode, string> {
  type: SectionType;
  label?: string;
  repeatCount?: number;
}

export interface StartingForm {
  id: string;
  name: string;
  description: string;
  /** A free style in 4/4. */
  styleId: string;
  sections: FormSection[];
}

const EIGHT_EMPTY_BARS = '% | % | % | % | % | % | % | %';

const A_SECTION: FormSection = {
  type: 'verse',
  label: 'A',
  major: 'Cmaj7 | Am7 | Dm7 | G7 | Em7 | A7 | Dm7 G7 | C6',
  minor: 'Cm6 | Cm7/Bb | Abmaj7 | G7 | Cm7 | Fm7 | Dm7b5 G7 | Cm6',
};

export const BLANK_FORM: StartingForm = {
  id: 'blank',
  name: 'Blank',
  description: 'Eight empty bars',
  styleId: 'campfire-pop',
  sections: [{ type: 'verse', major: EIGHT_EMPTY_BARS, minor: EIGHT_EMPTY_BARS }],
};

export const STARTING_FORMS: readonly StartingForm[] = [
  BLANK_FORM,
  {
    id: 'blues',
    name: '12-bar blues',
    description: 'With a quick change and a turnaround',
    styleId: 'blues-shuffle',
    sections: [
      {
        type: 'verse',
        major: 'C7 | F7 | C7 | % | F7 | % | C7 | % | G7 | F7 | C7 | G7',
        minor: 'Cm7 | Fm7 | Cm7 | % | Fm7 | % | Cm7 | % | Ab7 | G7 | Cm7 | G7',
      },
    ],
  },
  {
    id: 'verse-chorus',
    name: 'Verse and chorus',
    description: 'Intro, verse, chorus and ending',
    styleId: 'campfire-pop',
    sections: [
      { type: 'intro', major: 'C | F | C | G', minor: 'Cm | Ab | Cm | Bb' },
      {
        type: 'verse',
        major: 'C | Am | F | G | C | Am | Dm | G',
        minor: 'Cm | Ab | Eb | Bb | Cm | Ab | Fm | G',
      },
      {
        type: 'chorus',
        major: 'F | G | C | Am | F | G | C | %',
        minor: 'Ab | Bb | Cm | Eb | Ab | Bb | Cm | %',
      },
      { type: 'ending', major: 'F G | C', minor: 'Ab Bb | Cm' },
    ],
  },
  {
    id: 'two-five-one',
    name: 'ii–V–I',
    description: 'Four bars to loop and drill',
    styleId: 'medium-swing',
    sections: [
      {
        type: 'verse',
        repeatCount: 4,
        major: 'Dm7 | G7 | Cmaj7 | %',
        minor: 'Dm7b5 | G7b9 | Cm6 | %',
      },
    ],
  },
  {
    id: 'aaba',
    name: 'AABA',
    description: '32 bars with a bridge',
    styleId: 'medium-swing',
    sections: [
      { ...A_SECTION, repeatCount: 2 },
      {
        type: 'chorus',
        label: 'B',
        major: 'Gm7 | C7 | Fmaj7 | % | Am7 | D7 | Dm7 | G7',
        minor: 'Fm7 | Bb7 | Ebmaj7 | Abmaj7 | Am7b5 | D7 | Dm7b5 | G7',
      },
      A_SECTION,
    ],
  },
];

/** The form's sections. Chords are relative to the tonic, so they fit any key in `mode`. */
export function outlineForm(form: StartingForm, mode: Mode): SectionOutline[] {
  return form.sections.map((section) => ({
    type: section.type,
    label: section.label,
    repeatCount: section.repeatCount,
    bars: section[mode].split('|').map((barText) => {
      const result = parseBarText(barText, C_MAJOR, '4/4');
      if ('error' in result)
        throw new Error(`form "${form.id}", bar "${barText}": ${result.error}`);
      return result.chords;
    }),
  }));
}
