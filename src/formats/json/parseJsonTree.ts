import { printParseErrorCode, visit } from 'jsonc-parser/lib/esm/main.js';
import { formatCount } from '../../song/formatCount';
import { MAX_NOTE_COUNT } from '../../song/limits';
import {
  ImportAbortedError,
  MAX_PROBLEM_COUNT,
  quoteText,
  type ProblemLog,
} from '../importProblems';

const MAX_NESTING_DEPTH = 32;

type JsonScalar = string | number | boolean | null;

export interface JsonNode {
  /** One-based. */
  line: number;
  /** The property name, or `null` for the root and for a list item. */
  name: string | null;
  value: JsonScalar | JsonNode[] | { members: JsonNode[] };
}

const SYNTAX_MESSAGES: Record<ReturnType<typeof printParseErrorCode>, string> = {
  InvalidSymbol: 'is not valid JSON. Put text and field names in straight double quotes (").',
  InvalidNumberFormat: 'is not a valid number.',
  UnexpectedEndOfNumber: 'is not a valid number.',
  PropertyNameExpected: 'stands where a field name in double quotes should be.',
  ValueExpected: 'stands where a value should be.',
  ColonExpected: 'needs a colon before it.',
  CommaExpected: 'needs a comma before it.',
  CloseBraceExpected: 'needs a closing } before it.',
  CloseBracketExpected: 'needs a closing ] before it.',
  EndOfFileExpected: 'comes after the end of the song. A file holds one song.',
  InvalidCommentToken: 'is not a valid comment.',
  UnexpectedEndOfComment: 'starts a comment that never ends.',
  UnexpectedEndOfString: 'has no closing quote.',
  InvalidUnicode: 'has a \\u without four hexadecimal digits.',
  InvalidEscapeCharacter: 'has a single backslash. Write it as \\\\.',
  InvalidCharacter: 'has a tab or another control character inside its quotes.',
  '<unknown ParseErrorCode>': 'is not valid JSON.',
};

/** Tells JSON from chord text, which can also start with a bracket: `{title: …}`, `[Verse]`. */
export function isJsonText(text: string): boolean {
  // JSON with other text around it must give a syntax error, and never be searched for chords.
  if (text.includes('"sections"')) return true;
  const start = text
    .trimStart()
    .slice(0, 10_000)
    .replace(/\/\/[^\r\n]*|\/\*[\s\S]*?(?:\*\/|$)/g, '')
    .trimStart();
  return /^(?:\{(?![ \t]*[a-z_-]+[ \t]*[:} ]|[^"\r\n]*\|)|\[\s*(?:[[\]{"]|$))/i.test(start);
}

function describeSyntaxError(code: keyof typeof SYNTAX_MESSAGES, token: string): string {
  if (token === '') return 'the file ends before the song does. A closing ] or } is missing.';
  if (code === 'InvalidSymbol' && /^\s/.test(token)) {
    return 'there is a non-breaking space. Replace it with an ordinary space.';
  }
  return `${quoteText(token.replace(/^"|"$/g, ''))} ${SYNTAX_MESSAGES[code]}`;
}

/** Parses JSON with comments and trailing commas. Syntax errors abort the import. */
export function parseJsonTree(text: string, problems: ProblemLog): JsonNode {
  const roots: JsonNode[] = [];
  const ancestors: JsonNode[][] = [];
  let siblings = roots;
  let name: string | null = null;
  let syntaxErrorCount = 0;

  const addNode = (value: JsonNode['value'], lineIndex: number): void => {
    if (siblings.length === MAX_NOTE_COUNT) {
      const limit = formatCount(MAX_NOTE_COUNT);
      problems.abortImport(
        lineIndex + 1,
        `a list has more than ${limit} items. A song holds at most ${limit} notes.`,
      );
    }
    siblings.push({ line: lineIndex + 1, name, value });
    name = null;
  };
  const openContainer = (isObject: boolean, lineIndex: number): void => {
    if (ancestors.length === MAX_NESTING_DEPTH) {
      problems.abortImport(
        lineIndex + 1,
        `brackets are nested more than ${MAX_NESTING_DEPTH} deep.`,
      );
    }
    const children: JsonNode[] = [];
    addNode(isObject ? { members: children } : children, lineIndex);
    ancestors.push(siblings);
    siblings = children;
  };
  const closeContainer = (): void => {
    siblings = ancestors.pop() ?? roots;
  };

  visit(
    text,
    {
      onObjectBegin: (_offset, _length, lineIndex) => openContainer(true, lineIndex),
      onArrayBegin: (_offset, _length, lineIndex) => openContainer(false, lineIndex),
      onObjectEnd: closeContainer,
      onArrayEnd: closeContainer,
      onObjectProperty: (property) => void (name = property),
      onLiteralValue: (value: JsonScalar, _offset, _length, lineIndex) => addNode(value, lineIndex),
      onError(code, offset, length, lineIndex) {
        // One mistake raises several errors on its line, and the first names the cause.
        if (problems.errors[problems.errors.length - 1]?.line !== lineIndex + 1) {
          const token = text.slice(offset, offset + length);
          problems.addError(lineIndex + 1, describeSyntaxError(printParseErrorCode(code), token));
        }
        if (++syntaxErrorCount > 10 * MAX_PROBLEM_COUNT) throw new ImportAbortedError();
      },
    },
    { allowTrailingComma: true },
  );
  const [root] = roots;
  if (!root || syntaxErrorCount > 0) throw new ImportAbortedError();
  return root;
}
