/** The react-hook-form rules of a required name in the field labelled `label`. */
export function createNameRules(
  label: string,
  maxLength: number,
): { validate(name: unknown): string | true } {
  return {
    validate(name) {
      const { length } = String(name).trim();
      if (length === 0) return `Enter a ${label.toLowerCase()}.`;
      return length <= maxLength || `Use at most ${maxLength} characters.`;
    },
  };
}
