const SIZES = { small: { width: 360, height: 640 }, regular: { width: 390, height: 844 } };
const SETTLE_MS = 450;

/** Saves what is on screen as `screenshots/<name>-<size>-<theme>.png`, in both sizes and themes. */
export async function shoot(page, name) {
  for (const [size, viewport] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `screenshots/${name}-${size}-${colorScheme}.png` });
    }
  }
}
