import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, JsonFile, PickedFile } from '../fileService';
import { deleteTemporaryFiles, prepareExportFile } from './temporaryFiles';

const JSON_MIME_TYPE = 'application/json';
const PICKER_CANCELLED_ERROR_CODE = 'ERR_PICKER_CANCELLED';

export function createDeviceFileService(): FileService {
  return {
    shareFile,
    // The share sheet of iOS includes "Save to Files".
    saveFileToDirectory: Platform.OS === 'android' ? saveFileToDirectory : null,
    pickFile,
    deleteTemporaryFiles,
  };
}

async function shareFile({ fileName, text }: JsonFile): Promise<void> {
  const exportFile = prepareExportFile(fileName);
  exportFile.write(text);
  await shareAsync(exportFile.uri, { mimeType: JSON_MIME_TYPE });
}

async function saveFileToDirectory({ fileName, text }: JsonFile): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (directory === null) return 'cancelled';

  const outputFile = directory.createFile(fileName, JSON_MIME_TYPE);
  try {
    outputFile.write(text);
    if ((await outputFile.text()) !== text) {
      throw new Error(`content read back from fileName "${fileName}" differs from text`);
    }
    return 'saved';
  } catch (error) {
    // A partial file would look like a valid backup.
    outputFile.delete();
    throw error;
  }
}

/** Resolves to null when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (isPickerCancellation(error)) return null;
    throw error;
  }
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PICKER_CANCELLED_ERROR_CODE;
}

async function pickFile(): Promise<PickedFile | null> {
  // Some Android providers label JSON as application/octet-stream, which a type filter would hide.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) return null;

  const cachedCopy = new File(asset.uri);
  return {
    fileName: asset.name,
    // `asset.size` is absent when an Android provider does not report it.
    byteCount: cachedCopy.size,
    readBytes: () => cachedCopy.bytes(),
    dispose: () => {
      if (cachedCopy.exists) cachedCopy.delete();
    },
  };
}
