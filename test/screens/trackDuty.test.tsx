import { screen } from '@testing-library/react-native';
import {
  getHeadline,
  getStat,
  launchApp,
  pressControl,
  pressText,
  restartApp,
} from '@test/app/appDriver';
import { fillAirTaxi, fillCrewDuty, fillSplitDuty, saveAndReturnHome } from '@test/app/forms';
import { AIR_TAXI_SETTINGS, AIRLINE_SETTINGS, createThreeLegDuty } from '@test/today/dutyBuilders';
import { createAdaptersWith, launchWithRoster, moveClockTo } from '@test/today/launchWithRoster';

/** Tracks a 10:00 report at 12:00. Under the law its latest cut-off is 20:11. */
async function trackAirTaxiDuty(settings = AIR_TAXI_SETTINGS, entries = []) {
  const adapters = await launchWithRoster(entries, '12:00', settings);
  await fillAirTaxi('1000');
  await pressControl('Acompanhar');
  return adapters;
}

it("keeps the calculator's rule set when the profile has another", async () => {
  const adapters = await trackAirTaxiDuty(AIRLINE_SETTINGS);

  await restartApp(adapters);

  expect(getHeadline()).toHaveTextContent('20:11');
});

it('works before a regulation is chosen', async () => {
  await trackAirTaxiDuty({ ...AIR_TAXI_SETTINGS, applicableRegulation: null });

  expect(screen.getByText('faltam 8:11')).toBeVisible();
});

it.each([
  ['20:11', /^Pela Lei 13.475, o corte é até 20:11 Brasília/],
  ['20:12', /^Pela Lei 13.475, o corte era até 20:11 Brasília/],
])(
  'under the operator profile shows the statutory cut-off too, at %s',
  async (now, expectedText) => {
    const adapters = await trackAirTaxiDuty({ ...AIR_TAXI_SETTINGS, ruleProfile: 'operator' });

    await moveClockTo(adapters, now);

    expect([getHeadline().props.children, screen.queryAllByText(expectedText).length]).toEqual([
      '22:30',
      1,
    ]);
  },
);

it('ends a split duty with its interruption', async () => {
  const adapters = await launchWithRoster([], '09:00', AIR_TAXI_SETTINGS);
  await fillSplitDuty('0600', '1000', '1500');
  await pressControl('Acompanhar');
  await moveClockTo(adapters, '18:00');

  await pressControl('Encerrar');

  expect(getStat('Jornada')).toHaveTextContent('Jornada10:00de 11:00');
});

it('ends when the same duty is saved from its tile', async () => {
  const adapters = await trackAirTaxiDuty();
  await moveClockTo(adapters, '17:00');
  await fillCrewDuty('1000', '1600');

  await saveAndReturnHome();

  expect(screen.getByText('até 04:30 +1 Brasília')).toBeVisible();
});

describe('over a duty of the roster', () => {
  it('asks, and keeps that duty when the member declines', async () => {
    const adapters = await createAdaptersWith([createThreeLegDuty()], '12:00');
    adapters.confirm.mockResolvedValue(false);
    await launchApp({ adapters, settings: AIRLINE_SETTINGS });
    await fillAirTaxi('1000');

    await pressControl('Acompanhar');
    await pressControl('Voltar');

    expect(screen.getByText('Última saída de BSB até')).toBeVisible();
  });

  it('replaces that duty, with "Desfazer"', async () => {
    await trackAirTaxiDuty(AIRLINE_SETTINGS, [createThreeLegDuty()]);

    await pressText('Desfazer');

    expect(screen.getByText('Última saída de BSB até')).toBeVisible();
  });
});

it.each([
  ['16:00', []],
  ['16:01', ['A apresentação foi em 10 mar, 10:00 Brasília, há 6:01.']],
])('at %s asks about the date of a 10:00 report with %j', async (now, expectedMessages) => {
  const adapters = await launchWithRoster([], now, AIR_TAXI_SETTINGS);
  await fillAirTaxi('1000');

  await pressControl('Acompanhar');

  expect(adapters.confirm.mock.calls.map(([{ message }]) => message)).toEqual(expectedMessages);
});
