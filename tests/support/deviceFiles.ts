import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function createCacheFile(relativePath: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, relativePath);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** Resolves to the text of the last shared file. The test file must mock expo-sharing. */
export function readSharedFile() {
  const { lastCall } = jest.mocked(shareAsync).mock;
  if (lastCall === undefined) throw new Error('shareAsync was not called');
  return new File(lastCall[0]).text();
}
