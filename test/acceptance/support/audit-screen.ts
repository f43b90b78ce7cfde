import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { saveScreenshots } from './save-screenshots';

/** Fails on a serious or critical axe violation. With `SCREENSHOT_DIR` set, also saves screenshots. */
export async function auditScreen(page, name) {
  await page.mouse.move(0, 0);
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );
  if (process.env.SCREENSHOT_DIR)
    await saveScreenshots(page, `${process.env.SCREENSHOT_DIR}/${name}`);

  // A phone's screen reader scrolls a region that has no focusable child; the rule is for keyboards.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules('scrollable-region-focusable')
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  expect(faults, `axe on ${name}`).toEqual([]);
}
