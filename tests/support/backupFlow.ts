import type { JsonFile } from '@/services/fileService';

import { buildPickedFile } from './pickedFile';
import { advanceTime, launchApp, pressButton } from './testApp';
import { insertReading } from './testDatabase';
import { createTestDevice, type TestDevice } from './testDevice';

/** Exceeds the two animation frames of `waitForPaint`. */
export const PAINT_DELAY_MS = 50;

export async function launchBackupWithOneReading() {
  const device = await createTestDevice();
  await insertReading(device.executor, { question: 'What is already here?' });
  await launchApp(device, '/backup');
  return device;
}

export function getSharedFile({ services }: TestDevice): JsonFile {
  return services.fileService.shareFile.mock.lastCall[0];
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
