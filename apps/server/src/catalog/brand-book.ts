import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { STARTER_BRANDS } from './search/starter-words.ts';
import { compact, hasHangul } from './search/words.ts';

export interface BrandNames {
  nameKo?: string | null;
  nameEn?: string | null;
  logoUrl?: string | null;
}

export interface BrandRecord {
  id: string;
  nameKo: string | null;
  nameEn: string | null;
  logoUrl: string | null;
}

const MAX_WORDS_IN_BRAND = 5;

const keyOf = (name: string) => compact(name) || name;
const namesIn = ({ nameKo, nameEn }: BrandNames) =>
  [nameEn, nameKo].filter((name) => typeof name === 'string');

const WELL_KNOWN = new Map(
  STARTER_BRANDS.flatMap(([nameEn, nameKo]) =>
    namesIn({ nameKo, nameEn }).map((name) => [keyOf(name), { nameKo, nameEn }]),
  ),
);

/** A brand given by one name in either language. */
export const brandNamed = (name: string): BrandNames =>
  hasHangul(name) ? { nameKo: name } : { nameEn: name };

/** Every brand in memory, found by either name. Brands added to it reach the database on `save`. */
export class BrandBook {
  private readonly byId = new Map<string, BrandRecord>();
  private readonly byName = new Map<string, BrandRecord>();
  private readonly answers = new Map<string, BrandRecord | undefined>();
  private readonly unsaved = new Set<BrandRecord>();

  static async load({ db }: Context): Promise<BrandBook> {
    const book = new BrandBook();
    const brands = await db.selectFrom('brands').select(['id', 'nameKo', 'nameEn', 'logoUrl']).execute();
    for (const brand of brands) book.enter(brand);
    return book;
  }

  private enter(brand: BrandRecord) {
    this.answers.clear();
    this.byId.set(brand.id, brand);
    for (const name of namesIn(brand)) if (!this.byName.has(keyOf(name))) this.byName.set(keyOf(name), brand);
  }

  all = (): BrandRecord[] => [...this.byId.values()];

  get = (id: string): BrandRecord | undefined => this.byId.get(id);

  namesOf = (id: string): string[] => namesIn(this.byId.get(id) ?? {});

  find(names: BrandNames): BrandRecord | undefined {
    // An import asks for the same few brands on every row.
    const asked = `${names.nameEn}\0${names.nameKo}`;
    if (!this.answers.has(asked)) this.answers.set(asked, this.lookUp(names));
    return this.answers.get(asked);
  }

  private lookUp(names: BrandNames): BrandRecord | undefined {
    const given = namesIn(names).map(keyOf);
    const translated = given.flatMap((key) => namesIn(WELL_KNOWN.get(key) ?? {}).map(keyOf));
    return [...given, ...translated].map((key) => this.byName.get(key)).find(Boolean);
  }

  /** A new brand that is well known gets its name in the other language too. */
  findOrAdd(names: BrandNames): BrandRecord {
    const known = this.find(names);
    if (known) return known;
    const usual = WELL_KNOWN.get(keyOf(namesIn(names)[0] ?? ''));
    return this.put({
      id: newId(),
      nameKo: names.nameKo ?? usual?.nameKo ?? null,
      nameEn: names.nameEn ?? usual?.nameEn ?? null,
      logoUrl: names.logoUrl ?? null,
    });
  }

  put(brand: BrandRecord): BrandRecord {
    this.enter(brand);
    this.unsaved.add(brand);
    return brand;
  }

  /** The known brands that follow an `x` in a product's name. */
  collaboratorsIn(product: Pick<BrandNames, 'nameKo' | 'nameEn'>): string[] {
    return namesIn(product)
      .flatMap((name) => name.split(/\s[x×]\s/i).slice(1))
      .flatMap((rest) => {
        const words = rest.split(' ').slice(0, MAX_WORDS_IN_BRAND);
        const longestFirst = words.map((_, dropped) => words.slice(0, words.length - dropped).join(' '));
        return longestFirst.map((start) => this.find(brandNamed(start))?.id).find(Boolean) ?? [];
      });
  }

  async save({ db }: Context): Promise<void> {
    if (this.unsaved.size === 0) return;
    const latest = [...this.unsaved].filter((brand) => this.byId.get(brand.id) === brand);
    await sql`
      insert into brands (id, name_ko, name_en, logo_url)
      select * from json_to_recordset(${asJson(latest)}) as given (id uuid, "nameKo" text, "nameEn" text, "logoUrl" text)
      on conflict (id) do update set (name_ko, name_en, logo_url) =
        (excluded.name_ko, excluded.name_en, excluded.logo_url)`.execute(db);
    this.unsaved.clear();
  }
}
