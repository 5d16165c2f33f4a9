import type { FileService, JsonFile, PickedFile } from '@/services/fileService';

async function downloadFile({ fileName, text }: JsonFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function toPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    dispose: () => undefined,
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file === undefined ? null : toPickedFile(file));
    };
    input.click();
  });
}

/** Both ways to export are a download. A browser makes no temporary files to delete. */
export const browserFileService: FileService = {
  shareFile: downloadFile,
  saveFileToDirectory: async (file) => {
    await downloadFile(file);
    return 'saved';
  },
  pickFile,
  deleteTemporaryFiles: async () => undefined,
};
