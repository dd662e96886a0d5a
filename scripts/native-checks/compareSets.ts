/** Returns one error for each value that is in only one of `expected` and `actual`. */
export function compareSets(subject: string, expected: string[], actual: string[]): string[] {
  const missing = expected.filter((value) => !actual.includes(value));
  const unexpected = actual.filter((value) => !expected.includes(value));
  return [
    ...new Set(missing.map((value) => `${subject}: missing ${value}`)),
    ...new Set(unexpected.map((value) => `${subject}: unexpected ${value}`)),
  ];
}
