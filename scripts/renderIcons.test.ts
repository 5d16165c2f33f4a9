import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

function readAsset(fileName: string) {
  return PNG.sync.read(readFileSync(path.join(__dirname, '../assets', fileName)));
}

/** Returns the pixels that are not fully transparent. `radius` is a fraction of the image's side. */
function readVisiblePixels(fileName: string) {
  const { width, height, data } = readAsset(fileName);
  return Array.from({ length: width * height }, (_, index) => ({
    color: data.toString('hex', index * 4, index * 4 + 3),
    alpha: data[index * 4 + 3],
    radius: Math.hypot((index % width) / width - 0.5, Math.floor(index / width) / height - 0.5),
  })).filter((pixel) => pixel.alpha > 0);
}

/** Returns the diameter of the centered circle that contains every visible pixel, in dp. */
function measureDiameter(fileName: string, sideInDp: number) {
  const maxRadius = readVisiblePixels(fileName)
    .map((pixel) => pixel.radius)
    .reduce((first, second) => Math.max(first, second));
  return 2 * maxRadius * sideInDp;
}

describe('the rendered images', () => {
  it('include a 1024 px app icon without an alpha channel', () => {
    const { width, height, alpha } = readAsset('icon.png');

    expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
  });

  it.each(['adaptive-icon-foreground.png', 'adaptive-icon-monochrome.png'])(
    'keep %s within the safe zone of 66 dp out of 108 dp',
    (fileName) => {
      expect(measureDiameter(fileName, 108)).toBeLessThanOrEqual(66);
    },
  );

  it('draw the notification icon in white on transparent', () => {
    const colors = readVisiblePixels('notification-icon.png').map((pixel) => pixel.color);

    expect(new Set(colors)).toEqual(new Set(['ffffff']));
    expect(colors.length).toBeLessThan(96 * 96);
  });
});
