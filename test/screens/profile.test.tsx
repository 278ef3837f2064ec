import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, pressControl, restartApp, typeInto } from '@test/app/appDriver';
import type { FakeAdapters } from '@test/fakes/createFakeAdapters';
import { AIRPORTS } from '@test/roster/generatorAirports';
import { AIRPORT_STRINGS } from '@/constants/strings/airports';
import { createStores } from '@/stores/createStores';

async function readSettings(adapters: FakeAdapters) {
  const { settings } = createStores(adapters);
  await settings.getState().load();
  return settings.getState().value;
}

async function selectBase(code: string) {
  await pressControl(/^Base contratual/);
  fireEvent.changeText(screen.getByLabelText(AIRPORT_STRINGS.searchLabel), code);
  await pressControl(new RegExp(`^${code}`));
}

describe('the set-up from Home', () => {
  let adapters: FakeAdapters;
  beforeEach(async () => {
    adapters = await launchApp();
  });

  it('stores every answer, with the zone of the base airport', async () => {
    await pressControl('Configurar');
    await pressControl('Comissário');
    await selectBase('SBEG');
    await pressControl('Apêndice B');
    await pressControl('Há acordo');
    await pressControl('Salvar');

    expect(await readSettings(adapters)).toMatchObject({
      crewRole: 'cabin',
      baseAirport: { icao: 'SBEG' },
      baseTimeZone: 'America/Manaus',
      isBaseTimeZoneConfirmed: true,
      isAirline: true,
      applicableRegulation: 'B',
      hasAgreementAbove12Hours: true,
    });
  });

  it('is not offered again once skipped', async () => {
    await pressControl('Agora não');
    await restartApp(adapters);

    expect(screen.queryByLabelText('Configurar')).toBeNull();
  });

  it('drops a regulation that the kind of operation cannot follow', async () => {
    await pressControl('Configurar');
    await pressControl('Apêndice A');
    await pressControl('Táxi aéreo e outras');
    await pressControl('Salvar');

    expect(await readSettings(adapters)).toMatchObject({ applicableRegulation: null });
  });

  it('does not ask for the agreement under Appendix A', async () => {
    await pressControl('Configurar');
    await pressControl('Apêndice A');

    expect(screen.queryByLabelText('Há acordo')).toBeNull();
  });

  it('stays open with its answers when the user declines to discard them', async () => {
    adapters.confirm.mockResolvedValue(false);
    await pressControl('Configurar');
    await pressControl('Apêndice C');
    await pressControl('Voltar');

    expect(screen.getByLabelText('Apêndice C')).toBeChecked();
  });

  it('closes when the user discards the answers', async () => {
    await pressControl('Configurar');
    await pressControl('Apêndice C');
    await pressControl('Voltar');
    await flushUpdates();

    expect(screen.queryByLabelText('Apêndice C')).toBeNull();
  });

  it('asks nothing on leaving after a save', async () => {
    await pressControl('Configurar');
    await pressControl('Apêndice C');
    await pressControl('Salvar');

    expect(adapters.confirm).not.toHaveBeenCalled();
  });
});

it('shows the kind of operation that a stored regulation implies', async () => {
  await launchApp({ settings: { applicableRegulation: 'law', isAirline: true } });

  await pressControl('Configurar');

  expect(screen.getByLabelText('Táxi aéreo e outras')).toBeChecked();
});

it('keeps every fact about the member on "Restaurar padrões"', async () => {
  const facts = {
    crewRole: 'cabin',
    baseAirport: AIRPORTS.GRU,
    isBaseTimeZoneConfirmed: true,
    isAirline: false,
    applicableRegulation: 'B',
    aircraftCategory: 'turboprop',
    hasAgreementAbove12Hours: true,
    isProfilePromptDismissed: true,
    ownAgreement: { restAfterStandbyMin: 720 },
    priorHours: { '2027-02': { flightMin: 3000 } },
  } as const;
  const adapters = await launchApp({ settings: { ...facts, defaultSpeedKt: 200 } });

  await pressControl('Ajustes');
  await pressControl('Restaurar padrões');

  expect(await readSettings(adapters)).toMatchObject({ ...facts, defaultSpeedKt: 400 });
});

describe('the own agreement', () => {
  let adapters: FakeAdapters;
  beforeEach(async () => {
    adapters = await launchApp();
    await pressControl('Ajustes');
    await pressControl('Acordo coletivo: Desligado');
  });

  it('stores only the rules that were filled in', async () => {
    await typeInto('De dia', '300');
    await typeInto('Jornada acima de', '1000');
    await typeInto('Repouso extra', '100');
    await typeInto('Monofolgas em 30 dias', '0');
    await pressControl('Salvar');

    expect((await readSettings(adapters)).ownAgreement).toEqual({
      maxGroundTimeByDayMin: 180,
      longDutyRest: { dutyThresholdMin: 600, extraRestMin: 60 },
      maxSingleDayOffCountIn30Days: 0,
    });
  });

  it.each([
    ['De dia', '3', 'Horas ou minutos? Digite 0300 ou 0003.'],
    ['De noite', '4900', 'Digite uma duração de 0:01 a 48:00.'],
    ['Repouso extra', '100', 'Preencha os dois campos, ou nenhum.'],
    ['Monofolgas em 30 dias', '40', 'Digite um número inteiro de 0 a 15 folgas.'],
  ])('refuses "%s" typed as %s', async (label, text, expectedMessage) => {
    await typeInto(label, text);
    await pressControl('Salvar');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('says why it does not save, since the field in error may be out of view', async () => {
    await typeInto('Repouso extra', '100');

    await pressControl('Salvar');

    expect(screen.getByText('Corrija os campos marcados.')).toBeOnTheScreen();
  });
});
