import { assembleSong, DEFAULT_TIME_SIGNATURE, type ImportedSong } from '../assembleSong';
import { quoteText, type ProblemLog } from '../importProblems';
import { isEndingMark } from './barLine';
import { splitRepeatCount } from './chordTokens';
import { createChartBuilder, type ChartSection } from './createChartBuilder';
import { findHeaderName, parseHeader, splitHeaders } from './headerLine';
import { listLines, normalizeLine } from './listLines';
import { outlineSections } from './outlineSections';
import { applySheetHeader, readChartLine, removeJumpSigns, type SheetState } from './readChartLine';
import { isMetadataLine, parseHeading, parseSectionWords, type Heading } from './sectionHeading';

const DIRECTIVE_PATTERN = /^\{ ?([a-z_]+)(?:-[a-z]+)?(?: ?: ?| |(?=\}))([^{}]*)\}/i;

/** `e|--3--0--|`, with or without the string's name. */
const TABLATURE_PATTERN = /^(?:[A-Ha-h][b#]?\d? ?(?=[|:-]))?[-\dhpbrsvxX/\\~^*().<>|: ]*$/;

/** Fingerings such as `Am x02210` or `G: 3-2-0-0-0-3`. */
const FINGERING_PATTERN =
  /^(?:[A-H][^ :=|]{0,15}[ :=([-]{1,3}(?:[xX\d]{6}|\d{4}|(?:[xX\d]{1,2}[- ]){5}[xX\d]{1,2})[)\],]{0,2} ?)+$/;

const SECTION_ABBREVIATIONS = new Map([['soc', 'chorus'], ['sov', 'verse'], ['sob', 'bridge'], ['sog', 'grid'], ['sot', 'tab']]); // prettier-ignore

interface TextState extends SheetState {
  /** The first line of plain text before the music. */
  titleLine: { text: string; line: number } | null;
  /** Inside a ChordPro block that holds no chords, such as tablature. */
  isSkipping: boolean;
  /** After `{end_of_chorus}`, further chords begin a new section. */
  isSectionClosed: boolean;
  /** The directive that started a section, until the next line of chords or lyrics. */
  headingDirective: { isComment: boolean; name: string } | null;
  hasTablature: boolean;
}

function startSection(
  state: TextState,
  { name, repeatCount }: Pick<ChartSection, 'name' | 'repeatCount'>,
): void {
  state.chart.startSection({ name, line: state.line, repeatCount });
  state.lastChartLine = null;
  state.isSectionClosed = false;
}

/** `{comment: Chorus}` next to `{start_of_chorus}` is one section, not two. */
function startDirectiveSection(
  state: TextState,
  heading: Pick<Heading, 'name' | 'repeatCount'>,
  isComment: boolean,
): void {
  const name = heading.name.toLowerCase().replace(/[^a-z].*/, '');
  const isDuplicate =
    state.headingDirective?.name === name && state.headingDirective.isComment !== isComment;
  state.headingDirective = isDuplicate ? null : { isComment, name };
  const section = state.chart.sections[state.chart.sections.length - 1];
  if (!isDuplicate || !section) startSection(state, heading);
  else if (isComment)
    Object.assign(section, { name: heading.name, repeatCount: heading.repeatCount });
}

function startBlockSection(state: TextState, blockName: string, value: string): void {
  const defaultName = blockName.replace(/^./, (letter) => letter.toUpperCase());
  const { text: label, repeatCount } = splitRepeatCount(
    value.replace(/^label ?= ?"([^"]*)".*/, '$1'),
  );
  // A section's type follows from the first word of its name.
  const needsType = blockName === 'chorus' && label !== '' && !/^chorus/i.test(label);
  const name = needsType ? `Chorus: ${label}` : label || defaultName;
  startDirectiveSection(state, { name, repeatCount: repeatCount ?? 1 }, false);
}

/** A ChordPro comment often holds a heading, a header, a repeat count or a few bars. */
function readComment(state: TextState, value: string): void {
  const comment = removeJumpSigns(state, normalizeLine(value));
  const heading = parseSectionWords(comment);
  const isChart = splitRepeatCount(comment).repeatCount !== null || /[[|]/.test(comment);
  if (heading) startDirectiveSection(state, heading, true);
  else if (isChart || parseHeader(comment)) readLine(state, comment, '');
}

function readDirective(state: TextState, name: string, value: string): void {
  const [, metaName = '', metaValue = ''] =
    name === 'meta' ? (/^(\S+) (.*)$/.exec(value) ?? []) : [];
  const headerName = findHeaderName(metaName || name);
  const blockName = SECTION_ABBREVIATIONS.get(name) ?? /^start_of_(.+)$/.exec(name)?.[1];
  if (headerName) {
    applySheetHeader(state, { name: headerName, value: metaValue || value });
  } else if (/^(?:end_of_|eo[cvbgt]$)/.test(name)) {
    state.isSectionClosed ||= !state.isSkipping && !/^(?:end_of_grid|eog)$/.test(name);
    state.isSkipping = false;
  } else if (blockName && /^(?:tab|abc|ly|svg|textblock)$/.test(blockName)) {
    state.isSkipping = true;
    state.problems.addWarning(state.line, `the ${blockName} block is not read.`);
  } else if (name === 'chorus' || (blockName && blockName !== 'grid')) {
    startBlockSection(state, blockName ?? name, value);
  } else if (/^(?:c|ci|cb|comment|comment_italic|comment_box|highlight)$/.test(name)) {
    readComment(state, value);
  } else if (name === 'new_song' || name === 'ns') {
    state.problems.abortImport(state.line, 'a second song starts here. Import one song at a time.');
  }
}

/** Returns true for a line that is not read: other headers, tablature and fingerings. */
function skipLine(state: TextState, text: string): boolean {
  if (isMetadataLine(text)) {
    if (state.chart.bars.length > 0)
      state.problems.addWarning(state.line, `${quoteText(text)} is not read.`);
    return true;
  }
  if (!text.includes('--') || !TABLATURE_PATTERN.test(text)) return FINGERING_PATTERN.test(text);
  if (!state.hasTablature && /\d/.test(text)) {
    state.problems.addWarning(state.line, 'tablature is not read.');
    state.hasTablature = true;
  }
  return true;
}

function readLine(state: TextState, writtenText: string, nextText: string): void {
  const text = removeJumpSigns(state, normalizeLine(writtenText));
  if (/^[-=_*~+`.#> ]*$/.test(text)) return;
  const header = parseHeader(text);
  if (header) {
    const value =
      header.name === 'title' ? writtenText.replace(/^[^:=：]*[:=：]/, '') : header.value;
    return applySheetHeader(state, { ...header, value });
  }
  if (skipLine(state, text)) return;
  state.headingDirective = null;
  if (nextText.includes('|') && isEndingMark(text)) {
    readChartLine(state, `${text} |`, false);
    return;
  }

  const heading = parseHeading(text, nextText);
  if (heading) startSection(state, heading);
  const chartText = heading ? heading.remainder : text;
  if (chartText === '') return;
  if (state.isSectionClosed) startSection(state, { name: null, repeatCount: 1 });
  const isPreamble = state.chart.bars.length === 0 && state.chart.sections.length === 1;
  const mayBeTitle = isPreamble && !state.titleLine && !state.draft.title;
  if (!readChartLine(state, chartText, mayBeTitle)) {
    state.titleLine = { text: writtenText.replace(/^\*\*|\*\*$/g, ''), line: state.line };
  }
}

function readSourceLine(state: TextState, sourceText: string, nextText: string): void {
  let text = sourceText;
  for (let match = DIRECTIVE_PATTERN.exec(text); match; match = DIRECTIVE_PATTERN.exec(text)) {
    readDirective(state, match[1]?.toLowerCase() ?? '', match[2]?.trim() ?? '');
    text = text.slice(match[0].length).trim();
  }
  if (text === '' || state.isSkipping) return;
  const comment = /^(?:#+|\/\/)(.*)$/.exec(text)?.[1];
  if (comment !== undefined) {
    const heading = parseSectionWords(normalizeLine(comment));
    if (heading) startSection(state, heading);
  } else if (/^\{[^|]*$/.test(text)) {
    state.problems.addWarning(
      state.line,
      `${quoteText(text)} is not a ChordPro directive, so it is ignored.`,
    );
  } else {
    for (const segmentText of splitHeaders(text)) readLine(state, segmentText, nextText);
  }
}

/** Reads a chart with bar lines, chords above lyrics, or ChordPro. */
export function readChordText(
  text: string,
  fileName: string | null,
  problems: ProblemLog,
): ImportedSong {
  const chart = createChartBuilder(problems);
  const state: TextState = {
    problems, chart, draft: {}, line: 1, lastChartLine: null, hasUnbarredChords: false,
    titleLine: null, isSkipping: false, isSectionClosed: false, headingDirective: null, hasTablature: false,
  }; // prettier-ignore
  listLines(text, problems).forEach((sourceLine, index, lines) => {
    state.line = sourceLine.line;
    readSourceLine(state, sourceLine.text, normalizeLine(lines[index + 1]?.text ?? ''));
  });
  chart.closeChart();

  if (chart.bars.length === 0) {
    problems.abortImport(
      null,
      'No chords were found. Write them between bar lines, like | C | Am | F G |, or above the lyrics.',
    );
  }
  if (state.titleLine && !state.draft.title) {
    applySheetHeader(
      { ...state, line: state.titleLine.line },
      { name: 'title', value: state.titleLine.text },
    );
  }
  if (state.hasUnbarredChords) {
    problems.addWarning(
      null,
      'Chords without bar lines last one bar each. Check the chart against the song.',
    );
  }
  const sections = outlineSections(chart, state.draft.timeSig ?? DEFAULT_TIME_SIGNATURE, problems);
  return { song: assembleSong({ ...state.draft, sections }, fileName, problems), userStyle: null };
}
