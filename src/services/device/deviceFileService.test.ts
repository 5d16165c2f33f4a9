import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createCacheFile, readSharedFile } from '@tests/support/deviceFiles';

import type { FileService } from '../fileService';
import { createDeviceFileService } from './deviceFileService';

// expo-file-system runs on the in-memory native module that it publishes for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { fileName: 'kylver-2027-01-09.json', text: '{"question":"Et l’été ? 🌾"}' };

let fileService: FileService;

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.create({ overwrite: true, intermediates: true });
  jest.replaceProperty(Platform, 'OS', 'android');
  fileService = createDeviceFileService();
});

afterEach(() => jest.restoreAllMocks());

function throwDiskFullError(): never {
  throw new Error('ENOSPC');
}

describe('shareFile', () => {
  it('shares a JSON file named fileName', async () => {
    await fileService.shareFile(BACKUP);

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/Exports/kylver-2027-01-09.json', {
      mimeType: 'application/json',
    });
  });

  it('keeps the text readable after the share sheet closes', async () => {
    await fileService.shareFile(BACKUP);

    await expect(readSharedFile()).resolves.toBe('{"question":"Et l’été ? 🌾"}');
  });

  it('replaces an earlier file with the same fileName', async () => {
    await fileService.shareFile(BACKUP);
    await fileService.shareFile({ ...BACKUP, text: '{}' });

    await expect(readSharedFile()).resolves.toBe('{}');
  });

  it('rejects without sharing when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(throwDiskFullError);

    await expect(fileService.shareFile(BACKUP)).rejects.toThrow('ENOSPC');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('saveFileToDirectory', () => {
  const pickedDirectory = new Directory(Paths.document, 'Backups');

  beforeEach(() => {
    pickedDirectory.create({ overwrite: true });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
  });

  function rejectPicker(code: string) {
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockRejectedValue(Object.assign(new Error('picker rejected'), { code }));
  }

  it('is null on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(createDeviceFileService().saveFileToDirectory).toBeNull();
  });

  it('saves the text in the picked directory', async () => {
    await expect(fileService.saveFileToDirectory(BACKUP)).resolves.toBe('saved');

    const savedFile = new File(pickedDirectory, 'kylver-2027-01-09.json');
    await expect(savedFile.text()).resolves.toBe('{"question":"Et l’été ? 🌾"}');
  });

  it('resolves to "cancelled" when the user cancels the picker', async () => {
    rejectPicker('ERR_PICKER_CANCELLED');

    await expect(fileService.saveFileToDirectory(BACKUP)).resolves.toBe('cancelled');
  });

  it('rejects with any other picker error', async () => {
    rejectPicker('ERR_UNEXPECTED');

    await expect(fileService.saveFileToDirectory(BACKUP)).rejects.toThrow('picker rejected');
  });

  it('rejects when the file reads back truncated', async () => {
    jest.spyOn(File.prototype, 'text').mockResolvedValue('{"question":');

    await expect(fileService.saveFileToDirectory(BACKUP)).rejects.toThrow(
      'content read back from fileName "kylver-2027-01-09.json" differs from text',
    );
  });

  it('leaves no file when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(throwDiskFullError);

    await expect(fileService.saveFileToDirectory(BACKUP)).rejects.toThrow('ENOSPC');
    expect(pickedDirectory.list()).toEqual([]);
  });
});

describe('pickFile', () => {
  let cachedCopy: File;

  beforeEach(() => {
    cachedCopy = createCacheFile('DocumentPicker/5f0c.json', Uint8Array.of(0xef, 0xbb, 0xbf, 0xff));
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ name: 'journal.json', uri: cachedCopy.uri }],
    });
  });

  it('lets the user pick a file of any type', async () => {
    await fileService.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await expect(fileService.pickFile()).resolves.toBeNull();
  });

  it('reports the name of the original file', async () => {
    await expect(fileService.pickFile()).resolves.toMatchObject({ fileName: 'journal.json' });
  });

  it('reports byteCount when the provider gives no size', async () => {
    await expect(fileService.pickFile()).resolves.toMatchObject({ byteCount: 4 });
  });

  it('reads the bytes without decoding them', async () => {
    const pickedFile = await fileService.pickFile();

    expect([...(await pickedFile.readBytes())]).toEqual([0xef, 0xbb, 0xbf, 0xff]);
  });

  it('deletes the cached copy on dispose', async () => {
    const pickedFile = await fileService.pickFile();

    pickedFile.dispose();

    expect(cachedCopy.exists).toBe(false);
  });

  it('allows dispose after the cached copy is gone', async () => {
    const pickedFile = await fileService.pickFile();
    cachedCopy.delete();

    expect(() => pickedFile.dispose()).not.toThrow();
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes a shared backup', async () => {
    await fileService.shareFile(BACKUP);

    await fileService.deleteTemporaryFiles();

    expect(Paths.cache.list()).toEqual([]);
  });

  it.each(['Print/5f0c.pdf', 'DocumentPicker/5f0c.json'])(
    'deletes %s, left by an interrupted operation',
    async (relativePath) => {
      const file = createCacheFile(relativePath, 'journal text');

      await fileService.deleteTemporaryFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps the other files of the cache directory', async () => {
    const fontFile = createCacheFile('ExponentAsset-51b6.ttf', 'font data');

    await fileService.deleteTemporaryFiles();

    expect(fontFile.exists).toBe(true);
  });
});
