/**
 * Text as the word filter reads it: lower case, without punctuation, and with spelled-out letters rejoined.
 * Other spaces stay, because joining neighbouring Korean words makes insults of innocent phrases.
 */
export function filterForm(text: string): string {
  const words = text
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s#]+/)
    .map((word) => word.replace(/[^\p{L}\p{N}]/gu, ''))
    .filter(Boolean);
  return words
    .map((word, index) => (word.length === 1 && words[index - 1]?.length === 1 ? word : ` ${word}`))
    .join('')
    .trim();
}

/** Korean attaches particles, so a listed word counts anywhere. A Latin one must be a whole word. */
export function findBlockedWord(text: string, listed: string[]): string | undefined {
  const read = filterForm(text);
  const latinWords = ` ${read.replace(/[^a-z0-9]+/g, ' ')} `;
  return listed.find((word) =>
    /^[a-z0-9 ]+$/.test(word) ? latinWords.includes(` ${word} `) : read.includes(word),
  );
}
