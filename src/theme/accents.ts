import type { SectionType } from '../song/song';
import { PART_NAMES, type Genre } from '../song/style';
import type { Track } from '../song/tracks';

type PartName = (typeof PART_NAMES)[number];

/** Each hue on a dark and on a light ground. Both shades are readable as text. */
const HUES = {
  orange: { dark: '#fb923c', light: '#a8420a' },
  amber: { dark: '#fbbf24', light: '#8a5300' },
  lime: { dark: '#a3e635', light: '#456f0d' },
  green: { dark: '#34d399', light: '#046c4e' },
  teal: { dark: '#2dd4bf', light: '#0d6b64' },
  sky: { dark: '#38bdf8', light: '#03649a' },
  indigo: { dark: '#8fa2ff', light: '#3f46c9' },
  violet: { dark: '#a78bfa', light: '#6d28d9' },
  fuchsia: { dark: '#e879f9', light: '#9c1aa8' },
  pink: { dark: '#f472b6', light: '#b8175a' },
  coral: { dark: '#fb8a80', light: '#b3302a' },
};

type Hue = keyof typeof HUES;

const SECTION_HUES: Record<SectionType, Hue> = {
  intro: 'green',
  verse: 'sky',
  chorus: 'pink',
  fill: 'amber',
  ending: 'violet',
};

const PART_HUES: Record<PartName | 'recorded', Hue> = {
  Drums: 'orange',
  Percussion: 'lime',
  Bass: 'violet',
  Guitar: 'green',
  Piano: 'sky',
  Organ: 'teal',
  Strings: 'pink',
  Synth: 'fuchsia',
  Horns: 'coral',
  Lead: 'indigo',
  recorded: 'amber',
};

const GENRE_HUES: Record<Genre, Hue> = {
  Pop: 'coral',
  Rock: 'violet',
  Ballad: 'pink',
  Jazz: 'amber',
  Blues: 'sky',
  'Soul & Funk': 'fuchsia',
  'Country & Folk': 'orange',
  Latin: 'green',
  'Reggae & World': 'lime',
  'Dance & Hip-Hop': 'teal',
};

export interface AccentColors {
  sectionColors: Record<SectionType, string>;
  partColors: Record<PartName | 'recorded', string>;
  genreColors: Record<Genre, string>;
}

/** Returns the fixed colour of every section type, part and genre for a dark or light theme. */
export function createAccentColors(isDark: boolean): AccentColors {
  function resolveHues<Key extends string>(hues: Record<Key, Hue>): Record<Key, string> {
    const entries = Object.entries<Hue>(hues);
    return Object.fromEntries(
      entries.map(([key, hue]) => [key, HUES[hue][isDark ? 'dark' : 'light']]),
    ) as Record<Key, string>;
  }
  return {
    sectionColors: resolveHues(SECTION_HUES),
    partColors: resolveHues(PART_HUES),
    genreColors: resolveHues(GENRE_HUES),
  };
}

/** Returns the colour of a track. A numbered part, such as `Guitar 2`, has the colour of its name. */
export function getTrackColor(accents: AccentColors, track: Pick<Track, 'kind' | 'part'>): string {
  const partName =
    track.kind === 'style' ? PART_NAMES.find((name) => track.part.startsWith(name)) : undefined;
  return accents.partColors[partName ?? 'recorded'];
}
