import { formatCount } from '../../song/formatCount';
import { parseTempo, TEMPO_REQUIREMENT } from '../../song/tempo';
import { quoteText, type ProblemLog } from '../importProblems';
import { normalizeKeyword } from '../songValues';
import type { JsonNode } from './parseJsonTree';

/*
 * Each reader returns `undefined` for a missing field, and also for an invalid one after logging
 * its error, so that the caller goes on with a default and every error is found in one pass.
 */

export interface JsonField extends Pick<JsonNode, 'line' | 'value'> {
  /** As messages name it: `tempo`, or `repeatCount of section 2`. */
  name: string;
  problems: ProblemLog;
}

export type JsonFields<Name extends string> = Partial<Record<Name, JsonField>>;

export function createField(parent: JsonField, node: JsonNode, name: string): JsonField {
  return { name, line: node.line, value: node.value, problems: parent.problems };
}

function describeValue(value: JsonNode['value']): string {
  if (typeof value === 'string') return quoteText(value);
  if (Array.isArray(value)) return value.length === 0 ? 'an empty list' : 'a list';
  return value !== null && typeof value === 'object' ? 'an object' : String(value);
}

/** Logs `<name> is <value>, but <reason>.` */
export function rejectField(field: JsonField, reason: string): undefined {
  field.problems.addError(
    field.line,
    `${field.name} is ${describeValue(field.value)}, but ${reason}.`,
  );
}

export function requireFields<Name extends string>(
  parent: JsonField,
  fields: JsonFields<Name>,
  names: readonly Name[],
): void {
  for (const name of names) {
    if (!fields[name]) parent.problems.addError(parent.line, `${parent.name} has no "${name}".`);
  }
}

/** The fields of an object by canonical name. A `null` counts as missing. */
export function readObject<Name extends string>(
  field: JsonField,
  names: readonly Name[],
  nameSuffix = ` of ${field.name}`,
): JsonFields<Name> | undefined {
  const { value, problems } = field;
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    return rejectField(field, 'it must be an object in { }');
  }
  const fields: JsonFields<Name> = {};
  for (const member of value.members) {
    const writtenName = member.name ?? '';
    const keyword = normalizeKeyword(writtenName);
    const name = names.find((candidate) => candidate.toLowerCase() === keyword);
    const earlierField = name && fields[name];
    if (!name) {
      problems.addWarning(
        member.line,
        `${quoteText(writtenName)} is not a field that Barline knows, so it is ignored.`,
      );
    } else if (earlierField) {
      problems.addError(
        member.line,
        `${earlierField.name} is already given on line ${earlierField.line}. Remove one of the two.`,
      );
    } else if (member.value !== null) {
      fields[name] = createField(field, member, `${name}${nameSuffix}`);
    }
  }
  return fields;
}

export function readList(field: JsonField | undefined): JsonNode[] | undefined {
  if (!field) return undefined;
  return Array.isArray(field.value) ? field.value : rejectField(field, 'it must be a list in [ ]');
}

/** A number, or a number in quotes. Anything else is `NaN`. */
export function toNumber(value: JsonNode['value']): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && /^[+-]?\d+(\.\d+)?$/.test(value.trim()) ? Number(value) : NaN;
}

export function readNumber(
  field: JsonField | undefined,
  minimum: number,
  maximum: number,
): number | undefined {
  if (!field) return undefined;
  const number = toNumber(field.value);
  if (number >= minimum && number <= maximum) return number || 0;
  const range = `from ${minimum} to ${Number.isInteger(maximum) ? formatCount(maximum) : maximum}`;
  return rejectField(field, `it must be ${Number.isNaN(number) ? 'a number ' : ''}${range}`);
}

export function readInteger(
  field: JsonField | undefined,
  minimum: number,
  maximum: number,
): number | undefined {
  const number = readNumber(field, minimum, maximum);
  if (!field || number === undefined || Number.isInteger(number)) return number;
  return rejectField(field, 'it must be a whole number');
}

export function readTempo(field: JsonField | undefined): number | undefined {
  if (!field) return undefined;
  const number = toNumber(field.value);
  const requirement = `${Number.isNaN(number) ? 'a number ' : ''}${TEMPO_REQUIREMENT}`;
  return parseTempo(number) ?? rejectField(field, `it must be ${requirement}`);
}

/** Trimmed text. A number, such as the title 1999, counts as its digits. */
export function readText(
  field: JsonField | undefined,
  minLength: number,
  maxLength: number,
): string | undefined {
  if (!field) return undefined;
  if (typeof field.value !== 'string' && typeof field.value !== 'number') {
    return rejectField(field, 'it must be text in quotes');
  }
  const text = String(field.value).trim();
  if (text.length >= minLength && text.length <= maxLength) return text;
  const range = minLength > 0 ? `${minLength} to ${maxLength}` : `at most ${maxLength}`;
  return rejectField(field, `it must have ${range} characters, not ${formatCount(text.length)}`);
}

/** Reads a short scalar through `parseText`. `requirement` completes `it must be …`. */
export function readParsed<Value>(
  field: JsonField | undefined,
  parseText: (text: string) => Value | null | undefined,
  requirement: string,
): Value | undefined {
  if (!field) return undefined;
  const value = typeof field.value === 'object' ? null : parseText(String(field.value).trim());
  return value ?? rejectField(field, `it must be ${requirement}`);
}

export function readKeyword<Keyword extends string>(
  field: JsonField | undefined,
  keywords: readonly Keyword[],
): Keyword | undefined {
  const findKeyword = (text: string): Keyword | undefined =>
    keywords.find((keyword) => normalizeKeyword(keyword) === normalizeKeyword(text));
  return readParsed(field, findKeyword, keywords.map(quoteText).join(' or '));
}

export function readBoolean(field: JsonField | undefined): boolean | undefined {
  const parseBoolean = (text: string): boolean | null =>
    /^(true|false)$/i.test(text) ? /^true$/i.test(text) : null;
  return readParsed(field, parseBoolean, 'true or false');
}
