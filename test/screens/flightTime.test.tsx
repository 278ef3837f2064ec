import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  getFigure,
  getHeadline,
  getResultCardQueries,
  getStat,
  pressControl,
  restartApp,
  selectZone,
  submitField,
  typeInto,
} from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createStoredAdapters } from '@test/logbook/createStoredAdapters';
import {
  chooseAirport,
  chooseZoneByAirport,
  enterLeg,
  openTool,
} from '@test/logbook/logbookDriver';

const WARNING = 'Tempo menor que a distância à velocidade informada';

/** Opens the screen on the morning after the reference flights of 21 June 2026. */
function openFlightTime(settings?) {
  const adapters = createFakeAdapters();
  adapters.clock.nowUtc = '2026-06-22T12:00:00.000Z';
  return openTool(/^Tempo de voo/, { adapters, settings });
}

const enterDuskLeg = () => enterLeg('1930', '2350', ['SBRF', 'SBEG']);

async function submitSpeed(text: string) {
  await pressControl(/^Velocidade média: /);
  await typeInto('Velocidade (kt)', text);
  fireEvent(screen.getByLabelText('Velocidade (kt)'), 'submitEditing');
  await flushUpdates();
}

async function enterSunTimes(sunrise: string, sunset: string) {
  await typeInto('Nascer do sol', sunrise);
  await typeInto('Pôr do sol', sunset);
}

function listStoredEnds(storage) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith('calculation:'))
    .map(([, text]) => JSON.parse(text).value.inputs.endUtc.slice(11, 16));
}

