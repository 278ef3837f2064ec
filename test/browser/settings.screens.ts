import { openApp, openConfiguredApp, pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';

test('first launch', async ({ page }) => {
  await openApp(page);
  await captureScene(page, 'home-first-launch');
});

test('Profile', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Configurar');
  await captureScene(page, 'profile-empty');
  await pressControl(page, /^Base contratual/);
  await page.getByRole('textbox').fill('SBSP');
  await pressControl(page, /^SBSP/);
  await pressControl(page, 'Apêndice B');
  await captureScene(page, 'profile-airline');
  await pressControl(page, 'Táxi aéreo e outras');
  await captureScene(page, 'profile-air-taxi', { scrollTo: 'Sua operação' });
});

test('own agreement', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Ajustes');
  await pressControl(page, 'Acordo coletivo: Desligado');
  await typeInto(page, 'De dia', '300');
  await typeInto(page, 'Repouso extra', '100');
  await pressControl(page, 'Salvar');
  await captureScene(page, 'own-agreement');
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
