import { router } from 'expo-router';

/** expo-router encodes a search parameter once and decodes it twice, so "%" needs an extra escape. */
function buildTagParams(label: string): { tag: string } {
  return { tag: label.replaceAll('%', '%25') };
}

export function openTagReadings(label: string): void {
  router.navigate({ pathname: '/readings', params: buildTagParams(label) });
}

export function openTagRename(label: string): void {
  router.navigate({ pathname: '/tags/rename', params: buildTagParams(label) });
}
