import type { SectionType } from '../song/song';
import { PART_NAMES, type Genre } from '../song/style';
import type { Track } from '../song/tracks';

type PartName = (typeof PART_NAMES)[number];

/** The opacity of the section colour behind a selected or current bar. */
export const HIGHLIGHT_OPACITY = 0.16;

/**
 * Each hue on a dark and on a light ground. `dark` and `lightText` are readable as text.
 * `lightFill` is for shapes, which need only 3:1 and look muddy in the text shade.
 */
const HUES = {
  orange: { dark: '#fb923c', lightText: '#a8420a', lightFill: '#e2590c' },
  amber: { dark: '#fbbf24', lightText: '#8a5300', lightFill: '#c47600' },
  lime: { dark: '#a3e635', lightText: '#456f0d', lightFill: '#58940c' },
  green: { dark: '#34d399', lightText: '#046c4e', lightFill: '#059669' },
  teal: { dark: '#2dd4bf', lightText: '#0d6b64', lightFill: '#0d9488' },
  sky: { dark: '#38bdf8', lightText: '#03649a', lightFill: '#0284c7' },
  indigo: { dark: '#8fa2ff', lightText: '#3f46c9', lightFill: '#6366f1' },
  violet: { dark: '#a78bfa', lightText: '#6d28d9', lightFill: '#8b5cf6' },
  fuchsia: { dark: '#e879f9', lightText: '#9c1aa8', lightFill: '#c026d3' },
  pink: { dark: '#f472b6', lightText: '#b8175a', lightFill: '#db2777' },
  coral: { dark: '#fb8a80', lightText: '#b3302a', lightFill: '#e5484d' },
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
  function resolveHues<Key extends string>(
    hues: Record<Key, Hue>,
    lightShade: 'lightText' | 'lightFill',
  ): Record<Key, string> {
    const entries = Object.entries<Hue>(hues);
    return Object.fromEntries(
      entries.map(([key, hue]) => [key, HUES[hue][isDark ? 'dark' : lightShade]]),
    ) as Record<Key, string>;
  }
  return {
    sectionColors: resolveHues(SECTION_HUES, 'lightText'),
    partColors: resolveHues(PART_HUES, 'lightFill'),
    genreColors: resolveHues(GENRE_HUES, 'lightFill'),
  };
}

/** Returns the colour of a track. A numbered part, such as `Guitar 2`, has the colour of its name. */
export function getTrackColor(accents: AccentColors, track: Pick<Track, 'kind' | 'part'>): string {
  const partName =
    track.kind === 'style' ? PART_NAMES.find((name) => track.part.startsWith(name)) : undefined;
  return accents.partColors[partName ?? 'recorded'];
}
