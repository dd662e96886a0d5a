/** Joins class names, leaving out those whose condition was false. */
export function joinClasses(...classNames: (string | false | null | undefined)[]): string {
  return classNames.filter(Boolean).join(' ');
}
