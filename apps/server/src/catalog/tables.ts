import type { Category } from '@hanjeong/rules';
import type { ColumnType, Generated } from 'kysely';

declare module '../platform/database/tables.ts' {
  interface Tables {
    brands: { id: string; nameKo: string | null; nameEn: string | null; logoUrl: string | null };
    products: {
      id: string;
      brandId: string;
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
  }
}
