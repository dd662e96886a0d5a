import { z } from 'zod';
import {
  CHORD_NOTATIONS,
  CONCERT_DISPLAY,
  MAX_CAPO_FRET,
  type ChordDisplay,
} from '../music/chordDisplay';
import type { Services } from '../services/Services';
import { createPreferenceStore, type PreferenceStore } from './createPreferenceStore';
import type { NoticeStore } from './noticeStore';

const DIAGRAM_INSTRUMENTS = ['none', 'guitar', 'piano'] as const;

export type DiagramInstrument = (typeof DIAGRAM_INSTRUMENTS)[number];

export interface ChordDisplayPreference extends ChordDisplay {
  diagramInstrument: DiagramInstrument;
}

export type ChordDisplayStore = PreferenceStore<ChordDisplayPreference>;

const schema = z.object({
  notation: z.enum(CHORD_NOTATIONS),
  capoFret: z.int().min(1).max(MAX_CAPO_FRET),
  diagramInstrument: z.enum(DIAGRAM_INSTRUMENTS),
});

export function createChordDisplayStore(
  services: Pick<Services, 'preferences'>,
  { notices }: { notices: NoticeStore },
): ChordDisplayStore {
  return createPreferenceStore<ChordDisplayPreference>(
    {
      key: 'chordDisplay',
      schema,
      defaultValue: { ...CONCERT_DISPLAY, diagramInstrument: 'none' },
    },
    services,
    notices,
  );
}
