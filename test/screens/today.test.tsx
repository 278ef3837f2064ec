import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  flushUpdates,
  getHeadline,
  getResultCardQueries,
  getStat,
  launchApp,
  pressControl,
  pressText,
  restartApp,
  typeInto,
} from '@test/app/appDriver';
import {
  AIR_TAXI_SETTINGS,
  AIRLINE_SETTINGS,
  createDayTrip,
  createDuty,
  createGroundDuty,
  createLeg,
  createOpenDuty,
  createPeriodEntry,
  createThreeLegDuty,
} from '@test/today/dutyBuilders';
import { createAdaptersWith, launchWithRoster, moveClockTo } from '@test/today/launchWithRoster';

const NEXT_DUTY = createDuty('03-11 11:00', [createLeg('GRU-CNF', '03-11 11:45', '03-11 13:00')]);

async function pressMenuAction(label: string) {
  await pressControl('Mais ações');
  await pressControl(label);
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('shows no card for an empty roster', async () => {
  await launchWithRoster([]);

  expect(screen.queryByTestId('result-card')).toBeNull();
});

it('shows the report, first leg and cut-off of the next duty', async () => {
  await launchWithRoster([createThreeLegDuty()], '07:00');

  expect(screen.getByTestId('result-card')).toHaveTextContent(
    /em 2:0009:00.*Primeira etapaGRU.*BSBSaída09:45Corte até21:30/,
  );
});

describe('during a duty', () => {
  it('leads with the latest off-block, its margin and its limit', async () => {
    await launchWithRoster([createThreeLegDuty()]);

    expect(screen.getByTestId('result-card')).toHaveTextContent(
      /Última saída de REC até.*margem 0:2518:10.*Limite: jornada, máximo de 13:00.*Reapresentação10:45 \+1/,
    );
  });

  it('keeps a recorded off-block across a restart', async () => {
    const adapters = await launchWithRoster([createThreeLegDuty()], '18:00');
    await pressControl('Saí agora');

    await restartApp(adapters);

    expect(screen.getByTestId('result-card')).toHaveTextContent(/margem 0:1021:30.*previsto 21:20/);
  });

  it('undoes a recorded off-block', async () => {
    await launchWithRoster([createThreeLegDuty()], '17:40');
    await pressControl('Saí agora');

    await pressText('Desfazer');

    expect(getResultCardQueries().getByText(/prevista 17:45/)).toBeVisible();
  });

  it('applies a delay once when it is pressed again during the write', async () => {
    await launchWithRoster([createThreeLegDuty()]);
    await pressControl('Atraso');
    const option = screen.getByLabelText('Atraso de 0:15, para 18:00');

    fireEvent.press(option);
    fireEvent.press(option);
    await flushUpdates();

    expect(screen.getByText('Atraso registrado')).toBeOnTheScreen();
  });

  it('takes a typed delay', async () => {
    await launchWithRoster([createThreeLegDuty()]);
    await pressControl('Atraso');
    await pressControl('Outro');
    await typeInto('Duração do atraso', '020');

    await pressControl('Aplicar');

    expect(getResultCardQueries().getByText(/prevista 18:05/)).toBeVisible();
  });

  it('says at once that a delay breaks the next duty', async () => {
    await launchWithRoster([createThreeLegDuty(), NEXT_DUTY]);
    await pressControl('Atraso');

    await pressControl('Atraso de 0:15, para 18:00');

    expect(screen.getByTestId('finding-alert')).toHaveTextContent(
      /Amanhã: faltam 0:30 de repousoApresente-se a partir de 11:30/,
    );
  });

  it('keeps the card as it was when the write fails', async () => {
    const adapters = await launchWithRoster([createThreeLegDuty()]);
    adapters.storage.shouldFail = (method) => method === 'setItem';

    await pressControl('Saí agora');

    expect(screen.getByLabelText('Saí agora')).toBeVisible();
  });

  it('drops the last leg', async () => {
    await launchWithRoster([createThreeLegDuty()], '12:00');

    await pressMenuAction('Cancelar REC-GRU');

    expect(getHeadline()).toHaveTextContent('18:50');
  });

  it('brings back a leg that was assumed to have been flown', async () => {
    await launchWithRoster([createThreeLegDuty()], '11:40');

    await pressControl('Ainda não saí');

    expect(getResultCardQueries().getByText('Não cabe na jornada')).toBeVisible();
  });

  it('states the accommodation that an interruption needs', async () => {
    await launchWithRoster([createDayTrip()], '09:30', AIR_TAXI_SETTINGS);

    await pressMenuAction('Iniciar interrupção');

    expect(
      screen.getByText(/interrupção de 09:30 a 19:29\. Exige quarto individual/),
    ).toBeVisible();
  });

  it('offers no interruption under Appendix A', async () => {
    await launchWithRoster([createDayTrip()], '09:30', {
      ...AIRLINE_SETTINGS,
      applicableRegulation: 'A',
    });

    await pressControl('Mais ações');

    expect(screen.queryByLabelText('Iniciar interrupção')).toBeNull();
  });

  it('counts the rest from the end that the member gives', async () => {
    await launchWithRoster([createDayTrip()], '12:00', AIR_TAXI_SETTINGS);

    await pressMenuAction('Encerrar a jornada agora');

    expect(getStat('Jornada')).toHaveTextContent('Jornada5:00de 11:00');
  });
});

it('drops "+1" from a cut-off once midnight has passed', async () => {
  const adapters = await launchWithRoster([createOpenDuty('19:00')], '23:59');

  await moveClockTo(adapters, '03-11 00:00');

  expect(getResultCardQueries().queryByText('+1')).toBeNull();
});

it.each([
  [
    'standby',
    createPeriodEntry('standby', '02:00', '14:00'),
    /Apresentação · Hoje.*11:00.*Corte até19:00/,
  ],
  ['reserve', createGroundDuty('reserve', '09:00', '15:00'), /Corte dos motores até.*21:30/],
])('turns a %s into a duty on "Fui acionado"', async (_kind, entry, expectedText) => {
  await launchWithRoster([entry], '09:30');

  await pressControl('Fui acionado');

  expect(screen.getByTestId('result-card')).toHaveTextContent(expectedText);
});

it('gives no figure while a month of the roster is unread', async () => {
  const earlierDuty = createDuty('02-10 09:00', [
    createLeg('GRU-BSB', '02-10 10:00', '02-10 12:00'),
  ]);
  const adapters = await createAdaptersWith([earlierDuty, createThreeLegDuty()]);
  adapters.storage.shouldFail = (_method, key) => key?.startsWith('roster:2027-02') ?? false;

  await launchApp({ adapters, settings: AIRLINE_SETTINGS });

  expect([screen.queryByTestId('result-card'), screen.queryAllByRole('alert').length]).toEqual([
    null,
    1,
  ]);
});

it('names a zone that the device lacks, instead of a figure', async () => {
  const summary = { timeZone: 'Mars/Olympus', isInternational: false };

  await launchWithRoster([createOpenDuty('09:00', { summary })]);

  expect(screen.getByRole('alert')).toHaveTextContent(/não reconhece o fuso Mars\/Olympus/);
});

describe('"Copiar resumo"', () => {
  it("puts the day's times, legs and totals on the clipboard", async () => {
    const adapters = await launchWithRoster([createThreeLegDuty()], '18:00');
    await pressControl('Saí agora');

    await pressMenuAction('Copiar resumo');

    expect(adapters.clipboard.copyText.mock.calls[0][0].split('\n')).toEqual([
      'Jornada de 10 mar (Apêndice B)',
      'Horários: Brasília',
      'Apresentação: 09:00',
      'GRU-BSB: 09:45 a 11:30 (1:45)',
      'BSB-REC: 12:40 a 15:20 (2:40)',
      'REC-GRU: 18:00 a 21:20 (3:20; saída real; previsto 17:45 a 21:05)',
      'Corte dos motores até: 21:30',
      'Fim da jornada: 21:50',
      'Jornada: 12:50 de 13:00',
      'Voo: 7:45 de 9:30',
      'Repouso mínimo: 13:40; reapresentação a partir de 11 mar, 11:30 Brasília',
    ]);
  });

  it('says when the clipboard refuses the text', async () => {
    const adapters = await launchWithRoster([createThreeLegDuty()]);
    adapters.clipboard.copyText.mockRejectedValue(new Error('Denied'));

    await pressMenuAction('Copiar resumo');

    expect(screen.getByText('Não foi possível copiar. Tente de novo.')).toBeOnTheScreen();
  });
});
