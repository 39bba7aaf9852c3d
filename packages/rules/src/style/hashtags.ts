export const MAX_HASHTAG_LENGTH = 40;
const MAX_HASHTAGS = 30;

const HASHTAG = /(#[\p{L}\p{N}_]+)/u;

/** A hashtag as it is stored and linked: without its sign, in lower case. */
export const hashtagKey = (typed: string): string => typed.normalize('NFC').replace(/^#/, '').toLowerCase();

/** A caption in order, as plain runs and hashtags. */
export function captionRuns(caption: string): { text: string; hashtag?: string }[] {
  return caption
    .split(HASHTAG)
    .map((text, index) => {
      const hashtag = hashtagKey(text);
      return index % 2 === 1 && hashtag.length <= MAX_HASHTAG_LENGTH ? { text, hashtag } : { text };
    })
    .filter(({ text }) => text !== '');
}

export const hashtagsOf = (caption: string): string[] =>
  [...new Set(captionRuns(caption).flatMap(({ hashtag }) => hashtag ?? []))].slice(0, MAX_HASHTAGS);
