const LONG_NAME = 'スギ花粉舌下免疫療法'.repeat(4);

/** Leads a fresh install through every screen, with a 40-character name, and calls `inspect` on each. */
export async function visitEveryScreen(app, inspect) {
  async function look(name) {
    await app.phone.pendingCount();
    await inspect(name);
  }
  async function lookAt(...paths) {
    for (const path of paths) {
      await app.open(path);
      await look(path);
    }
  }
  async function lookAfter(button, arrived) {
    await app.control(button).first().click();
    await app.text(arrived).first().waitFor();
    await look(String(arrived));
  }

  await look('onboarding');
  await app.tap('I understand');
  await app.field('Treatment name').fill(LONG_NAME);
  await look('onboarding, treatment');
  await lookAfter('Continue', 'Stay on track');
  await lookAfter('Not now', 'Not logged');
  await lookAt('/calendar', '/reports', '/paywall', '/reminders', '/nowhere', '/timer');
  await lookAfter('1 min', 'Restart');
  await app.page.clock.fastForward(61_000);
  await app.text('Done').waitFor();
  await look('timer, done');

  await app.phone.setPermission('granted');
  await app.phone.setPremium(true);
  await app.phone.addSampleRecords({ days: 40, seed: 'screens', missed: 0 });
  await lookAt('/treatment/new');
  await app.phone.addTreatment('Dust mite');
  await app.open();
  await app.tap(new RegExp(LONG_NAME), 'radio');
  await app.text(/^Last dose/).waitFor();
  await lookAfter('Log dose', 'Undo');
  await lookAt(
    '/calendar',
    '/reports',
    '/reminders',
    '/export',
    '/appearance',
    '/appointment/new',
    '/delete-all',
  );
  await lookAfter('Delete everything', /nothing was deleted/);
  await lookAt('/dose/2027-01-19');
  await lookAfter('Delete dose', 'Delete this dose?');
  await lookAt('/day/2027-01-19');
  await lookAfter(/^Condition/, 'Delete entry');
  await lookAt('/settings');
  await lookAfter(new RegExp(LONG_NAME), 'View history');
  await lookAfter('View history', 'History');
}
