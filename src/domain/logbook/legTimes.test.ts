import { createLeg, toUtc } from '@test/logbook/legFixtures';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { getLegTimes } from './legTimes';

/** By astronomy-engine, civil dusk reaches this route at 20:44 UTC, near Rio. */
function getDuskTimes(log) {
  const leg = createLeg('CGH-SDU', '2026-06-21 20:00', '2026-06-21 21:00', log);
  return getLegTimes(leg, DEFAULT_SETTINGS);
}

it('gives block time and air time from the four times', () => {
  const times = getDuskTimes({
    takeoffUtc: toUtc('2026-06-21 20:10'),
    landingUtc: toUtc('2026-06-21 20:55'),
  });

  expect(times).toMatchObject({ blockMin: 60, airMin: 45 });
});

it('has no air time without a takeoff and a landing', () => {
  expect(getDuskTimes({ takeoffUtc: toUtc('2026-06-21 20:10') }).airMin).toBeNull();
});

it('ignores a landing that is outside the block times', () => {
  const times = getDuskTimes({
    takeoffUtc: toUtc('2026-06-21 20:10'),
    landingUtc: toUtc('2026-06-21 21:01'),
  });

  expect(times.airMin).toBeNull();
});

it('computes the night time of the reference case without taxi times', () => {
  const leg = createLeg('REC-MAO', '2026-06-21 19:30', '2026-06-21 23:50');

  expect(Math.abs(getLegTimes(leg, DEFAULT_SETTINGS).nightMin - 152)).toBeLessThanOrEqual(1);
});

it('keeps the aircraft at the origin until the real takeoff', () => {
  // By suncalc, civil dusk reaches Recife at 20:34 UTC, before this takeoff.
  const leg = createLeg('REC-MAO', '2026-06-21 19:30', '2026-06-22 01:00', {
    takeoffUtc: toUtc('2026-06-21 21:00'),
    landingUtc: toUtc('2026-06-22 00:55'),
  });

  expect(Math.abs(getLegTimes(leg, DEFAULT_SETTINGS).nightMin - 266)).toBeLessThanOrEqual(1);
});

it('counts a landing after dusk as night, and its takeoff as day', () => {
  expect(getDuskTimes({ takeoffCount: 1, landingCount: 1 })).toMatchObject({
    nightTakeoffCount: 0,
    nightLandingCount: 1,
  });
});

it('counts a real landing before dusk as day, although the cut-off is at night', () => {
  const times = getDuskTimes({ landingCount: 1, landingUtc: toUtc('2026-06-21 20:38') });

  expect(times.nightLandingCount).toBe(0);
});

it('counts only the last of several landings as night in a leg that starts by day', () => {
  expect(getDuskTimes({ landingCount: 4 }).nightLandingCount).toBe(1);
});

it('counts every takeoff and landing of a leg flown at night', () => {
  const leg = createLeg('GRU-REC', '2026-02-20 01:00', '2026-02-20 04:10', { landingCount: 3 });

  expect(getLegTimes(leg, DEFAULT_SETTINGS)).toMatchObject({
    takeoffCount: 3,
    nightTakeoffCount: 3,
    nightLandingCount: 3,
  });
});

it('counts no takeoff or landing that was not logged', () => {
  expect(getDuskTimes()).toMatchObject({ takeoffCount: 0, landingCount: 0, nightLandingCount: 0 });
});

it('prefers entered night figures, zero included', () => {
  const night = { nightMin: 0, nightTakeoffCount: 1, nightLandingCount: 0 };

  expect(getDuskTimes({ takeoffCount: 1, landingCount: 1, ...night })).toMatchObject(night);
});

it('limits entered figures to the block time and the counts', () => {
  const times = getDuskTimes({ nightMin: 90, ifrMin: 90, landingCount: 1, nightLandingCount: 2 });

  expect(times).toMatchObject({ nightMin: 60, ifrMin: 60, nightLandingCount: 1 });
});
