interface Page {
  items: { id: string }[];
  nextCursor: string | null;
}

/** The ids of a whole list, read a page at a time until it ends or `enough` are read. */
export async function walkList(
  read: (cursor?: string) => Promise<Page>,
  enough = Infinity,
): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await read(cursor);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && ids.length < enough);
  return ids;
}
