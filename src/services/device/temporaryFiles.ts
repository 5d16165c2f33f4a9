import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Exports';

/** expo-print writes to `Print`, and expo-document-picker copies to `DocumentPicker`. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/**
 * Returns the cache file from which `fileName` is shared. It stays until `deleteTemporaryFiles`,
 * because on Android the receiving app may read it after the share sheet has closed.
 */
export function prepareExportFile(fileName: string): File {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create({ idempotent: true, intermediates: true });
  return new File(exportDirectory, fileName);
}

export async function deleteTemporaryFiles(): Promise<void> {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
