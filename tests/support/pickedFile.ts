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
