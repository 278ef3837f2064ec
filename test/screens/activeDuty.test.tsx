import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  getHeadline,
  getStat,
  launchApp,
  pressControl,
  pressText,
  restartApp,
  selectZone,
} from '@test/app/appDriver';
import { fillAirTaxi, fillSplitDuty } from '@test/app/forms';
import type { AppSettings } from '@/models/settings';

/** Tracks a 10:00 report, whose latest cut-off is 20:11 in Brasília (23:11 UTC). */
async function trackDuty(settings?: Partial<AppSettings>) {
  const adapters = await launchApp({ settings });
  await fillAirTaxi('1000');
  await pressControl('Acompanhar');
  return adapters;
}

function getCountdown() {
  return screen.getByTestId('active-duty-figure');
}

function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('appears on Home with a countdown and a marker for now', async () => {
  await trackDuty();

  expect(getCountdown()).toHaveTextContent('3:42');
  expect(screen.getByTestId('now-marker')).toBeVisible();
});

it.each([
  ['2027-03-10T12:59:00.000Z', '0:01', 'para o início'],
  ['2027-03-10T22:11:00.000Z', '1:00', 'restantes'],
  ['2027-03-10T22:12:00.000Z', '0:59', 'Menos de 1 h para o último corte.'],
  ['2027-03-10T23:12:00.000Z', '0:01', 'O horário do último corte já passou.'],
])('after a restart at %s shows %s and "%s"', async (nowUtc, expectedCountdown, expectedText) => {
  const adapters = await trackDuty();
  adapters.clock.nowUtc = nowUtc;
  await restartApp(adapters);

  expect(getCountdown()).toHaveTextContent(expectedCountdown);
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('recomputes the countdown after a night in the background', async () => {
  const adapters = await trackDuty();
  adapters.clock.nowUtc = '2027-03-11T09:11:00.000Z';
  returnToForeground();

  expect(getCountdown()).toHaveTextContent('10:00');
  expect(screen.getByText('Limite vencido')).toBeVisible();
});

it('keeps its own zone when the device zone changes', async () => {
  const adapters = await trackDuty();
  adapters.clock.deviceTimeZone = 'Europe/Lisbon';
  returnToForeground();

  expect(screen.getByText('19:29 · 19:29 UTC')).toBeVisible();
  expect(screen.getByText('20:11')).toBeVisible();
  expect(getCountdown()).toHaveTextContent('3:42');
});

it('shows the statutory cut-off under the operator profile', async () => {
  await trackDuty({ ruleProfile: 'operator' });

  expect(screen.getByText('Pela Lei 13.475, o corte é até 20:11 Brasília.')).toBeVisible();
});

it('offers to undo its replacement by another duty', async () => {
  await trackDuty();
  await fillSplitDuty('0600', '1000', '1500');
  await pressControl('Acompanhar');
  expect(getCountdown()).toHaveTextContent('2:23');

  await pressText('Desfazer');

  expect(getCountdown()).toHaveTextContent('3:42');
});

it('leaves Home on "Deixar de acompanhar"', async () => {
  await trackDuty();
  await pressControl('Detalhes');
  await pressControl('Deixar de acompanhar');

  expect(screen.getByRole('heading', { name: 'Calço' })).toBeVisible();
  expect(screen.queryByTestId('active-duty-figure')).toBeNull();
});

describe('"Encerrar"', () => {
  it('opens Crew Duty with the report and the current time', async () => {
    await trackDuty();
    await pressControl('Encerrar');

    expect(screen.getByLabelText('Corte final')).toHaveDisplayValue('16:29');
    expect(getHeadline()).toHaveTextContent('6:59');
  });

  it('leaves lastCutoffUtc empty long after the limit', async () => {
    const adapters = await trackDuty();
    adapters.clock.nowUtc = '2027-03-11T12:00:00.000Z';
    await pressControl('Encerrar');

    expect(screen.getByLabelText('Corte final')).toHaveDisplayValue('');
  });

  it('shows the finished duty and the next report once saved', async () => {
    await trackDuty({ applicableRegulation: 'law' });
    await pressControl('Encerrar');
    await pressControl('Salvar');

    expect(screen.getByText('Jornada encerrada')).toBeVisible();
    expect(
      screen.getByText('Próxima apresentação a partir de 11 mar, 04:59 Brasília.'),
    ).toBeVisible();
  });
});

it('turns the statutory warning into an error once that cut-off has passed', async () => {
  const adapters = await trackDuty({ ruleProfile: 'operator' });
  adapters.clock.nowUtc = '2027-03-10T23:12:00.000Z';
  returnToForeground();

  expect(screen.getByRole('alert')).toHaveTextContent(/o corte era até 20:11 Brasília/);
});

describe('the Crew Duty form that "Encerrar" opens', () => {
  it("applies the tracked duty's regulation instead of the setting", async () => {
    const adapters = await trackDuty({ applicableRegulation: 'B' });
    adapters.clock.nowUtc = '2027-03-11T00:11:00.000Z';
    await pressControl('Encerrar');

    // 11:41 elapsed is 12:09 counted: 16 h under art. 48, but 12 h under B117.23.
    expect(getStat('Repouso mín.')).toHaveTextContent(/16:00$/);
  });

  it('keeps the instant of the suggested cut-off when its zone changes', async () => {
    await trackDuty();
    await pressControl('Encerrar');
    await selectZone('Fuso de Corte final: Brasília', 'Manaus');

    expect(screen.getByLabelText('Corte final')).toHaveDisplayValue('15:29');
    expect(getHeadline()).toHaveTextContent('6:59');
  });

  it("keeps a split duty's final cut-off", async () => {
    await launchApp();
    await fillSplitDuty('0600', '1000', '1500', '1600');
    await pressControl('Acompanhar');
    await pressControl('Encerrar');

    expect(screen.getByLabelText('Corte final')).toHaveDisplayValue('16:00');
  });
});
