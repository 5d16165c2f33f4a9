import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ENTER_DURATION_MS, MIN_TARGET_SIZE } from '@/theme/metrics';

export type CaptureOptions = {
  /** Captures a skeleton instead of waiting for it to disappear. */
  isLoading?: boolean;
  /** Extends the viewport to the height of the scrolling content. */
  isFullHeight?: boolean;
};

const CONTROL_SELECTOR =
  'button, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => element.closest('[aria-hidden=true]') === null)
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(
            (element) => `${element.ariaLabel}: ${element.offsetWidth} x ${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // The document title and keyboard scrolling exist only in the preview.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html}`));
}

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.closest('[aria-hidden=true]') === null,
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

/** Saves a screenshot, and checks the same state with axe and for small touch targets. */
export async function captureScreen(
  page: Page,
  path: string,
  { isLoading = false, isFullHeight = false }: CaptureOptions = {},
) {
  const viewport = page.viewportSize();
  const skeletons = page.getByRole('progressbar', { name: /^(Loading|Chargement)$/ });
  if (isLoading) await expect(skeletons.first()).toBeVisible();
  else await expect(skeletons).toHaveCount(0);

  if (isFullHeight)
    await page.setViewportSize({
      ...viewport,
      height: viewport.height + (await measureHiddenHeight(page)),
    });
  // Reanimated drives transitions from JavaScript, which Playwright cannot fast-forward.
  await page.waitForTimeout(ENTER_DURATION_MS + 100);
  await page.screenshot({ path, animations: 'disabled' });

  expect.soft(await findSmallTargets(page), `small targets in ${path}`).toEqual([]);
  expect.soft(await findSeriousViolations(page), `axe violations in ${path}`).toEqual([]);
  await page.setViewportSize(viewport);
}
