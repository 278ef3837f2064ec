import { openConfiguredApp, pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';

test.beforeEach(({ page }) => openConfiguredApp(page));

test('Air Taxi', async ({ page }) => {
  await pressControl(page, 'Táxi aéreo e executiva');
  await captureScene(page, 'air-taxi-incomplete');
  await typeInto(page, 'Apresentação', '2575');
  await captureScene(page, 'air-taxi-invalid');
  await typeInto(page, 'Apresentação', '1000');
  await captureScene(page, 'air-taxi-result');
  await captureScene(page, 'air-taxi-breakdown', { scrollTo: 'Como foi calculado' });
  await pressControl(page, 'Última saída');
  await typeInto(page, 'Duração da última etapa', '145');
  await pressControl(page, 'Extensão do comandante');
  await pressControl(page, 'Repouso após a jornada');
  await captureScene(page, 'air-taxi-secondary-figures', { scrollTo: 'Última saída' });
  await pressControl(page, 'Operador');
  await pressControl(page, 'Revezamento');
  await captureScene(page, 'air-taxi-operator', { scrollTo: 'Corte dos motores até' });
});

test('zone picker and UTC entry', async ({ page }) => {
  await pressControl(page, 'Táxi aéreo e executiva');
  await pressControl(page, 'Fuso de Apresentação: Brasília');
  await captureScene(page, 'zone-picker');
  await typeInto(page, 'Cidade, estado ou aeródromo', 'zzzzz');
  await captureScene(page, 'zone-picker-empty');
  await typeInto(page, 'Cidade, estado ou aeródromo', 'zulu');
  await pressControl(page, /^UTC: /);
  await typeInto(page, 'Apresentação', '2300');
  await captureScene(page, 'air-taxi-utc-entry');
});

test('RBAC 117', async ({ page }) => {
  await pressControl(page, 'RBAC 117 Jornada máx.');
  await captureScene(page, 'rbac-appendix-question');
  await pressControl(page, 'Apêndice B');
  await typeInto(page, 'Apresentação', '0800');
  await captureScene(page, 'rbac-b-result');
  await pressControl(page, 'Revezamento');
  await pressControl(page, 'Aclimatado');
  await captureScene(page, 'rbac-b-double', { scrollTo: 'Etapas' });
  await captureScene(page, 'rbac-b-breakdown', { scrollTo: 'Condições' });
  await pressControl(page, 'C');
  await captureScene(page, 'rbac-c-no-row', { scrollTo: 'Corte dos motores até' });
  await pressControl(page, 'Simples');
  await pressControl(page, 'D');
  await captureScene(page, 'rbac-d-result', { scrollTo: 'Corte dos motores até' });
});

test('RBAC 117 far from the base', async ({ page }) => {
  await pressControl(page, 'RBAC 117 Jornada máx.');
  await pressControl(page, 'Apêndice B');
  await typeInto(page, 'Apresentação', '0800');
  await pressControl(page, 'Fuso de Apresentação: Brasília');
  await typeInto(page, 'Cidade, estado ou aeródromo', 'frankfurt');
  await pressControl(page, /^Frankfurt: UTC/);
  await captureScene(page, 'rbac-acclimatisation-question');
  await pressControl(page, 'Escolher no relógio: Apresentação');
  await captureScene(page, 'time-picker');
});

test('Appendix E', async ({ page }) => {
  await pressControl(page, 'Apêndice E Jatos privados');
  await captureScene(page, 'appendix-e-blocked');
  await pressControl(page, 'Operador com treinamento e autorização');
  await typeInto(page, 'Apresentação', '1300');
  await pressControl(page, 'Calcular');
  await captureScene(page, 'appendix-e-ended-by-wocl', { scrollTo: 'Corte dos motores até' });
  await typeInto(page, 'Apresentação', '2000');
  await captureScene(page, 'appendix-e-in-wocl', { scrollTo: 'Corte dos motores até' });
});
