import { matchesSearch } from '../../components/matchesSearch';
import type { TimeSignature } from '../../music/timeSignature';
import type { Genre, StyleSummary } from '../../song/style';

export const MY_STYLES_TAB = 'My Styles';

export type PickerTab = Genre | typeof MY_STYLES_TAB;

export function getStyleTab(style: StyleSummary): PickerTab {
  return style.isUser ? MY_STYLES_TAB : style.genre;
}

interface PickerFilter {
  tab: PickerTab;
  /** Unless it is `null`, every tab is searched. */
  query: string | null;
  timeSig: TimeSignature;
}

/** Returns the matching styles: first those written for `timeSig`, then the others. */
export function listPickerStyles(
  styles: readonly StyleSummary[],
  { tab, query, timeSig }: PickerFilter,
): StyleSummary[] {
  const matches = styles.filter((style) =>
    query === null
      ? getStyleTab(style) === tab
      : matchesSearch(
          `${style.name} ${style.genre} ${style.timeSig} ${style.isPro || style.isUser ? '' : 'free'}`,
          query,
        ),
  );
  return [
    ...matches.filter((style) => style.timeSig === timeSig),
    ...matches.filter((style) => style.timeSig !== timeSig),
  ];
}
