import type { TFunction } from 'i18next';

import { getSpread } from '@/content/spreadCatalog';
import type { SpreadId } from '@/domain/spread';

import type { PreviewApp } from './previewApp';

export async function selectSpread(app: PreviewApp, spreadId: SpreadId) {
  await app.pressButton(getSpread(spreadId).names[app.language]);
}

/** Draws the stones at `positionIndexes`. Each button appears when the previous stone has settled. */
export async function drawStones(app: PreviewApp, t: TFunction, positionIndexes: number[]) {
  const ordinals = t('cast.draw.ordinals', { returnObjects: true });
  for (const positionIndex of positionIndexes) {
    await app.pressButton(t('cast.draw.button', { stoneOrdinal: ordinals[positionIndex] }));
  }
}
