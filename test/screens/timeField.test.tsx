import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getHeadline, launchApp, pressControl, selectZone, typeInto } from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

const MARCH_12_EPOCH_DAY = Date.UTC(2027, 2, 12) / 86_400_000;

async function openAirTaxi(clock: { nowUtc?: string; deviceTimeZone?: string } = {}) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.clock, clock);
  await launchApp({ adapters, settings: { baseTimeZone: 'America/Sao_Paulo' } });
  await pressControl('Táxi aéreo e executiva');
  return adapters;
}

describe('typing', () => {
  it.each(['0600', '600', '6:00', '06:00', '6h', '06H00', ' 6:00 '])(
    'reads "%s" as 06:00',
    async (text) => {
      await openAirTaxi();
      await typeInto('Apresentação', text);

      expect(screen.getByLabelText('Apresentação')).toHaveDisplayValue('06:00');
      expect(getHeadline()).toHaveTextContent('16:30');
    },
  );

  it.each(['2400', '1260', '6:3', '6.30', 'abc'])(
    'rejects "%s" and shows no result',
    async (text) => {
      await openAirTaxi();
      await typeInto('Apresentação', '0600');
      await typeInto('Apresentação', text);

      expect(
        screen.getAllByText('Digite um horário de 00:00 a 23:59, como 0630.')[0],
      ).toBeVisible();
      expect(getHeadline()).toHaveTextContent('--:--');
      expect(screen.getByLabelText('Salvar')).toBeDisabled();
    },
  );

  it.each(['18', '183'])(
    'shows neither a result nor an error at "%s", on the way to 18:30',
    async (text) => {
      await openAirTaxi();
      fireEvent(screen.getByLabelText('Apresentação'), 'focus');
      fireEvent.changeText(screen.getByLabelText('Apresentação'), text);

      expect(getHeadline()).toHaveTextContent('--:--');
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );
});

describe('the date, at 16:29', () => {
  it('is today for a time that passed less than 12 h ago', async () => {
    await openAirTaxi();
    await typeInto('Apresentação', '0600');

    expect(screen.getByLabelText('Data de Apresentação: Hoje, 10 mar')).toBeVisible();
  });

  it('is tomorrow for a time that is nearer then', async () => {
    await openAirTaxi();
    await typeInto('Apresentação', '0400');

    expect(screen.getByLabelText('Data de Apresentação: Amanhã, 11 mar')).toBeVisible();
  });

  it('does not change with the crew type', async () => {
    await openAirTaxi();
    await typeInto('Apresentação', '0400');
    await pressControl('Revezamento');

    expect(screen.getByLabelText('Data de Apresentação: Amanhã, 11 mar')).toBeVisible();
  });

  it('is renamed "Ontem" after midnight, without an edit', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const adapters = await openAirTaxi();
    await typeInto('Apresentação', '1500');
    adapters.clock.nowUtc = '2027-03-11T03:01:00.000Z';
    act(() => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
        listener('active');
      }
    });

    expect(screen.getByLabelText('Data de Apresentação: Ontem, 10 mar')).toBeVisible();
  });

  it('switches to the other occurrence with one chip', async () => {
    await openAirTaxi();
    await typeInto('Apresentação', '0600');
    await pressControl('Mudar a data para Amanhã, 11 mar');

    expect(screen.getByText('início em 13:31')).toBeVisible();
  });

  it('comes from the native picker', async () => {
    await openAirTaxi();
    await pressControl('Data de Apresentação: Hoje, 10 mar');
    fireEvent(screen.getByTestId('date-time-picker'), 'pick', {
      epochDay: MARCH_12_EPOCH_DAY,
      minuteOfDay: 0,
    });

    expect(screen.getByLabelText('Data de Apresentação: 12 mar')).toBeVisible();
  });
});

it('takes the time from the native picker', async () => {
  await openAirTaxi();
  await pressControl('Escolher no relógio: Apresentação');
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', { epochDay: 0, minuteOfDay: 360 });

  expect(getHeadline()).toHaveTextContent('16:30');
});

it('fills in the current minute on "Agora"', async () => {
  await openAirTaxi({ nowUtc: '2027-03-10T19:29:45.000Z' });
  await pressControl('Agora: Apresentação');

  expect(screen.getByLabelText('Apresentação')).toHaveDisplayValue('16:29');
});

describe('UTC entry', () => {
  it('keeps the local zone for the ground night window', async () => {
    await openAirTaxi();
    await selectZone('Fuso de Apresentação: Brasília', 'UTC');
    await typeInto('Apresentação', '1300');

    expect(screen.getByLabelText('Local: Brasília')).toBeVisible();
    expect(getHeadline()).toHaveTextContent('20:11');
  });

  it('is not assumed to be the local zone on a phone set to UTC', async () => {
    await openAirTaxi({ deviceTimeZone: 'UTC' });

    expect(screen.getByLabelText('Fuso de Apresentação: Brasília')).toBeVisible();
  });
});

describe('daylight saving in New York', () => {
  describe.each([
    ['skipped', '2027-03-14T12:00:00.000Z', '0230', /não existe nesta data/],
    ['repeated', '2027-11-07T12:00:00.000Z', '0130', /ocorre duas vezes/],
  ])('a %s time', (_, nowUtc, text, expectedMessage) => {
    beforeEach(async () => {
      await openAirTaxi({ nowUtc, deviceTimeZone: 'America/New_York' });
      await typeInto('Apresentação', text);
    });

    it('gets a message that names the cause', () => {
      expect(screen.getAllByText(expectedMessage)[0]).toBeVisible();
    });

    it('can be retyped in UTC', async () => {
      await pressControl('Digitar em UTC');

      expect(screen.getByLabelText('Fuso de Apresentação: UTC')).toBeVisible();
      expect(screen.getByLabelText('Apresentação')).toHaveDisplayValue('');
    });
  });
});

it('pins a one-line result while the keyboard is open', async () => {
  const keyboardState = jest.mocked(useKeyboardState);
  const closedKeyboard = keyboardState.getMockImplementation();
  keyboardState.mockImplementation((selector) => selector?.({ isVisible: true, height: 300 }));
  await openAirTaxi();
  await typeInto('Apresentação', '0600');

  expect(screen.getByTestId('pinned-result')).toHaveTextContent(/^16:30corte até/);
  keyboardState.mockImplementation(closedKeyboard);
});

it('asks whether a bare "18" means hours or minutes', async () => {
  await openAirTaxi();
  await typeInto('Apresentação', '18');

  expect(screen.getByRole('alert')).toHaveTextContent('Horas ou minutos? Digite 1800 ou 0018.');
  expect(getHeadline()).toHaveTextContent('--:--');
});

it('reads a bare "45" as 00:45', async () => {
  await openAirTaxi();
  await typeInto('Apresentação', '45');

  expect(screen.getByLabelText('Apresentação')).toHaveDisplayValue('00:45');
});

it('keeps the instant of "Agora" when the zone changes', async () => {
  await openAirTaxi();
  await pressControl('Agora: Apresentação');
  await selectZone('Fuso de Apresentação: Brasília', 'UTC');

  expect(screen.getByLabelText('Apresentação')).toHaveDisplayValue('19:29');
});
