interface Page {
  items: { id: string }[];
  nextCursor: string | null;
}

/** The ids of a whole list, read a page at a time. */
export async function walkList(read: (cursor?: string) => Promise<Page>): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await read(cursor);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}
