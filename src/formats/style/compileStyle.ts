import { z } from 'zod';
import { DRUM_KITS, INSTRUMENT_FAMILIES } from '../../music/instruments';
import { getMeter, type Meter } from '../../music/timeSignature';
import type { SectionType } from '../../song/song';
import type { Pattern, Style, StylePart } from '../../song/style';
import { compilePattern } from './compilePattern';
import {
  styleFileSchema,
  styleHeaderSchema,
  withErrorLocation,
  type PartKind,
  type PartSource,
} from './styleFile';

const PART_MODES: Record<PartKind, Pick<StylePart, 'followMode' | 'voicing'>> = {
  drums: { followMode: 'drum', voicing: 'line' },
  bass: { followMode: 'bass', voicing: 'line' },
  close: { followMode: 'chord', voicing: 'close' },
  guitar: { followMode: 'chord', voicing: 'guitar' },
  line: { followMode: 'chord', voicing: 'line' },
};

function getProgram({ plays, instrument }: PartSource): number {
  const program =
    plays === 'drums'
      ? (DRUM_KITS.find((kit) => kit.name === instrument)?.program ?? -1)
      : INSTRUMENT_FAMILIES.flatMap((family) => family.programNames).indexOf(instrument);
  if (program < 0) throw new SyntaxError(`unknown instrument "${instrument}"`);
  return program;
}

function compilePart(source: PartSource, meter: Meter): StylePart {
  const { part, volume, pan, reverb, delayMs, spreadMs, isRootless, restsOnChanges } = source;
  const compileSection = (type: SectionType): Pattern =>
    withErrorLocation(type, () => compilePattern(source[type] ?? [], source, meter));
  return {
    part,
    ...PART_MODES[source.plays],
    instrument: getProgram(source),
    volume,
    pan,
    reverb,
    chorus: source.chorusSend,
    ...(delayMs !== undefined && { delayMs }),
    ...(spreadMs !== undefined && { spreadMs }),
    ...(isRootless && { isRootless }),
    ...(restsOnChanges && { restsOnChanges }),
    patterns: {
      intro: compileSection('intro'),
      verse: compileSection('verse'),
      chorus: compileSection('chorus'),
      fill: compileSection('fill'),
      ending: compileSection('ending'),
    },
  };
}

/** Compiles a style file. A `SyntaxError` names the style, part, pattern, line and bar. */
export function compileStyle(file: unknown): Style {
  return withErrorLocation(styleHeaderSchema.parse(file).id, () => {
    const result = styleFileSchema.safeParse(file);
    if (!result.success) throw new SyntaxError(z.prettifyError(result.error));
    const { parts, ...header } = result.data;
    const meter = getMeter(header.timeSig);
    return {
      ...header,
      isUser: false,
      baseStyleId: null,
      parts: parts.map((part, index) =>
        withErrorLocation(part.part, () => {
          if (parts.findIndex((other) => other.part === part.part) < index) {
            throw new SyntaxError('duplicate part name');
          }
          return compilePart(part, meter);
        }),
      ),
    };
  });
}
