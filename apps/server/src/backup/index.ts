import type { ServerModule } from '../platform/module.ts';
import { readSettings } from '../platform/settings.ts';
import type { Manifest } from './layout.ts';
import { restoreBackup } from './restore-backup.ts';
import { writeBackup } from './write-backup.ts';

const describe = ({ rowCounts, files }: Manifest) =>
  `${Object.values(rowCounts).reduce((sum, count) => sum + count, 0)} rows and ${files.length} photos`;

export const backupModule: ServerModule = {
  commands({ program, withStore }) {
    program
      .command('backup <folder>')
      .description('copy the database, photos and secret key into a new folder')
      .action((folder: string) =>
        withStore(async (ctx) => {
          const backup = await writeBackup(ctx, folder);
          console.log(
            `Saved ${describe(backup)}. The folder holds the secret key, so guard it like the server.`,
          );
          if (backup.missingFiles.length === 0) return;
          console.error(
            `${backup.missingFiles.length} photos were not in the file store, the first being ${backup.missingFiles[0]}. Check DATA_DIR or S3_URL.`,
          );
          process.exitCode = 1;
        }),
      );
    program
      .command('restore <folder>')
      .description('load a backup into a new store, on either database engine')
      .action(async (folder: string) =>
        console.log(`Restored ${describe(await restoreBackup(readSettings(process.env), folder))}.`),
      );
  },
};
