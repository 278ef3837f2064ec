import { AIRPORTS } from '@test/roster/generatorAirports';
import { calculateFlightTime } from '@/domain/flight/calculateFlightTime';
import { getLegTimes } from '@/domain/logbook/legTimes';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { toStoredEntry } from './toStoredEntry';

/** 17:00 to 20:00 in São Paulo, across the dusk. */
const INPUTS = {
  mode: 'auto',
  basis: 'block',
  startUtc: '2027-03-10T20:00:00.000Z',
  endUtc: '2027-03-10T23:00:00.000Z',
  timeZone: 'UTC',
  origin: AIRPORTS.GRU,
  destination: AIRPORTS.BSB,
  speedKt: DEFAULT_SETTINGS.defaultSpeedKt,
  sunType: DEFAULT_SETTINGS.defaultSunType,
};

function saveFlight(changes = {}) {
  const inputs = { ...INPUTS, ...changes };
  const outputs = calculateFlightTime(inputs).value;
  const record = { kind: 'flight', id: 'a', inputs, outputs, createdAt: inputs.endUtc };
  const [leg] = toStoredEntry({ ...record, settings: DEFAULT_SETTINGS }).activities;
  return { leg, outputs };
}

describe("a saved flight's leg", () => {
  it.each([
    ['the defaults', {}],
    ['the air basis', { basis: 'air' }],
    ['another sun type', { sunType: 'exact' }],
    ['manual mode', { mode: 'manual', sunriseLocal: '09:00', sunsetLocal: '20:30' }],
  ])('has the night time of its record, with %s', (_name, changes) => {
    const { leg, outputs } = saveFlight(changes);

    expect(getLegTimes(leg, DEFAULT_SETTINGS).nightMin).toBe(outputs.nightMin);
  });

  it.each(['block', 'air'])('is all night once corrected to after dusk: %s basis', (basis) => {
    const { leg } = saveFlight({ basis });
    const times = { startUtc: '2027-03-10T23:00:00.000Z', endUtc: '2027-03-11T02:00:00.000Z' };

    expect(getLegTimes({ ...leg, ...times }, DEFAULT_SETTINGS).nightMin).toBe(180);
  });

  it('takes the times of the air basis as its takeoff and landing', () => {
    const { leg } = saveFlight({ basis: 'air' });

    expect(leg.log).toEqual({ takeoffUtc: INPUTS.startUtc, landingUtc: INPUTS.endUtc });
  });
});
