import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onAccountCleared } from '../stores/device-store';

let last: File | undefined;

// The receiving app may read the file after the share sheet has closed, so it stays until the next one.
const dropLast = () => void (last?.exists && last.delete());
onAccountCleared(dropLast);

/** Hands a downloaded file to the share sheet, from where it can be saved or sent. */
export async function saveFile(bytes: ArrayBuffer, name: string, mimeType: string): Promise<void> {
  dropLast();
  last = new File(Paths.cache, name);
  last.create({ overwrite: true });
  last.write(new Uint8Array(bytes));
  await shareAsync(last.uri, { mimeType });
}
