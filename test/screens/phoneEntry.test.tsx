import '@test/native/androidPickerModules';
import '@test/native/asyncStorageModule';
import '../../index';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { pressControl } from '@test/app/appDriver';
import { fillCrewDuty } from '@test/app/forms';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

it('boots index.ts on the native adapters, and finds a saved duty after a restart', async () => {
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
  render(<Root />);
  await fillCrewDuty('0800', '1810');
  await pressControl('Salvar');
  await screen.findByLabelText('Salvo');

  screen.unmount();
  render(<Root />);
  await pressControl('Histórico');

  expect(await screen.findByText('10:40')).toBeVisible();
});
