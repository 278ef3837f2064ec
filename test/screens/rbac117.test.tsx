import { screen } from '@testing-library/react-native';
import {
  getHeadline,
  getStat,
  launchApp,
  pressControl,
  restartApp,
  selectZone,
  typeInto,
} from '@test/app/appDriver';

const TILE = 'RBAC 117 Jornada máx.';

async function openAppendix(appendix: string, reportTime: string) {
  const adapters = await launchApp({ settings: { hasAgreementAbove12Hours: true } });
  await pressControl(TILE);
  await pressControl(`Apêndice ${appendix}`);
  await typeInto('Apresentação', reportTime);
  return adapters;
}

describe('the first use', () => {
  it('preselects no appendix', async () => {
    await launchApp();
    await pressControl(TILE);

    expect(screen.getByText('Qual apêndice seu operador segue?')).toBeVisible();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('sends a crew without a GRF to Air Taxi', async () => {
    await launchApp();
    await pressControl(TILE);
    await pressControl('Táxi aéreo ou executiva sem GRF');

    expect(screen.getByRole('heading', { name: 'Táxi aéreo e executiva' })).toBeVisible();
  });

  it('remembers the answer across a restart', async () => {
    await restartApp(await openAppendix('B', '0800'));
    await pressControl(TILE);

    expect(screen.getByRole('heading', { name: 'RBAC 117 · Apêndice B' })).toBeVisible();
  });
});

describe('Appendix B', () => {
  it('reads Table B.1 for a single crew', async () => {
    await openAppendix('B', '0800');

    expect(getHeadline()).toHaveTextContent('20:30');
    expect(getStat('Voo máx.')).toHaveTextContent(/10:00$/);
    expect(screen.getByText(/exige convenção ou acordo coletivo/)).toBeVisible();
    expect(screen.queryByLabelText('Classe 3')).toBeNull();
  });

  it('subtracts an hour in the unknown state of acclimatisation', async () => {
    await openAppendix('B', '0800');
    await pressControl('Mais opções');
    await pressControl('Aclimatado');

    expect(getHeadline()).toHaveTextContent('19:30');
    expect(screen.getByText(/no máximo duas jornadas consecutivas/)).toBeVisible();
  });

  it('selects the row in the zone of acclimatisation, and shows local time', async () => {
    await openAppendix('B', '0800');
    await pressControl('Mais opções');
    await selectZone('Aclimatado em: Brasília', 'Rio Branco');

    expect(getStat('Jornada máx.')).toHaveTextContent(/11:00$/);
    expect(getHeadline()).toHaveTextContent('18:30');
  });

  it('reads Table B.2 with rest class 3 by default for an augmented crew', async () => {
    await openAppendix('B', '0800');
    await pressControl('Composta');

    expect(getStat('Jornada máx.')).toHaveTextContent(/14:00$/);
  });

  it('reads Table B.3 for cabin crew', async () => {
    await openAppendix('B', '0800');
    await pressControl('Composta');
    await pressControl('Mais opções');
    await pressControl('Comissário');

    expect(getStat('Jornada máx.')).toHaveTextContent(/15:00$/);
  });

  it("starts from the profile's role", async () => {
    await launchApp({ settings: { applicableRegulation: 'B', crewRole: 'cabin' } });
    await pressControl(TILE);
    await typeInto('Apresentação', '0800');
    await pressControl('Composta');

    expect(getStat('Jornada máx.')).toHaveTextContent(/15:00$/);
  });

  it('has no limit for an augmented crew on 4 legs', async () => {
    await openAppendix('B', '0800');
    await pressControl('Composta');
    await pressControl('Aumentar: Etapas');
    await pressControl('Aumentar: Etapas');

    expect(screen.getByText('Sem limite tabelado para esta combinação')).toBeVisible();
    expect(getHeadline()).toHaveTextContent('--:--');
  });
});

it('converts night time under Appendix A', async () => {
  await openAppendix('A', '1400');

  expect(getHeadline()).toHaveTextContent('21:53');
});

it('puts 06:00 in the night row under Appendix C', async () => {
  await openAppendix('C', '0600');

  expect(getHeadline()).toHaveTextContent('14:30');
});

it('gives two pilots 14 h under Appendix D', async () => {
  await openAppendix('D', '0600');
  await pressControl('2 pilotos');

  expect(getHeadline()).toHaveTextContent('19:18');
});

it('has no Appendix C limit 3 zones from the base', async () => {
  await openAppendix('C', '0800');
  await selectZone('Fuso de Apresentação: Brasília', 'Lisboa');

  expect(screen.getByText('Sem limite tabelado para esta combinação')).toBeVisible();
});

describe('applicableRegulation', () => {
  it('selects the appendix after a change in Ajustes', async () => {
    await openAppendix('B', '0900');
    await pressControl('Voltar');
    await pressControl('Ajustes');
    await pressControl('Seu perfil');
    await pressControl('Apêndice A');
    await pressControl('Salvar');
    await pressControl('Cálculos');
    await pressControl(TILE);
    await typeInto('Apresentação', '0900');

    expect(getHeadline()).toHaveTextContent('17:30');
  });

  it('is not changed by a look-up under another appendix', async () => {
    await launchApp({ settings: { applicableRegulation: 'B' } });
    await pressControl(TILE);
    await pressControl('Mais opções');
    await pressControl('A');
    await pressControl('Voltar');
    await pressControl(TILE);

    expect(screen.getByRole('heading', { name: 'RBAC 117 · Apêndice B' })).toBeVisible();
  });

  it('is named when the form differs from it', async () => {
    await launchApp({ settings: { applicableRegulation: 'B' } });
    await pressControl(TILE);
    await typeInto('Apresentação', '0900');
    await pressControl('Mais opções');
    await pressControl('A');

    expect(screen.getByText('10 mar · Apêndice A · fora do perfil')).toBeVisible();
    expect(screen.getByText('Este cálculo difere do seu perfil (Apêndice B).')).toBeVisible();
  });
});
