import { advanceTime, pressButton } from './testApp';
import type { TestDevice } from './testDevice';

/** Exceeds the two animation frames of `waitForPaint`. */
export const PAINT_DELAY_MS = 50;

/** Builds a picked file from bytes, or from the JSON of any other `content`. */
export function buildPickedFile(content: Uint8Array | object) {
  const bytes = ArrayBuffer.isView(content) ? content : Buffer.from(JSON.stringify(content));
  return {
    fileName: 'kylver-backup-2027-01-09.json',
    byteCount: bytes.byteLength,
    readBytes: jest.fn().mockResolvedValue(bytes),
    dispose: jest.fn(),
  };
}

/** Picks `file` on the Backup screen, and waits for its validation. */
export async function pickFile(
  device: TestDevice,
  file: ReturnType<typeof buildPickedFile>,
  buttonName: string | RegExp = /^Import a backup/,
) {
  device.services.fileService.pickFile.mockResolvedValueOnce(file);
  await pressButton(buttonName);
  await advanceTime(PAINT_DELAY_MS);
}

/** Picks a file with `content` on the Backup screen, and confirms the import. */
export async function importFile(device: TestDevice, content: Uint8Array | object) {
  await pickFile(device, buildPickedFile(content));
  await pressButton('Replace my journal');
  await advanceTime(PAINT_DELAY_MS);
}
