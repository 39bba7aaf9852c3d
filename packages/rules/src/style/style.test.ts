import fc from 'fast-check';
import { expect, test } from 'vitest';
import { captionRuns, findBlockedWord, hashtagsOf, spreadAuthors } from './index.ts';

const SEEDED = { seed: 5, numRuns: 200 };

test('hashtags are found in any script, once, in lower case', () => {
  expect(hashtagsOf('#OOTD 오늘은 #데일리룩#ootd, #코트_로우! # #')).toEqual([
    'ootd',
    '데일리룩',
    '코트_로우',
  ]);
});

test('a caption’s runs add up to the caption', () => {
  const captions = fc.string({ unit: fc.constantFrom('#', ' ', '가', 'a', '<', '😀', '\n') });
  fc.assert(
    fc.property(
      captions,
      (caption) =>
        captionRuns(caption)
          .map(({ text }) => text)
          .join('') === caption,
    ),
    SEEDED,
  );
});

test('spreading loses no post, and an author repeats only when nobody else is left', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'abcdefgh'), { maxLength: 40 }), (authors) => {
      const spread = spreadAuthors(authors.map((authorId, rank) => ({ authorId, rank })));
      expect(spread.map(({ rank }) => rank).sort((one, other) => one - other)).toEqual([...authors.keys()]);
      const repeatAt = spread.findIndex(({ authorId }, index) => authorId === spread[index - 1]?.authorId);
      if (repeatAt > 0) expect(new Set(spread.slice(repeatAt).map(({ authorId }) => authorId)).size).toBe(1);
    }),
    SEEDED,
  );
});

test('the word filter sees through disguises and spares innocent neighbours', () => {
  const found = (text: string) => findBlockedWord(text, ['시발', 'ass']);
  expect(['시발아', '시.발', '시 발', '시\u200b발', 'ＡＳＳ', 'a s s', 'ass같은'].map(found)).not.toContain(
    undefined,
  );
  expect(['다시 발매해 주세요', 'classic', 'a passing look'].filter(found)).toEqual([]);
});
