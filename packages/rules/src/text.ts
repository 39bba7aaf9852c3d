import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Length as a person counts it: one for a syllable or an emoji, however it is encoded. */
export const visibleLength = (text: string): number => countGraphemes(text.normalize('NFC'));

export const cleanText = (text: string): string => text.normalize('NFC').trim();
