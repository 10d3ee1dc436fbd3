import axe from 'axe-core';
import { visitEveryScreen } from './every-screen';
import { expect, test } from './fixtures';
import { doubleText, findLayoutFaults } from './large-text';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any screen, ${colorScheme}`, async ({ freshApp, page }) => {
    await page.emulateMedia({ colorScheme });
    await visitEveryScreen(freshApp, async (screen) => {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          screen,
        )
        .toEqual([]);
    });
  });
}

test('at 360 × 640 with text at 200%, nothing is cut off or out of reach', async ({
  freshApp,
  page,
}) => {
  await visitEveryScreen(freshApp, async (screen) => {
    expect.soft(await page.evaluate(findLayoutFaults), screen).toEqual([]);
    await page.evaluate(doubleText);
    expect.soft(await page.evaluate(findLayoutFaults), `${screen} at 200%`).toEqual([]);
  });
});
