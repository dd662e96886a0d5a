import campfirePop from './campfire-pop.json';

export const POP_STYLE_FILES: readonly unknown[] = [campfirePop];
