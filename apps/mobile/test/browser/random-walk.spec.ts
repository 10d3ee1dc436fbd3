import seedrandom from 'seedrandom';
import { expect, test } from './fixtures';

const SEEDS = (process.env.WALK_SEEDS ?? 'one,two').split(',');
const STEPS = Number(process.env.WALK_STEPS ?? 160);

/** The walk is set down on each of these in turn, so that it covers every screen. */
const STARTS = [
  '/',
  '/timer',
  '/calendar',
  '/day/2027-01-19',
  '/dose/2027-01-18',
  '/symptom/new',
  '/appointment/new',
  '/reminders',
  '/paywall',
  '/reports',
  '/export',
  '/appearance',
  '/treatment/new',
  '/settings',
  '/history/gone',
  '/delete-all',
];
const TYPING = {
  date: ['2027-01-19', '2027-03-01', '1999-12-31', '0001-01-01', ''],
  time: ['00:00', '06:30', '23:59', ''],
  text: ['', '  ', 'ｄｅｌｅｔｅ', '=1+1', 'スギ 👨‍👩‍👧‍👦', '"; DROP TABLE doses', 'long '.repeat(500)],
};
const CONTROLS =
  ':is([role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea, select):visible:not([aria-label="Dev panel"])';

for (const seed of SEEDS) {
  test(`a random walk from seed ${seed} meets no crash, error or dead end`, async ({
    freshApp: app,
    page,
  }) => {
    test.setTimeout(60_000 + STEPS * 1500);
    const random = seedrandom(seed);
    const pick = (items) => items[Math.floor(random() * items.length)];

    async function operateAnyControl() {
      const scope = (await page.getByRole('dialog').count()) > 0 ? page.getByRole('dialog') : page;
      const control = pick(await scope.locator(CONTROLS).elementHandles());
      const type = await control.evaluate((element) => element.type);
      const taps = pick([1, 1, 1, 2]);
      try {
        if (type === 'select-one') await control.selectOption({ index: 0 });
        else if (type in TYPING || type === 'textarea')
          await control.fill(pick(TYPING[type] ?? TYPING.text));
        else
          await control.evaluate(
            (element, length) => Array.from({ length }, () => element.click()),
            taps,
          );
      } catch (error) {
        // The last step's screen may have closed just after this control was picked.
        if (await control.isVisible()) throw error;
      }
    }

    const stretch = Math.ceil(STEPS / STARTS.length);
    for (let step = 0; step < STEPS + stretch; step += 1) {
      const roll = random();
      if (step > 0 && step % stretch === 0) {
        await app.phone.onboard();
        await app.phone.setPremium(roll < 0.7);
        await app.open(STARTS[step / stretch - 1]);
      } else if (roll < 0.04) await app.reload();
      else if (roll < 0.1) await app.back();
      else if (roll < 0.14) await page.clock.fastForward(pick(['01:05', '45:00', '09:00:00']));
      else await operateAnyControl();

      await page.waitForTimeout(60);
      await expect(page.locator('h1:visible').first(), `step ${step}`).toBeVisible();
      await app.phone.pendingCount();
      await expect(
        app.text(/Something went wrong|That did not work|could not be opened/),
        `step ${step}`,
      ).toHaveCount(0);
      const wayOn = ':is([role=tab], [aria-label=Back], [aria-label="I understand"]):visible';
      await expect(page.locator(wayOn).first(), `step ${step}`).toBeVisible();
    }
  });
}
