import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Context } from '../context.ts';

class Slot<Values> {
  constructor(readonly name: keyof Values) {}
}

export type Slots<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/**
 * For a long statement on a busy path, where building and compiling it costs more than running it.
 * `slot` stands for a value that each call supplies.
 */
export function compileOnce<Values, Row>(build: (slot: Slots<Values>) => RawBuilder<unknown>) {
  let compiled: CompiledQuery | undefined;
  return async ({ db }: Pick<Context, 'db'>, values: Values): Promise<Row[]> => {
    compiled ??= build((name) => sql.val(new Slot<Values>(name)) as RawBuilder<never>).compile(db);
    const parameters = compiled.parameters.map((given) =>
      given instanceof Slot ? values[(given as Slot<Values>).name] : given,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows as Row[];
  };
}
