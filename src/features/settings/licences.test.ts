import { readFileSync } from 'node:fs';

import licences from './licences.json';

/** Reads an installed licence as one line, without its horizontal rules. */
function readInstalledLicence(modulePath) {
  const text = readFileSync(`node_modules/${modulePath}`, 'utf8');
  return text.replace(/-{3,}/g, '').replace(/\s+/g, ' ').trim();
}

function getBundledLicence(workName) {
  const { works, paragraphs } = licences.find((licence) =>
    licence.works.some(({ name }) => name === workName),
  );
  const { notice } = works.find(({ name }) => name === workName);
  return [...notice.split('\n'), ...paragraphs].join(' ');
}

describe('the bundled licences', () => {
  it.each([
    ['Lora', '@expo-google-fonts/lora/LICENSE_FONT'],
    ['Inter', '@expo-google-fonts/inter/LICENSE_FONT'],
  ])('have the installed copyright line and text of %s', (workName, modulePath) => {
    expect(getBundledLicence(workName)).toBe(readInstalledLicence(modulePath));
  });

  it('have the installed copyright lines and text of Expo Vector Icons', () => {
    expect(`The MIT License (MIT) ${getBundledLicence('Expo Vector Icons')}`).toBe(
      readInstalledLicence('@expo/vector-icons/LICENSE'),
    );
  });
});
