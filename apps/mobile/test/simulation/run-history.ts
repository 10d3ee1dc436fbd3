import { Refusal } from '@holdwell/core';
import assert from 'node:assert/strict';
import { refresh } from '../../src/services/refresh';
import { DAY, dayAfter, wallClock } from '../phone/wall-clock';
import { TestPhone } from '../support/test-phone';
import { Audit } from './audit';
import { remindersDue } from './expectations';
import { ACTIONS, ENTRANCES, EVENTS } from './steps';

const storedDoses = (phone) =>
  phone.sqlite.all("SELECT treatmentId || ' ' || date AS key FROM doses").map(({ key }) => key);

/** Several logged days ahead of the clock are what fills the phone's 64 places. */
function expand(step) {
  if (step.type !== 'logDaysThenSetClockBack') return [step];
  const day = [
    { type: 'log', which: 0 },
    { type: 'log', which: 1 },
    { type: 'sleep', minutes: 1440 },
  ];
  return [
    ...Array(step.days).fill(day).flat(),
    { type: 'shiftClock', minutes: -1440 * (step.days + 1) },
    { type: 'open' },
  ];
}

/**
 * Lives one history through the real services, and returns its audit. With `lookAhead`, each finished
 * reconcile is also repeated, and checked against 90 days in which the app is never opened.
 */
export async function runHistory({ system, zone, startDay, twoTreatments, steps }, { lookAhead }) {
  const phone = await TestPhone.onboarded({
    system,
    zone,
    at: `${dayAfter('2027-01-01', startDay)}T07:00`,
  });
  try {
    phone.os.state.lateBy = 50 * 60_000;
    if (twoTreatments) await phone.addSecondTreatment();
    const world = { phone, audit: new Audit(phone), lookAhead };

    for (const step of steps.flatMap(expand)) {
      if (step.type in EVENTS) await EVENTS[step.type](world, step);
      else if (step.type in ENTRANCES)
        await inApp(world, step, () => ENTRANCES[step.type](world, step));
      else await act(world, step);
    }
    assert.ok(phone.mostPending <= 64, `${phone.mostPending} requests were pending`);
    return world.audit;
  } finally {
    phone.sqlite.close();
  }
}

/** Runs an action, and holds the stored doses against a model of them. */
async function act(world, step) {
  const { phone, audit } = world;
  if (!phone.process || audit.disturbance || phone.snapshot.moment.now !== phone.now) {
    await inApp({ ...world, lookAhead: false }, {}, () => phone.open());
  }

  const model = new Set(storedDoses(phone));
  const expectDoses = (treatmentId, { added, removed }) => {
    phone.afterCall = (name) => {
      if (name !== 'COMMIT') return;
      model.delete(`${treatmentId} ${removed}`);
      if (added) model.add(`${treatmentId} ${added}`);
    };
  };
  await inApp(world, step, async () => {
    try {
      await ACTIONS[step.type]({ ...world, expectDoses }, step);
    } finally {
      phone.afterCall = undefined;
    }
  });
  assert.deepEqual(storedDoses(phone).sort(), [...model].sort());
}

async function inApp({ phone, audit, lookAhead }, { fault }, run) {
  let calls = 0;
  let struck = false;
  phone.fault = () => {
    if (calls++ !== fault?.atCall) return;
    struck = true;
    return fault.kind;
  };
  try {
    await run();
  } catch (error) {
    if (!struck && !(error instanceof Refusal)) throw error;
  }
  await phone.settle();
  phone.fault = () => undefined;

  // A press may take effect at a later launch, so a new snooze is known by its row.
  for (const { treatmentId, day, until } of phone.sqlite.all('SELECT * FROM snoozes')) {
    if (Date.parse(until) === phone.now + 30 * 60_000) audit.snoozed(treatmentId, day);
  }
  if (!phone.process) {
    audit.recordsChanged();
    return audit.disturb('after a kill in mid-change');
  }
  audit.reconciled();
  if (struck) return;
  checkSettled(phone);
  if (lookAhead) await checkFuture(phone, audit);
}

function checkSettled({ os: { state }, sqlite, now, delivery }) {
  assert.ok(
    !Object.values(delivery).flat().includes('failed'),
    'a reconcile failed without a fault',
  );
  if (state.status !== 'granted') {
    return assert.deepEqual(
      state.alarms.filter(({ request }) => request.id !== 'test'),
      [],
    );
  }
  const [session] = sqlite.all('SELECT * FROM timers ORDER BY position DESC LIMIT 1');
  const timers = state.alarms.filter(({ request }) => request.subject.kind === 'timer');
  assert.ok(timers.length <= (session && session.state !== 'cancelled' ? 1 : 0));
  assert.ok(timers.every(({ request }) => request.subject.timerId === session.id));
  if (session?.state === 'running' && Date.parse(session.endsAt) > now) {
    assert.deepEqual(
      timers.map(({ dead, dueAt }) => [dead, dueAt]),
      [[false, Date.parse(session.endsAt)]],
    );
  }
}

async function checkFuture(phone, { wishes, coveredUntil }) {
  const { os, zone, now } = phone;
  phone.calls = [];
  await phone.do(refresh);
  assert.deepEqual(
    phone.calls.filter((name) => name === 'schedule' || name === 'cancel'),
    [],
    'a second reconcile made changes',
  );
  if (os.state.status !== 'granted') return;

  const due = remindersDue(wishes, zone, now - DAY, coveredUntil);
  const irregular = new Set(
    due.filter((each) => each.irregular).map(({ key }) => key.slice(0, -6)),
  );
  const regular = (keys) => keys.filter((key) => !irregular.has(key.slice(0, -6))).sort();
  const ringing = os
    .forecast(91)
    .filter(
      ({ request, dueAt }) =>
        request.subject.kind === 'reminder' && dueAt > now && dueAt <= coveredUntil,
    )
    .map(({ request, dueAt }) => {
      const { day, time } = wallClock(dueAt, zone);
      return `${request.subject.treatmentId} ${day} ${time}`;
    });
  assert.deepEqual(
    regular(ringing),
    regular(due.filter(({ at }) => at > now).map(({ key }) => key)),
  );
}
