import mediumSwing from './medium-swing.json';

export const JAZZ_STYLE_FILES: readonly unknown[] = [mediumSwing];