describe('automatic mode', () => {
  it('shows the figures, the transition and the light at both ends', async () => {
    await openFlightTime();

    await enterDuskLeg();

    expect(getHeadline()).toHaveTextContent('4:20');
    expect(getStat('Diurno')).toHaveTextContent(/1:481\.80 h/);
    expect(getStat('Noturno')).toHaveTextContent(/2:322\.53 h/);
    expect(getResultCardQueries().getByText('1532 NM · crepúsculo civil')).toBeOnTheScreen();
    expect(getResultCardQueries().getByText('21:18')).toBeOnTheScreen();
    expect(getFigure('Partida')).toHaveTextContent(/De dia/);
    expect(getFigure('Corte')).toHaveTextContent(/À noite/);
    expect(getFigure('Corte (Manaus)')).toHaveTextContent(/19:50/);
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('lists both transitions of a flight through the night', async () => {
    await openFlightTime();

    await enterLeg('1900', '0630', ['SBGR', 'EDDF']);

    expect(getResultCardQueries().getByText(/^anoitece \d\d:\d\d$/)).toBeOnTheScreen();
    expect(getResultCardQueries().getByText(/^amanhece \d\d:\d\d \+1$/)).toBeOnTheScreen();
  });

  it('prompts for airports or Manual while an airport is missing', async () => {
    await openFlightTime();

    await enterLeg('1930', '2350', ['SBRF']);

    expect(
      getResultCardQueries().getByText(/Escolha a origem e o destino.*Manual/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Salvar')).toBeDisabled();
  });

  it('warns when the time is below distance / speed', async () => {
    await openFlightTime();
    await enterDuskLeg();

    await submitSpeed('300');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('refuses a speed above 600 kt', async () => {
    await openFlightTime();

    await submitSpeed('601');

    expect(screen.getByRole('alert')).toHaveTextContent(/80 a 600 kt/);
  });

  it('rolls an earlier end over to the next day', async () => {
    await openFlightTime();

    await enterLeg('2300', '0115', ['SBSP', 'SBRJ']);

    expect(getHeadline()).toHaveTextContent('2:15');
    expect(getResultCardQueries().getByText('01:15 +1 UTC')).toBeOnTheScreen();
  });

  it('reports equal start and end', async () => {
    await openFlightTime();

    await enterLeg('1930', '1930');

    expect(getResultCardQueries().getByRole('alert')).toHaveTextContent(/depois do inicial/);
  });

  it('warns of a leg far too long for its distance', async () => {
    await openFlightTime();

    await enterLeg('0130', '0120', ['SBGO', 'SBBR']);

    expect(getResultCardQueries().getByText(/^23:50 é tempo demais para 88 NM/)).toBeOnTheScreen();
  });

  it('gives each clock its own date', async () => {
    await openFlightTime();

    await enterLeg('0030', '0130', ['SBSP', 'SBRJ']);

    expect(getFigure('Data')).toHaveTextContent(/22 jun \(UTC\)/);
    expect(getFigure('Partida (Brasília)')).toHaveTextContent(/21 jun, 21:30/);
  });

  it('swaps the airports', async () => {
    await openFlightTime();
    await enterDuskLeg();

    await pressControl('Inverter origem e destino');

    expect(screen.getByLabelText('De SBEG para SBRF')).toBeOnTheScreen();
  });

  it('adds the two-decimal value on a tie minute when decimalPlaces is 1', async () => {
    await openFlightTime({ decimalPlaces: 1 });

    await enterLeg('1200', '1345', ['SBSP', 'SBRJ']);

    expect(getResultCardQueries().getByText('1.7 h (1.75)')).toBeOnTheScreen();
  });
});

describe('manual mode', () => {
  it('reads every time in the zone of the origin', async () => {
    await openFlightTime();
    await pressControl('Manual');
    await chooseAirport('Origem', 'SBEG');

    await enterLeg('1700', '1930');
    await enterSunTimes('0600', '1800');

    expect(getStat('Noturno')).toHaveTextContent(/1:30/);
    expect(getFigure('Partida (UTC)')).toHaveTextContent(/21:00/);
  });

  it('converts times typed in UTC when the origin sets the zone', async () => {
    await openFlightTime();
    await enterLeg('0100', '0410', ['SBRF']);

    await pressControl('Manual');

    expect(screen.getByLabelText('Partida')).toHaveDisplayValue('22:00');
    expect(screen.getByLabelText('Corte')).toHaveDisplayValue('01:10');
    expect(screen.getByLabelText('Data de Partida: Ontem, 21 jun')).toBeOnTheScreen();
    expect(screen.getByText(/Horários convertidos/)).toBeOnTheScreen();
  });

  it('moves all four times together when the origin sets the zone', async () => {
    await openFlightTime();
    await pressControl('Manual');
    await enterLeg('2000', '2230');
    await enterSunTimes('0900', '2100');

    await chooseAirport('Origem', 'SBSP');

    expect(screen.getByLabelText('Pôr do sol')).toHaveDisplayValue('18:00');
    expect(getStat('Noturno')).toHaveTextContent(/1:30/);
  });

  it('shows decimal parts that add up to the total', async () => {
    await openFlightTime({ decimalPlaces: 1 });
    await pressControl('Manual');
    await enterLeg('2020', '2140');

    await enterSunTimes('0900', '2100');

    expect(getStat('Diurno')).toHaveTextContent(/0:400\.6 h/);
    expect(getStat('Noturno')).toHaveTextContent(/0:400\.7 h/);
  });

  describe('with UTC chosen', () => {
    async function enterUtcLeg() {
      const adapters = await openFlightTime();
      await pressControl('Manual');
      await chooseAirport('Origem', 'SBSP');
      await chooseAirport('Destino', 'SBRJ');
      await selectZone(/^Fuso de Partida/, 'UTC');
      await enterLeg('2000', '2100');
      await enterSunTimes('0900', '2100');
      return adapters;
    }

    it('keeps UTC for the next leg', async () => {
      await enterUtcLeg();

      await pressControl('Próxima etapa');

      expect(screen.getByLabelText('Fuso dos horários: UTC')).toBeOnTheScreen();
    });

    it('keeps UTC on the next visit, whatever the origin', async () => {
      await restartApp(await enterUtcLeg());
      await pressControl(/^Tempo de voo/);

      await chooseAirport('Origem', 'SBEG');

      expect(screen.getByLabelText('Fuso dos horários: UTC')).toBeOnTheScreen();
    });
  });

  it('finds a zone by airport code', async () => {
    await openFlightTime();
    await pressControl('Manual');

    await chooseZoneByAirport(/^Fuso de Partida/, 'SBTT');

    expect(screen.getByLabelText(/^Fuso dos horários: Eirunep/)).toBeOnTheScreen();
  });

  it.each([
    ['0600', '', /Digite os horários do nascer/],
    ['0600', '0600', /mesmo horário/],
    ['0600', '2500', /00:00 a 23:59/],
  ])('gives no result for sunrise %j and sunset %j', async (sunrise, sunset, message) => {
    await openFlightTime();
    await pressControl('Manual');
    await enterLeg('1700', '1930');

    await enterSunTimes(sunrise, sunset);

    expect(getResultCardQueries().getByText(message)).toBeOnTheScreen();
  });
});

describe('next leg', () => {
  it('starts from the destination with empty times once the leg is saved', async () => {
    const { confirm } = await openFlightTime();
    await enterDuskLeg();
    await pressControl('Salvar');

    await pressControl('Próxima etapa');

    expect(confirm).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Origem: SBEG')).toBeOnTheScreen();
    expect(screen.getByLabelText('Destino: Escolher')).toBeOnTheScreen();
    expect(screen.getByLabelText('Partida')).toHaveDisplayValue('');
  });

  it('dates the next start after the previous end', async () => {
    await openFlightTime();
    await enterDuskLeg();
    await pressControl(/^Data de Partida/);
    const epochDay = Date.UTC(2026, 5, 10) / 86_400_000;
    fireEvent(screen.getByTestId('date-time-picker'), 'pick', { epochDay, minuteOfDay: 0 });
    await pressControl('Próxima etapa');

    await typeInto('Partida', '0040');

    expect(screen.getByLabelText('Data de Partida: 11 jun')).toBeOnTheScreen();
  });

  it('names an overlap with the previous leg, and keeps its date', async () => {
    await openFlightTime();
    await enterLeg('2050', '2150', ['SBSP', 'SBRJ']);
    await pressControl('Próxima etapa');

    await enterLeg('2145', '2300');

    expect(getResultCardQueries().getByText(/etapa anterior.*21:50 UTC/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Data de Partida: Ontem, 21 jun')).toBeOnTheScreen();
  });

  it('stores no future leg when its confirmation is declined', async () => {
    const { confirm, storage } = await openFlightTime();
    await enterLeg('2050', '2150', ['SBSP', 'SBRJ']);
    await pressControl('Próxima etapa');
    await enterLeg('2000', '2100');
    await chooseAirport('Destino', 'SBSP');
    confirm.mockResolvedValue(false);

    await pressControl('Salvar');

    expect(confirm.mock.lastCall[0].message).toContain('22 jun, 21:00 UTC');
    expect(listStoredEnds(storage)).toEqual([]);
  });

  it('keeps an unsaved leg when the confirmation is declined', async () => {
    const { confirm } = await openFlightTime();
    confirm.mockResolvedValue(false);
    await enterDuskLeg();

    await pressControl('Próxima etapa');

    expect(confirm).toHaveBeenCalledTimes(1);
    expect(getHeadline()).toHaveTextContent('4:20');
  });
});

describe('a leg corrected after it was saved', () => {
  it.each([
    ['Substituir', ['23:55']],
    ['Manter as duas', ['23:50', '23:55']],
    ['Cancelar', ['23:50']],
  ])('on %s stores the legs that end at %j', async (answer, expectedEnds) => {
    const { storage } = await openFlightTime();
    await enterDuskLeg();
    await pressControl('Salvar');
    await typeInto('Corte', '2355');
    await pressControl('Salvar');

    await pressControl(answer);

    expect(listStoredEnds(storage)).toEqual(expectedEnds);
  });
});

describe('going back', () => {
  it('stays on an unsaved leg when discarding is declined', async () => {
    const { confirm } = await openFlightTime();
    confirm.mockResolvedValue(false);
    await typeInto('Partida', '1930');

    await pressControl('Voltar');

    expect(screen.getByLabelText('Partida')).toHaveDisplayValue('19:30');
  });

  it('does not ask about a saved leg', async () => {
    const { confirm } = await openFlightTime();
    await enterDuskLeg();
    await pressControl('Salvar');

    await pressControl('Voltar');

    expect(confirm).not.toHaveBeenCalled();
  });
});

describe('saved record', () => {
  async function saveAndReopenLeg() {
    const adapters = await openFlightTime();
    await enterDuskLeg();
    await pressControl('Salvar');
    adapters.clock.nowUtc = '2026-12-01T12:00:00.000Z';
    await restartApp(adapters);
    await pressControl('Histórico');
    await pressControl(/^SBRF . SBEG.*2:32 noturno/);
  }

  it('reopens read-only after a restart with its figures and curve', async () => {
    await saveAndReopenLeg();

    expect(getStat('Noturno')).toHaveTextContent(/2:32/);
    expect(getFigure('Data')).toHaveTextContent(/21 jun/);
    expect(screen.getByLabelText(/^Altura do sol/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Partida')).toBeNull();
  });

  it('duplicates into the form with its date and airports', async () => {
    await saveAndReopenLeg();

    await pressControl('Duplicar');

    expect(screen.getByLabelText('Partida')).toHaveDisplayValue('19:30');
    expect(screen.getByLabelText('Origem: SBRF')).toBeOnTheScreen();
    expect(getStat('Noturno')).toHaveTextContent(/2:32/);
  });
});

describe('remembered choices', () => {
  it('keeps the basis, the speed and the zone across a restart', async () => {
    const adapters = await openFlightTime();
    await selectZone(/^Fuso de Partida/, 'Manaus');
    await pressControl('Decolagem e pouso');
    await submitSpeed('140');

    await restartApp(adapters);
    await pressControl(/^Tempo de voo/);

    expect(screen.getByLabelText('Fuso de Decolagem: Manaus')).toBeOnTheScreen();
    expect(screen.getByLabelText('Velocidade média: 140 kt')).toBeOnTheScreen();
  });

  it('lists a recent airport after a restart', async () => {
    const adapters = await openFlightTime();
    await chooseAirport('Origem', 'SBRF');
    await restartApp(adapters);
    await pressControl(/^Tempo de voo/);

    await pressControl(/^Destino: /);

    expect(screen.getByLabelText(/^SBRF, /)).toBeOnTheScreen();
  });

  it('yields to a default speed that was set after it', async () => {
    await openFlightTime();
    await submitSpeed('140');
    for (const label of ['Voltar', 'Ajustes', /^Velocidade/]) await pressControl(label);
    await typeInto('Nós', '250');
    await submitField('Nós');

    for (const label of ['Cálculos', /^Tempo de voo/]) await pressControl(label);

    expect(screen.getByLabelText('Velocidade média: 250 kt')).toBeOnTheScreen();
  });

  it('yields to restored defaults, although they equal the settings', async () => {
    await openTool('Ajustes', { adapters: createStoredAdapters() });

    for (const label of ['Restaurar padrões', 'Cálculos', /^Tempo de voo/])
      await pressControl(label);

    expect(screen.getByLabelText('Velocidade média: 400 kt')).toBeOnTheScreen();
    expect(screen.getByLabelText(/: Crepúsculo civil$/)).toBeOnTheScreen();
  });
});
