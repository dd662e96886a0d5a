import { STYLE_FILES } from '../../../assets/styles';
import type { TimeSignature } from '../../music/timeSignature';
import type { Genre, Style, StyleSummary } from '../../song/style';
import { compileStyle } from './compileStyle';
import { styleHeaderSchema } from './styleFile';

/** For the time signatures that no free style is written for. */
const DEFAULT_STYLE_IDS: Partial<Record<TimeSignature, string>> = {
  '12/8': 'blues-shuffle',
  '5/4': 'medium-swing',
};

let summaries: StyleSummary[] | undefined;
const compiledStyles = new Map<string, Style>();

/** In catalogue order. Compiles no pattern. */
export function listBuiltInStyles(): StyleSummary[] {
  summaries ??= STYLE_FILES.map((file) => ({ ...styleHeaderSchema.parse(file), isUser: false }));
  return summaries;
}

/** Compiles the style on first use, and returns the same object afterwards. */
export function findBuiltInStyle(id: string): Style | undefined {
  if (!compiledStyles.has(id)) {
    const file = STYLE_FILES[listBuiltInStyles().findIndex((summary) => summary.id === id)];
    if (file) compiledStyles.set(id, compileStyle(file));
  }
  return compiledStyles.get(id);
}

/** The first free style that matches, or else the first free style. */
function getFreeStyle(isMatch: (summary: StyleSummary) => boolean): Style {
  const freeStyles = listBuiltInStyles().filter((summary) => !summary.isPro);
  const style = findBuiltInStyle((freeStyles.find(isMatch) ?? freeStyles[0])?.id ?? '');
  if (!style) throw new RangeError('STYLE_FILES has no free style');
  return style;
}

/** What plays in place of a locked style of `genre`. */
export function getFallbackStyle(genre: Genre): Style {
  return getFreeStyle((summary) => summary.genre === genre);
}

/** The style of a song that names none. */
export function getDefaultStyle(timeSig: TimeSignature): Style {
  return getFreeStyle(
    (summary) => summary.timeSig === timeSig || summary.id === DEFAULT_STYLE_IDS[timeSig],
  );
}
