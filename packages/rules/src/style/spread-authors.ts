/** A grid shows about this many posts at once. */
export const AUTHOR_WINDOW = 6;

/** Keeps the ranking, but holds a post back while its author is among the last few shown and another author waits. */
export function spreadAuthors<Post extends { authorId: string }>(ranked: Post[]): Post[] {
  const waiting = [...ranked];
  const spread: Post[] = [];
  while (waiting.length > 0) {
    let next = -1;
    // With few authors left, the window narrows rather than letting one of them run.
    for (let gap = AUTHOR_WINDOW - 1; next < 0; gap--) {
      const recent = spread.slice(Math.max(0, spread.length - gap)).map(({ authorId }) => authorId);
      next = waiting.findIndex(({ authorId }) => !recent.includes(authorId));
    }
    spread.push(...waiting.splice(next, 1));
  }
  return spread;
}
