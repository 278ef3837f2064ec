import { screen } from '@testing-library/react-native';
import { getHeadline, launchApp, pressControl } from '@test/app/appDriver';
import { fillAirTaxi } from '@test/app/forms';

it('recovers from a render error on "Voltar ao início"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const adapters = await launchApp();
  const getDeviceTimeZone = jest
    .spyOn(adapters.clock, 'getDeviceTimeZone')
    .mockImplementation(() => {
      throw new Error('Simulated render error');
    });
  await pressControl('Táxi aéreo e executiva');
  expect(screen.getByText('Algo deu errado')).toBeVisible();

  getDeviceTimeZone.mockRestore();
  consoleError.mockRestore();
  await pressControl('Voltar ao início');
  await fillAirTaxi('0600');

  expect(getHeadline()).toHaveTextContent('16:30');
});
