import type { ImportOptions, ImportReport } from '@hanjeong/contract';
import { IMPORT_LIMITS, type Language } from '@hanjeong/rules';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context.ts';
import { readUpload, uploadOf } from '../../platform/http/read-upload.ts';
import { invalidInput, Refusal } from '../../platform/refusal.ts';
import { MEGABYTE } from './read-grid.ts';
import { runImport, type Importer } from './run-import.ts';
import { filesInZip } from './zip.ts';

export const photosInZip = (bytes: Buffer) =>
  filesInZip(bytes).catch(() => {
    throw new Refusal('photos_unreadable');
  });

/** The handler of an import endpoint. */
export async function importUpload<Field extends string>(
  importer: Importer<Field>,
  {
    ctx,
    query,
    language,
    request,
  }: { ctx: Context; query: ImportOptions; language: Language; request: FastifyRequest },
): Promise<ImportReport> {
  const uploads = new Map<string, Buffer>();
  for await (const part of request.files(uploadOf(2))) {
    const isPhotos = importer.takesPhotos && part.fieldname === 'photos';
    const limit = isPhotos ? IMPORT_LIMITS.photoZipMegabytes : IMPORT_LIMITS.fileMegabytes;
    const bytes = await readUpload(part, limit * MEGABYTE).catch(() => {
      throw new Refusal('file_unreadable', { format: null });
    });
    if (!bytes) throw new Refusal('file_too_large', { limit, unit: 'MB' });
    uploads.set(part.fieldname, bytes);
  }
  const [file, zip] = [uploads.get('file'), uploads.get('photos')];
  if (!file) throw invalidInput('file', 'is missing');
  return runImport(ctx, importer, file, {
    ...query,
    language,
    preview: query.dryRun,
    photos: zip && (await photosInZip(zip)),
  });
}
