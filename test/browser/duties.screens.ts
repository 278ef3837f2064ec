import {
  openApp,
  openConfiguredApp,
  pressControl,
  saveCalculation,
  test,
  typeInto,
} from './appFixture';
import { captureScene } from './captureScene';

test.beforeEach(({ page }) => openConfiguredApp(page));

test('Split Duty', async ({ page }) => {
  await pressControl(page, 'Interrupção de jornada');
  await typeInto(page, 'Apresentação', '0600');
  await typeInto(page, 'Início da interrupção', '1000');
  await typeInto(page, 'Fim da interrupção', '1200');
  await captureScene(page, 'split-invalid', { scrollTo: 'Corte dos motores até' });
  await typeInto(page, 'Fim da interrupção', '1500');
  await captureScene(page, 'split-latest-cutoff', { scrollTo: 'Corte dos motores até' });
  await typeInto(page, 'Corte final', '2100');
  await captureScene(page, 'split-exceeded', { scrollTo: 'Excedida em 2:26' });
  await captureScene(page, 'split-breakdown', { scrollTo: 'Condições' });
});

test('Crew Duty', async ({ page }) => {
  await pressControl(page, 'Jornada realizada');
  await typeInto(page, 'Apresentação', '2000');
  await typeInto(page, 'Corte final', '0410');
  await captureScene(page, 'crew-duty-result');
  await pressControl(page, 'Regulamento: Escolher');
  await pressControl(page, 'Apêndice B');
  await pressControl(page, 'Salvar');
  await typeInto(page, 'Corte final', '0800');
  await captureScene(page, 'crew-duty-findings');
  await pressControl(page, 'Repouso após a jornada');
  await captureScene(page, 'crew-duty-rest', { scrollTo: 'Como foi calculado' });
});

test('Crew Rest', async ({ page }) => {
  await pressControl(page, 'Descanso a bordo');
  await typeInto(page, 'Decolagem', '2200');
  await typeInto(page, 'Tempo de voo', '100');
  await captureScene(page, 'crew-rest-invalid', { scrollTo: 'Descanso por pessoa' });
  await typeInto(page, 'Tempo de voo', '630');
  await captureScene(page, 'crew-rest-result', { scrollTo: 'Descanso por pessoa' });
  await captureScene(page, 'crew-rest-slots', { scrollTo: 'Turnos de descanso' });
});

test('History', async ({ page }) => {
  async function saveCalculatorResult(tile: string, times: Record<string, string>) {
    await pressControl(page, tile);
    for (const [label, text] of Object.entries(times)) await typeInto(page, label, text);
    await saveCalculation(page);
    await pressControl(page, 'Voltar');
  }
  await pressControl(page, 'Histórico');
  await captureScene(page, 'history-empty');
  await pressControl(page, 'Fazer um cálculo');
  await page.clock.setSystemTime(new Date('2027-02-26T22:00:00Z'));
  await saveCalculatorResult('Descanso a bordo', { Decolagem: '2200', 'Tempo de voo': '1100' });
  await page.clock.setSystemTime(new Date('2027-03-06T22:00:00Z'));
  await saveCalculatorResult('Jornada realizada', { Apresentação: '0800', 'Corte final': '1810' });
  await page.clock.setSystemTime(new Date('2027-03-09T00:45:00Z'));
  await saveCalculatorResult('Interrupção de jornada', {
    Apresentação: '0600',
    'Início da interrupção': '1000',
    'Fim da interrupção': '1500',
    'Corte final': '2100',
  });
  await page.clock.setSystemTime(new Date('2027-03-10T19:29:00Z'));
  await saveCalculatorResult('Táxi aéreo e executiva', { Apresentação: '1000' });
  await openApp(page);
  await pressControl(page, 'Histórico');
  await captureScene(page, 'history-list');
  await pressControl(page, 'Voos');
  await captureScene(page, 'history-empty-filter');
  await pressControl(page, 'Todos');
  await pressControl(page, /^Táxi aéreo, /);
  await captureScene(page, 'record-read-only');
  await pressControl(page, 'Renomear');
  await captureScene(page, 'record-rename');
  await pressControl(page, 'Cancelar');
  await pressControl(page, 'Excluir');
  await captureScene(page, 'history-undo');
});
