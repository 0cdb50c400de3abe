/** Each has the safe areas of a real phone of its size: the status bar and the home bar. */
const PHONES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
};
const SETTLE_MS = 450;

/** Saves what is on screen as `screenshots/<name>-<size>-<theme>.png`, in both sizes and themes. */
export async function shoot(page, name) {
  const devTools = await page.context().newCDPSession(page);
  for (const [size, { viewport, insets }] of Object.entries(PHONES)) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `screenshots/${name}-${size}-${colorScheme}.png` });
    }
  }
}
