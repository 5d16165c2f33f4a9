import { expect, type Locator, type Page } from '@playwright/test';

import type { Language } from '@/domain/language';
import type { DevSwitchName } from '@dev/devSwitches';

export type OpenOptions = {
  /** "sample", a number of generated readings, or null to leave the database as it is. */
  journal?: 'sample' | number | null;
  switches?: DevSwitchName[];
  now?: string;
  seed?: number;
};

// A launch can build the SQLite worker and insert 20,000 readings.
const LAUNCH_TIMEOUT_MS = 100_000;

/** Drives the browser preview through its dev controls. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {}

  async open(
    path: string,
    { journal = 'sample', switches = [], now = '2027-01-09T08:41:00Z', seed = 7 }: OpenOptions = {},
  ) {
    const parameters = new URLSearchParams({ now, seed: String(seed) });
    const sampleName = this.language === 'fr' ? 'sample-fr' : 'sample';
    if (journal !== null)
      parameters.set('journal', journal === 'sample' ? sampleName : String(journal));
    if (switches.length > 0) parameters.set('switches', switches.join(','));

    await this.page.goto(`${path}${path.includes('?') ? '&' : '?'}${parameters}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible({
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }

  async turnOnSwitch(switchName: DevSwitchName) {
    await this.page.evaluate((name) => void window.devOptions.switches.add(name), switchName);
  }

  async turnOffSwitch(switchName: DevSwitchName) {
    await this.page.evaluate((name) => void window.devOptions.switches.delete(name), switchName);
  }

  /** Finds the last control whose accessible name starts with `name`. A dialog's controls come last. */
  getControl(role: Parameters<Page['getByRole']>[0], name: string): Locator {
    const pattern = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
    return this.page.getByRole(role, { name: new RegExp(`^${pattern}`) }).last();
  }

  async pressButton(name: string) {
    await this.getControl('button', name).click();
  }

  async selectTab(name: string) {
    await this.getControl('tab', name).click();
  }

  async selectOption(name: string) {
    await this.getControl('radio', name).click();
  }

  async enterText(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async expectText(text: string) {
    await expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }
}
