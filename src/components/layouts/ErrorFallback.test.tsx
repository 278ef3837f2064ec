import { screen } from '@testing-library/react-native';
import { getHeadline, launchApp, pressControl } from '@test/app/appDriver';
import { fillAirTaxi } from '@test/app/forms';

beforeEach(async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const adapters = await launchApp();
  const getDeviceTimeZone = jest
    .spyOn(adapters.clock, 'getDeviceTimeZone')
    .mockImplementation(() => {
      throw new Error('Simulated render error');
    });
  await pressControl('Táxi aéreo e executiva');
  getDeviceTimeZone.mockRestore();
  consoleError.mockRestore();
});

it('replaces a screen whose render throws', () => {
  expect(screen.getByText('Algo deu errado')).toBeVisible();
});

it('recovers from a render error on "Voltar ao início"', async () => {
  await pressControl('Voltar ao início');
  await fillAirTaxi('0600');

  expect(getHeadline()).toHaveTextContent('16:30');
});
