import { screen } from '@testing-library/react-native';
import { getHeadline, getStat, pressControl, restartApp, typeInto } from '@test/app/appDriver';
import { openLogbook, pressUndo } from '@test/logbook/logbookDriver';
import { LOGGED_DUTY, UNLOGGED_DUTY } from '@test/logbook/sampleLogbook';

const FIRST_LEG = /^8 de março, GRU a SDU/;
const SECOND_LEG = /^8 de março, SDU a GRU/;
const NIGHT_LEG = /^9 de março, BSB a GRU/;

async function openLeg(rowLabel: RegExp, settings = {}) {
  const adapters = await openLogbook([UNLOGGED_DUTY, LOGGED_DUTY], settings);
  await pressControl(rowLabel);
  await screen.findByLabelText('Decolagem');
  return adapters;
}

async function enterAircraft(registration: string, aircraftType: string, category: string) {
  await typeInto('Matrícula', registration);
  await typeInto('Tipo', aircraftType);
  await pressControl(category);
}

it('shows a corrected leg in the Diário', async () => {
  await openLeg(FIRST_LEG);
  await typeInto('Partida', '0850');
  await typeInto('Decolagem', '0905');
  await typeInto('Pouso', '0955');

  await pressControl('Salvar');

  expect(screen.getByLabelText(FIRST_LEG)).toHaveAccessibleName(/1:10 calço a calço, 0:50 no ar/);
});

it('undoes a correction', async () => {
  await openLeg(FIRST_LEG);
  await typeInto('Corte', '1010');
  await pressControl('Salvar');

  await pressUndo();

  expect(screen.getByLabelText(FIRST_LEG)).toHaveAccessibleName(/Corte 10:00/);
});

it.each([
  ['Decolagem', '0855', /Fora da ordem/],
  ['Corte', '1105', /atividade seguinte/],
  ['Tempo IFR', '101', /Maior que o tempo da etapa/],
])('refuses %s %s and keeps the form open', async (label, text, message) => {
  await openLeg(FIRST_LEG);
  await typeInto(label, text);

  await pressControl('Salvar');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('keeps the typed text after a failed write', async () => {
  const { storage } = await openLeg(FIRST_LEG);
  await typeInto('Observações', 'Chuva');
  storage.shouldFail = (method) => method === 'setItem';

  await pressControl('Salvar');

  expect(screen.getByLabelText('Observações')).toHaveDisplayValue('Chuva');
});

it('stays on an edited leg when discarding is declined', async () => {
  const { confirm } = await openLeg(FIRST_LEG);
  confirm.mockResolvedValue(false);
  await pressControl('Aumentar: Pousos');

  await pressControl('Voltar');

  expect(screen.getByLabelText('Decolagem')).toBeOnTheScreen();
});

it('keeps the instants when the clock changes', async () => {
  await openLeg(FIRST_LEG);
  await typeInto('Decolagem', '0910');
  await pressControl(/^Horários em: /);

  await pressControl('UTC');

  expect(screen.getByLabelText('Decolagem')).toHaveDisplayValue('12:10');
  expect(getHeadline()).toHaveTextContent('1:00');
});

it("shows cabin crew none of the pilots' fields", async () => {
  await openLeg(NIGHT_LEG, { crewRole: 'cabin' });

  expect(screen.queryByLabelText(/Comandante|Pousos|IFR|Noturno/)).toBeNull();
});

describe('the aircraft', () => {
  it('carries over to the next leg', async () => {
    await openLeg(FIRST_LEG);
    await enterAircraft('ptxyz', 'be58', 'Convencional');

    await pressControl('Salvar e próxima');

    expect(await screen.findByText('Etapa 2 de 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Matrícula')).toHaveDisplayValue('PT-XYZ');
  });

  it('gets its type and category from a remembered registration, after a restart', async () => {
    const adapters = await openLeg(FIRST_LEG);
    await enterAircraft('ptxyz', 'be58', 'Convencional');
    await pressControl('Salvar');
    await restartApp(adapters);
    for (const label of ['Escala', 'Diário', NIGHT_LEG]) await pressControl(label);

    await typeInto('Matrícula', 'pt-xyz');

    expect(screen.getByLabelText('Tipo')).toHaveDisplayValue('BE58');
    expect(screen.getByLabelText('Convencional')).toBeSelected();
  });

  it('does not pass its category on to an unknown type', async () => {
    await openLeg(NIGHT_LEG);

    await typeInto('Tipo', 'AS50');

    expect(screen.getByLabelText('Turboélice')).not.toBeSelected();
  });
});

describe('night figures', () => {
  async function overrideNight() {
    await openLeg(NIGHT_LEG);
    await pressControl('Noturno (sol)');
    await typeInto('Tempo noturno', '130');
    await pressControl('Diminuir: Pousos noturnos');
  }

  it('can be overridden', async () => {
    await overrideNight();

    await pressControl('Salvar');

    expect(screen.getByLabelText(NIGHT_LEG)).toHaveAccessibleName(/1 pouso · 1:30 noturno$/);
  });

  it('return to the computed ones', async () => {
    await overrideNight();

    await pressControl('Voltar ao calculado');

    expect(getStat('Noturno')).toHaveTextContent(/2:00/);
  });
});

it('stores the fields entered from the entry form with their duty', async () => {
  await openLeg(SECOND_LEG);
  await pressControl('Editar jornada');
  await pressControl('Diário de bordo');
  await typeInto('Nº do voo', 'la3001');
  await pressControl('Concluir');

  await pressControl('Salvar');

  expect(await screen.findByLabelText(SECOND_LEG)).toHaveAccessibleName(/LA3001/);
});
