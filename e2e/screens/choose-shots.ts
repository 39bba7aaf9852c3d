import { readdirSync } from 'node:fs';
import type { Shot } from './shot.ts';

/** The shots that these names of groups or shots stand for, or all of them, and the names that match nothing. */
export async function chooseShots(names: string[]) {
  const lists = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.shots.ts'));
  const groups = await Promise.all(
    lists.map(async (list) => {
      const group = list.replace('.shots.ts', '');
      const { default: all } = (await import(`./${list}`)) as { default: Shot[] };
      const shots = all.filter(
        ({ name }) => names.length === 0 || names.includes(group) || names.includes(name),
      );
      return { group, shots };
    }),
  );
  const matched = groups.flatMap(({ group, shots }) => [group, ...shots.map(({ name }) => name)]);
  return { groups, unknown: names.filter((name) => !matched.includes(name)) };
}
