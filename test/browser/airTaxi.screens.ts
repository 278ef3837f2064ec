import { openApp, pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';

test('first launch and Air Taxi', async ({ page }) => {
  await openApp(page);
  await captureScene(page, 'home-first-launch');
  await pressControl(page, 'Confirmar');
  await pressControl(page, 'Táxi aéreo e executiva');
  await captureScene(page, 'air-taxi-incomplete');
  await typeInto(page, 'Apresentação', '1000');
  await captureScene(page, 'air-taxi-result');
});
