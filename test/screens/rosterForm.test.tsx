import { screen } from '@testing-library/react-native';
import { getHeadline, pressControl, pressText, restartApp, typeInto } from '@test/app/appDriver';
import {
  editDay,
  matchDay,
  openRoster,
  pickDate,
  saveEntry,
  typeLeg,
} from '@test/rosterForm/rosterDriver';
import { EARLY_DUTY, LONG_DUTY, SAMPLE_MONTH } from '@test/rosterForm/sampleMonth';

async function startDuty(day: number, reportTime: string) {
  await pressControl(matchDay(day));
  await typeInto('Apresentação', reportTime);
}

describe('adding', () => {
  it('shows a duty of another month in that month after the save', async () => {
    await openRoster([]);
    await startDuty(15, '0900');
    await typeLeg(1, '0945 BSB 1130');
    await pickDate('Apresentação', '2027-05-04');

    await saveEntry();

    expect(await screen.findByLabelText(/^4 de maio, GRU · BSB, 09:00 a 12:00/)).toBeVisible();
  });

  it('shows the row of a past day that would be folded', async () => {
    await openRoster(SAMPLE_MONTH.filter(({ id }) => id !== 'day-9'));
    await startDuty(9, '1200');
    await typeLeg(1, '1245 CGH 1315');

    await saveEntry();

    expect(await screen.findByText('GRU · CGH')).toBeVisible();
  });

  it('remembers the clock and the kind of code across a restart', async () => {
    const adapters = await openRoster([]);
    await pressControl(matchDay(15));
    await pressControl('Horários em: Hora local');
    await pressControl('UTC');
    await typeInto('Apresentação', '1200');
    await typeLeg(1, '1245 SBBR 1430');
    await saveEntry();

    await restartApp(adapters);
    await pressControl('Escala');

    expect(await screen.findByLabelText(/^15 de março, SBGR · SBBR, 12:00 a 15:00/)).toBeVisible();
  });

  it('names a short rest as soon as the report is typed', async () => {
    await openRoster([LONG_DUTY]);

    await startDuty(11, '1015');

    expect(screen.getByTestId('draft-status')).toHaveTextContent(/a partir de 10:45/);
  });

  it('keeps the typed text when the save fails', async () => {
    const { storage } = await openRoster([]);
    await startDuty(15, '0900');
    await typeLeg(1, '0945 BSB 1130');
    storage.shouldFail = (method) => method === 'setItem';

    await saveEntry();

    expect(await screen.findByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Corte, Etapa 1')).toHaveDisplayValue('11:30');
  });

  it('saves leave over several days', async () => {
    await openRoster([]);
    await pressControl(matchDay(15));
    await pressControl('Férias');
    await pickDate('Fim', '2027-03-25');

    await saveEntry();

    expect(await screen.findAllByLabelText(/de março, Férias ou licença$/)).toHaveLength(10);
  });
});

describe('messages at the field', () => {
  it.each([
    ['0845 BSB 1130', /^Saída: fica antes do horário anterior/],
    ['0945 QQQ 1130', /^Destino: código não encontrado/],
    ['0945 SDU 0935', /23:50/],
  ])('names the mistake in the leg %s', async (line, expectedMessage) => {
    await openRoster([]);
    await startDuty(15, '0900');

    await typeLeg(1, line);

    expect(screen.getAllByText(expectedMessage).at(-1)).toBeVisible();
  });

  it('names an overlap with another entry', async () => {
    await openRoster([LONG_DUTY]);
    await pressControl('Adicionar à escala');

    await typeInto('Apresentação', '1500');

    expect(screen.getByText('Coincide com outra programação da escala.')).toBeVisible();
  });

  it('names a missing value instead of saving', async () => {
    await openRoster([]);
    await startDuty(15, '0900');

    await saveEntry();

    expect(screen.getByText('Saída: informe o horário.')).toBeVisible();
  });

  it('names the folded option that prevents the save', async () => {
    await openRoster([LONG_DUTY]);
    await editDay(10);
    await pressControl('Tripulação, interrupção e atraso');
    await typeInto('Início da interrupção', '1550');
    await pressControl('Tripulação, interrupção e atraso');

    await saveEntry();

    expect(screen.getByText('Confira: fim da interrupção')).toBeVisible();
  });

  it('offers UTC for a time that daylight saving skips', async () => {
    await openRoster([]);
    await pressControl(matchDay(28));
    await typeInto('Origem, Etapa 1', 'LIS');

    await typeInto('Apresentação', '0130');

    expect(screen.getByText(/horário de verão/)).toBeVisible();
    expect(screen.getByLabelText('Digitar em UTC')).toBeVisible();
  });

  it('gives no cut-off while a leg is invalid', async () => {
    await openRoster([LONG_DUTY]);
    await editDay(10);

    await typeInto('Saída, Etapa 2', '1100');

    expect(screen.getByTestId('draft-status')).not.toHaveTextContent(/Corte até/);
  });
});

describe('editing', () => {
  it("returns to the entry's screen with the new margin", async () => {
    await openRoster([LONG_DUTY]);
    await editDay(10);
    await typeInto('Corte, Etapa 3', '2140');

    await saveEntry();

    expect(await screen.findByText('excede 0:10')).toBeVisible();
  });

  it('undoes a saved edit', async () => {
    await openRoster([LONG_DUTY]);
    await editDay(10);
    await typeInto('Corte, Etapa 3', '2140');
    await saveEntry();

    await pressText('Desfazer');

    expect(await screen.findByText('margem 0:25')).toBeVisible();
  });

  it('follows an entry that moves to another year', async () => {
    await openRoster([LONG_DUTY]);
    await editDay(10);
    await pickDate('Apresentação', '2025-06-04');

    await saveEntry();

    expect(await screen.findByRole('heading', { name: 'Quarta, 4 jun 2025' })).toBeVisible();
  });

  it('adds a leg from the last destination', async () => {
    await openRoster([EARLY_DUTY]);
    await pressControl(matchDay(11));
    await pressControl('Adicionar etapa');
    await typeLeg(3, '1600 SDU 1700');

    await saveEntry();

    expect(await screen.findByLabelText(/^GRU a SDU, 16:00 a 17:00/)).toBeVisible();
  });

  it('duplicates an entry to the next free day', async () => {
    await openRoster([LONG_DUTY, EARLY_DUTY]);
    await pressControl(matchDay(10));
    await pressControl('Duplicar');

    await saveEntry();

    expect(await screen.findAllByLabelText(/^1[02] de março, GRU · BSB · REC · GRU/)).toHaveLength(
      2,
    );
  });

  it('shortens the limit by a delayed report', async () => {
    await openRoster([LONG_DUTY]);
    await editDay(10);
    await pressControl('Tripulação, interrupção e atraso');
    await typeInto('Apresentação original', '0630');

    await saveEntry();

    // Table B.1 gives 11 h to three legs from 06:30, which is lower than the 13 h from 09:00.
    expect(getHeadline()).toHaveTextContent('19:30');
  });

  it.each([
    ['B', 'Composta', 'Classe 1'],
    ['D', 'Simples', '2 pilotos'],
    ['E', 'Simples', 'Jornada longa'],
  ] as const)(
    'under Appendix %s, offers a %s crew the input %s',
    async (applicableRegulation, crewLabel, expectedLabel) => {
      await openRoster([LONG_DUTY], { applicableRegulation });
      await editDay(10);

      await pressControl('Tripulação, interrupção e atraso');
      await pressControl(crewLabel);

      expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    },
  );
});

describe('leaving', () => {
  it('keeps an edited form when the user declines to discard it', async () => {
    const { confirm } = await openRoster([]);
    confirm.mockResolvedValue(false);
    await startDuty(15, '0900');

    await pressControl('Voltar');

    expect(screen.getByLabelText('Apresentação')).toHaveDisplayValue('09:00');
  });

  it('asks nothing when no field has changed', async () => {
    const { confirm } = await openRoster([LONG_DUTY]);
    await editDay(10);
    await typeInto('Apresentação', '0900');

    await pressControl('Voltar');

    expect(confirm).not.toHaveBeenCalled();
  });
});
