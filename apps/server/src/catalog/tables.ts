import type { Category } from '@hanjeong/rules';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

declare module '../platform/database/tables.ts' {
  interface Tables {
    brands: {
      id: string;
      nameKo: string | null;
      nameEn: string | null;
      logoUrl: string | null;
      archivedAt: Date | null;
    };
    products: {
      id: string;
      brandId: string;
      collaboratorIds: Generated<string[]>;
      /** The brand and its collaborators. */
      brandIds: GeneratedAlways<string[]>;
      nameKo: string | null;
      nameEn: string | null;
      aliases: Generated<string[]>;
      modelNumbers: Generated<string[]>;
      category: Category;
      releasePrice: number | null;
      releaseDate: string | null;
      imageUrls: Generated<string[]>;
      sizes: string[];
      facts: ColumnType<Record<string, string>, string | undefined, string>;
      createdAt: Date;
      archivedAt: Date | null;
    };
    importedPhotos: { productId: string; digest: string };
    productSearch: {
      productId: string;
      popularity: number;
      shelfId: number;
      koLength: number | null;
      enLength: number | null;
      keys: string;
      tokens: string;
    };
    searchWords: { word: string; uses: number; spelling: string; slips: string[] };
    searchAliases: { id: string; words: string[] };
    catalogVersion: { version: number };
  }
}
