import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '@test/app/appDriver';

// jest-expo's window is 750 dp wide, like a phone in landscape.
it('gives the dialog a fixed width, which both layers of an iOS Surface take', async () => {
  await launchApp();
  await pressControl('Ajustes');

  await pressControl('Tema: Do sistema');

  const outerLayer = screen.queryByTestId('modal-surface-outer-layer');
  expect(outerLayer ?? screen.getByTestId('modal-surface')).toHaveStyle({ width: 420 });
});
