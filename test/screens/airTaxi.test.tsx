import { screen } from '@testing-library/react-native';
import {
  getFigure,
  getHeadline,
  getResultCardQueries,
  getStat,
  launchApp,
  pressControl,
  restartApp,
  typeInto,
} from '@test/app/appDriver';
import { fillAirTaxi } from '@test/app/forms';
import type { AppSettings } from '@/models/settings';

async function openAirTaxi(reportTime: string, settings?: Partial<AppSettings>) {
  const adapters = await launchApp({ settings });
  await fillAirTaxi(reportTime);
  return adapters;
}

describe('the result', () => {
  it('follows the law by default', async () => {
    await openAirTaxi('0600');

    expect(getHeadline()).toHaveTextContent('16:30');
    expect(getStat('Jornada máx.')).toHaveTextContent(/11:00$/);
    expect(getStat('Voo máx.')).toHaveTextContent(/9:30$/);
  });

  it('shows the night conversion in the breakdown', async () => {
    await openAirTaxi('1000');

    expect(getHeadline()).toHaveTextContent('20:11');
    expect(getFigure('Trabalho noturno (2:11), convertido')).toHaveTextContent(/2:30$/);
  });

  it('warns of the statutory cut-off under the operator profile', async () => {
    await openAirTaxi('0600', { ruleProfile: 'operator' });

    expect(screen.getByText('Pela Lei 13.475, o corte é até 16:30 Brasília.')).toBeVisible();
  });

  it('shows UTC first when timeDisplay is utc', async () => {
    await openAirTaxi('0600', { timeDisplay: 'utc' });

    expect(getHeadline()).toHaveTextContent('19:30');
    expect(screen.getByText('UTC · 16:30 Brasília')).toBeVisible();
  });

  it('marks a cut-off on the next day with +1', async () => {
    await openAirTaxi('1800');

    expect(getHeadline()).toHaveTextContent('03:11');
    expect(getResultCardQueries().getByText('+1')).toBeVisible();
  });

  it('follows a change of aircraftCategory from its chip', async () => {
    await openAirTaxi('0600');
    await pressControl('Mais opções');
    await pressControl('Aeronave: Jato');
    await pressControl('Helicóptero');

    expect(getStat('Voo máx.')).toHaveTextContent(/8:00$/);
  });
});

describe('the countdown, at 16:29', () => {
  it.each([
    ['1700', 'início em 0:31'],
    ['1000', 'faltam 3:42'],
    ['0530', 'vencido há 0:29'],
  ])('reads, for a report at %s, "%s"', async (reportTime, expectedText) => {
    await openAirTaxi(reportTime);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('a double crew', () => {
  it('locks the international switch on', async () => {
    await openAirTaxi('0600');
    await pressControl('Revezamento');

    expect(screen.getByRole('switch', { name: 'Voo internacional', checked: true })).toBeDisabled();
    expect(getHeadline()).toHaveTextContent('22:30');
  });

  it('gets a warning instead under the operator profile', async () => {
    await openAirTaxi('0600', { ruleProfile: 'operator' });
    await pressControl('Revezamento');

    expect(screen.getByRole('switch', { name: 'Voo internacional', checked: false })).toBeEnabled();
    expect(screen.getByText(/Revezamento só é permitido em voo internacional/)).toBeVisible();
  });
});

describe('the secondary figures', () => {
  it('stay open, with their values, while the report is retyped', async () => {
    await openAirTaxi('0600');
    await pressControl('Última saída');
    await typeInto('Duração da última etapa', '145');
    await pressControl('Extensão do comandante');
    await typeInto('Apresentação', '1000');

    expect(getFigure('Sair até')).toHaveTextContent(/18:26 Brasília$/);
    expect(getFigure('Corte com extensão até')).toHaveTextContent(/21:03 Brasília$/);
  });

  it('subtract the last leg from the cut-off for the latest departure', async () => {
    await openAirTaxi('1000');
    await pressControl('Última saída');
    await typeInto('Duração da última etapa', '145');

    expect(getFigure('Sair até')).toHaveTextContent(/18:26 Brasília$/);
  });

  it('refuse a last leg above the flight time limit', async () => {
    await openAirTaxi('0600');
    await pressControl('Última saída');
    await typeInto('Duração da última etapa', '931');

    expect(screen.getByText('Esta etapa sozinha passa do tempo máximo de voo.')).toBeVisible();
  });

  it('convert night time within the extension, and leave the headline unchanged', async () => {
    await openAirTaxi('1000');
    await pressControl('Extensão do comandante');

    expect(getFigure('Corte com extensão até')).toHaveTextContent(/21:03 Brasília$/);
    expect(getHeadline()).toHaveTextContent('20:11');
  });

  it('add 2 h of rest per zone from 3 zones on', async () => {
    await openAirTaxi('0600');
    await pressControl('Repouso após a jornada');
    for (let pressCount = 0; pressCount < 3; pressCount++)
      await pressControl('Aumentar: Fusos cruzados');

    expect(getFigure('Repouso mínimo')).toHaveTextContent(/18:00$/);
    expect(getFigure('Reapresentação')).toHaveTextContent(/11 mar, 11:00 Brasília$/);
  });
});

it('remembers the crew type across a restart', async () => {
  const adapters = await openAirTaxi('0600');
  await pressControl('Composta');
  await restartApp(adapters);
  await pressControl('Táxi aéreo e executiva');

  expect(screen.getByRole('radio', { name: 'Composta' })).toBeChecked();
});
