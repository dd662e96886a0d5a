export const MAX_PROBLEM_COUNT = 100;

const MAX_QUOTED_LENGTH = 40;

export interface ImportProblem {
  /** One-based. `null` when the problem concerns the whole file. */
  line: number | null;
  /** In the user's words. With a `line`, it continues `Line 6: `. */
  message: string;
}

/** Thrown by a `ProblemLog` to stop a reader that cannot usefully go on. */
export class ImportAbortedError extends Error {}

export interface ProblemLog {
  readonly errors: ImportProblem[];
  readonly warnings: ImportProblem[];
  /** Throws `ImportAbortedError` at the `MAX_PROBLEM_COUNT`th error. */
  addError(line: number | null, message: string): void;
  addWarning(line: number | null, message: string): void;
  /** Adds the error and throws `ImportAbortedError`. */
  abortImport(line: number | null, message: string): never;
}

export function createProblemLog(): ProblemLog {
  const errors: ImportProblem[] = [];
  const warnings: ImportProblem[] = [];
  return {
    errors,
    warnings,
    addError(line, message) {
      errors.push({ line, message });
      if (errors.length >= MAX_PROBLEM_COUNT) throw new ImportAbortedError();
    },
    addWarning(line, message) {
      if (warnings.length < MAX_PROBLEM_COUNT) {
        warnings.push({ line, message });
      } else if (warnings.length === MAX_PROBLEM_COUNT) {
        warnings.push({ line: null, message: `Only ${MAX_PROBLEM_COUNT} warnings are listed.` });
      }
    },
    abortImport(line, message) {
      errors.push({ line, message });
      throw new ImportAbortedError();
    },
  };
}

export function formatProblem({ line, message }: ImportProblem): string {
  return line === null ? message : `Line ${line}: ${message}`;
}

/** Cuts `text` to at most `maxLength` UTF-16 units, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** The user's own text in quotes, shortened to fit a message. */
export function quoteText(text: string): string {
  const excerpt = truncateText(text, MAX_QUOTED_LENGTH);
  return `"${excerpt.replace(/\s+/g, ' ')}${excerpt === text ? '' : '…'}"`;
}
