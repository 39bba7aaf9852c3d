import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type IdentifierNode,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  type UnknownRow,
} from 'kysely';

/** Kysely's plugin, without its copy of each query's whole tree. `SnakeCaseDialect` renames while compiling instead. */
class CamelCaseRows extends CamelCasePlugin {
  toSnakeCase = (name: string) => this.snakeCase(name);

  override transformQuery = ({ node }: PluginTransformQueryArgs) => node;

  override transformResult({ result }: PluginTransformResultArgs) {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({ name, field: this.camelCase(name) }));
    if (columns.every(({ name, field }) => name === field)) return Promise.resolve(result);
    const rows = result.rows.map((row) => {
      const renamed: UnknownRow = {};
      for (const { name, field } of columns) renamed[field] = row[name];
      return renamed;
    });
    return Promise.resolve({ ...result, rows });
  }
}

export const camelCaseRows = new CamelCaseRows();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier({ kind, name }: IdentifierNode) {
    super.compileUnwrappedIdentifier({ kind, name: camelCaseRows.toSnakeCase(name) });
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler = () => new SnakeCaseCompiler();
}
