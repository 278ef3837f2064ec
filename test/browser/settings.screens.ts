import { openApp, openConfiguredApp, pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';

test('first launch', async ({ page }) => {
  await openApp(page);
  await captureScene(page, 'home-first-launch');
});

test('Settings', async ({ page }) => {
  await openConfiguredApp(page);
  await pressControl(page, 'Ajustes');
  await captureScene(page, 'settings');
  await captureScene(page, 'settings-end', { scrollTo: 'Exibição' });
  await pressControl(page, 'Voo doméstico: 30 min');
  await typeInto(page, 'Minutos', '20');
  await pressControl(page, 'Salvar');
  await captureScene(page, 'settings-invalid');
  await pressControl(page, 'Cancelar');
  await pressControl(page, 'Valores do operador');
  await captureScene(page, 'operator-profile');
  await pressControl(page, 'Voltar');
  await pressControl(page, 'Sobre o Calço');
  await captureScene(page, 'about');
  await pressControl(page, 'Voltar');
  await pressControl(page, 'Restaurar padrões');
  await captureScene(page, 'settings-restore-confirmation');
});
