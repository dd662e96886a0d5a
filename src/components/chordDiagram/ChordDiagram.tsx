import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getGuitarShape } from '../../arranger/guitarShapes';
import type { Chord } from '../../music/chord';
import { CONCERT_DISPLAY, formatSpelling } from '../../music/chordDisplay';
import { formatPitch } from '../../music/noteName';
import { MIDDLE_C } from '../../music/units';
import { ChordSymbol } from '../chart/ChordSymbol';
import { createChordSpeller, type ChordSpeller } from '../chart/useChordSpeller';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';
import { GuitarDiagram } from './GuitarDiagram';
import { PianoDiagram } from './PianoDiagram';
import { listPianoKeys } from './pianoKeys';

const PADDING = 10;
const PIANO_TITLE_HEIGHT = 32;
const GUITAR_WIDTH_FRACTION = 0.62;

interface ChordDiagramProps {
  title: string;
  instrument: 'guitar' | 'piano';
  /** `null` is N.C., and `undefined` leaves the card empty. */
  chord: Chord | null | undefined;
  speller: ChordSpeller;
  width: number;
  height: number;
}

/** A card with a chord's name and how to play it. Only a capo moves a diagram off concert pitch. */
export function ChordDiagram({
  title,
  instrument,
  chord,
  speller,
  width,
  height,
}: ChordDiagramProps): ReactElement {
  const isGuitar = instrument === 'guitar';
  const hasCapo = isGuitar && speller.display.notation === 'capo';
  const { writtenKey, spell } = hasCapo
    ? speller
    : createChordSpeller(speller.concertKey, CONCERT_DISPLAY);
  const shape = chord && isGuitar ? getGuitarShape(chord, writtenKey) : null;
  const pianoKeys = chord && !isGuitar ? listPianoKeys(chord, writtenKey) : null;
  const innerWidth = width - 2 * PADDING;
  const innerHeight = height - 2 * PADDING;
  const guitarHeight = Math.min(innerHeight, innerWidth * GUITAR_WIDTH_FRACTION);
  const fingering = shape
    ? `, frets ${shape.frets.map((fret) => fret ?? 'x').join(' ')}`
    : pianoKeys &&
      `, keys ${pianoKeys.map((pianoKey) => formatPitch(MIDDLE_C + pianoKey)).join(' ')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${chord === undefined ? 'end' : formatSpelling(spell(chord))}${fingering ?? ''}`}
      className={joinClasses(
        'justify-between rounded-card border border-outline bg-surface',
        isGuitar && 'flex-row items-center',
      )}
      style={{ width, height, padding: PADDING - 1 }}
    >
      <View
        className={
          isGuitar
            ? 'justify-between self-stretch'
            : 'flex-row-reverse items-center justify-between'
        }
      >
        <Text variant="eyebrow" allowFontScaling={false}>
          {title}
        </Text>
        {chord !== undefined && (
          <ChordSymbol
            spelling={spell(chord)}
            size={isGuitar ? height * 0.22 : 24}
            maxWidth={isGuitar ? innerWidth - guitarHeight * 1.1 : innerWidth - 48}
          />
        )}
      </View>
      {shape && <GuitarDiagram shape={shape} height={guitarHeight} />}
      {pianoKeys && (
        <PianoDiagram
          pressedKeys={pianoKeys}
          width={innerWidth}
          height={innerHeight - PIANO_TITLE_HEIGHT}
        />
      )}
    </View>
  );
}
