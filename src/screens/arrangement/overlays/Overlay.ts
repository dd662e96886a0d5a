/** The menu, sheet or dialog that is open over the Arrangement. */
export type Overlay =
  | { kind: 'songMenu' | 'details' | 'chordDisplay' | 'addSection' }
  | { kind: 'barMenu'; barId: string }
  | { kind: 'sectionMenu' | 'sectionForm'; sectionId: string };

export type OpenOverlay = (overlay: Overlay) => void;
