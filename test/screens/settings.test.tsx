import { screen } from '@testing-library/react-native';
import {
  getHeadline,
  launchApp,
  pressControl,
  restartApp,
  submitField,
  typeInto,
} from '@test/app/appDriver';
import { fillAirTaxi } from '@test/app/forms';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

async function editSetting(row: string, field: string, text: string) {
  await pressControl(row);
  await typeInto(field, text);
  await submitField(field);
}

describe('the base', () => {
  it('starts as the device zone and does not follow it', async () => {
    const adapters = await launchApp();
    adapters.clock.deviceTimeZone = 'Europe/Lisbon';
    await restartApp(adapters);
    await fillAirTaxi('0600');

    expect(screen.getByText(/Sua base contratual fica no fuso de Brasília\?/)).toBeVisible();
  });

  it('is asked for on a result that depends on it', async () => {
    await launchApp();
    await fillAirTaxi('0600');

    expect(screen.getByText(/Sua base contratual/)).toBeVisible();
  });

  it('is not asked for again once confirmed', async () => {
    const adapters = await launchApp();
    await fillAirTaxi('0600');
    await pressControl('Confirmar');
    await restartApp(adapters);
    await fillAirTaxi('0600');

    expect(screen.queryByText(/base contratual/)).toBeNull();
  });

  it('has to be chosen on a phone set to UTC', async () => {
    const adapters = createFakeAdapters();
    adapters.clock.deviceTimeZone = 'UTC';
    await launchApp({ adapters });
    await fillAirTaxi('0600');

    expect(screen.queryByLabelText('Confirmar')).toBeNull();
    expect(screen.getByLabelText('Escolher a base')).toBeVisible();
  });
});

describe('post-flight time', () => {
  it.each(['29', '121', '4,5', ''])('rejects "%s"', async (text) => {
    await launchApp();
    await pressControl('Ajustes');
    await editSetting('Voo doméstico: 30 min', 'Minutos', text);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Digite um número inteiro de 30 a 120 min.',
    );
  });

  it.each([
    [true, 'Voo internacional: 30 min'],
    [false, 'Voo internacional: 45 min'],
  ])(
    'below 45 min international, with the SGRF answer %s, reads "%s"',
    async (hasSgrf, expectedRow) => {
      const adapters = await launchApp();
      adapters.confirm.mockResolvedValue(hasSgrf);
      await pressControl('Ajustes');
      await editSetting('Voo internacional: 45 min', 'Minutos', '30');
      await restartApp(adapters);
      await pressControl('Ajustes');

      expect(screen.getByLabelText(expectedRow)).toBeVisible();
    },
  );
});

describe('the operator profile', () => {
  beforeEach(async () => {
    await launchApp({ settings: { ruleProfile: 'operator' } });
    await pressControl('Ajustes');
    await pressControl('Valores do operador');
  });

  it('applies an edited duty limit', async () => {
    await editSetting('Simples: 13:00', 'Horas e minutos', '1200');
    await pressControl('Voltar');
    await pressControl('Cálculos');
    await fillAirTaxi('0600');

    expect(getHeadline()).toHaveTextContent('17:30');
  });

  it('rejects a minimum interruption above the maximum', async () => {
    await editSetting('Duração mínima: 3:00', 'Horas e minutos', '1001');

    expect(screen.getByRole('alert')).toHaveTextContent('Digite uma duração de 1:00 a 10:00.');
  });

  it('rejects a night window that starts when it ends', async () => {
    await editSetting('Início: 21:00', 'Horário local', '0500');

    expect(screen.getByRole('alert')).toHaveTextContent(/não podem ser iguais/);
  });

  it('asks whether a bare "22" for the night means hours or minutes', async () => {
    await editSetting('Início: 21:00', 'Horário local', '22');

    expect(screen.getByRole('alert')).toHaveTextContent('Horas ou minutos? Digite 2200 ou 0022.');
  });

  it('stores the counted share as a ratio', async () => {
    await editSetting('Parte computada: 50 %', 'Porcentagem', '55');

    expect(screen.getByLabelText('Parte computada: 55 %')).toBeVisible();
  });
});

describe('"Restaurar padrões"', () => {
  const settings = { postFlightDomesticMin: 40 };

  it('resets the preferences', async () => {
    await launchApp({ settings });
    await pressControl('Ajustes');
    await pressControl('Restaurar padrões');

    expect(screen.getByLabelText('Voo doméstico: 30 min')).toBeVisible();
  });

  it('changes nothing when declined', async () => {
    const adapters = await launchApp({ settings });
    adapters.confirm.mockResolvedValue(false);
    await pressControl('Ajustes');
    await pressControl('Restaurar padrões');

    expect(screen.getByLabelText('Voo doméstico: 40 min')).toBeVisible();
  });
});

it('applies the dark theme', async () => {
  await launchApp();
  await pressControl('Ajustes');
  await pressControl('Tema: Do sistema');
  await pressControl('Escuro');

  expect(screen.getByText('Tema')).toHaveStyle({ color: '#E4EDF4' });
});

it('states the rule editions and the privacy policy', async () => {
  await launchApp();
  await pressControl('Ajustes');
  await pressControl('Sobre o Calço');

  expect(screen.getByText(/RBAC 117 Emenda 01/)).toBeVisible();
  expect(screen.getByText(/não coleta dados/)).toBeVisible();
});
