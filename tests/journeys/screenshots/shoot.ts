import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Each has the safe areas of a real phone of its size: the status bar and the home bar. */
const PHONES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
};
const SETTLE_MS = 450;

function placesOfButtons(page) {
  return page
    .locator('[role=button]')
    .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().y).join());
}

/** On a busy machine a sheet takes longer to slide in than any fixed wait allows. */
async function waitUntilStill(page) {
  await expect(async () => {
    const before = await placesOfButtons(page);
    await page.waitForTimeout(SETTLE_MS);
    expect(await placesOfButtons(page)).toBe(before);
  }).toPass({ intervals: [0] });
}

/** The text on screen that falls short of WCAG's contrast. Axe cannot judge text on a picture. */
async function faintText(page) {
  const { violations } = await new AxeBuilder({ page }).withRules('color-contrast').analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html, any: [{ message }] }) => `${html}: ${message}`),
  );
}

/**
 * Saves what is on screen as `screenshots/<name>-<size>-<theme>.png`, in both sizes and themes,
 * and checks its contrast once in each theme.
 */
export async function shoot(page, name) {
  const devTools = await page.context().newCDPSession(page);
  for (const [size, { viewport, insets }] of Object.entries(PHONES)) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitUntilStill(page);
      await page.screenshot({ path: `screenshots/${name}-${size}-${colorScheme}.png` });
      if (size === 'regular') {
        expect.soft(await faintText(page), `${name}, ${colorScheme}`).toEqual([]);
      }
    }
  }
}
