const DEFAULT_STEM = 'Song';

/** Names that Windows reserves, with any extension. Exported files often travel there. */
const RESERVED_STEM_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A file name for `title` that is valid on iOS, Android, macOS and Windows. */
export function createFileName(title: string, extension: string): string {
  const stem = Array.from(title, (character) =>
    /^(?:[^ -\uFFFF]|[\u007F\uD800-\uDFFF])$/.test(character) ? ' ' : character,
  )
    .join('')
    .replace(/[/\\|]/g, '-')
    // expo-file-system leaves brackets and carets unescaped in a URI, which Android then rejects.
    .replace(/\[/g, '(')
    .replace(/]/g, ')')
    .replace(/[\s:*?"<>^]+/g, ' ')
    .replace(/^[ .-]+|[ .]+$/g, '')
    .replace(RESERVED_STEM_PATTERN, `$& ${DEFAULT_STEM}`);
  return `${stem || DEFAULT_STEM}.${extension}`;
}
