import type { ImportOptions, ImportReport } from '@hanjeong/contract';
import { IMPORT_LIMITS, type Language } from '@hanjeong/rules';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context.ts';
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
  const limit = importer.takesPhotos ? IMPORT_LIMITS.photoZipMegabytes : IMPORT_LIMITS.fileMegabytes;
  const uploads = new Map<string, Buffer>();
  for await (const part of request.files({ limits: { fileSize: limit * MEGABYTE, files: 2, fields: 5 } })) {
    const bytes = await part.toBuffer().catch(() => {
      throw part.file.truncated
        ? new Refusal('file_too_large', {
            limit: part.fieldname === 'file' ? IMPORT_LIMITS.fileMegabytes : limit,
            unit: 'MB',
          })
        : new Refusal('file_unreadable', { format: null });
    });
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
