import type { Page } from '@playwright/test';
import { AIRPORTS } from '../roster/generatorAirports';
import { openApp, openConfiguredApp, pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';
import { openAppWith } from './openAppWith';

const CARD = { scrollTo: 'Corte dos motores até' };
const APPENDIX_B = {
  applicableRegulation: 'B',
  baseAirport: AIRPORTS.GRU,
  isBaseTimeZoneConfirmed: true,
} as const;

async function selectZone(page: Page, chipLabel: string, zoneLabel: string) {
  await pressControl(page, chipLabel);
  await typeInto(page, 'Cidade, estado ou aeródromo', zoneLabel);
  await page
    .getByLabel(new RegExp(`^${zoneLabel}: UTC`))
    .first()
    .click();
}

test('Air Taxi', async ({ page }) => {
  await openConfiguredApp(page);
  await pressControl(page, 'Táxi aéreo e executiva');
  await captureScene(page, 'air-taxi-incomplete');
  await typeInto(page, 'Apresentação', '2575');
  await captureScene(page, 'air-taxi-invalid');
  await typeInto(page, 'Apresentação', '1000');
  await captureScene(page, 'air-taxi-result');
  await pressControl(page, 'Última saída');
  await typeInto(page, 'Duração da última etapa', '145');
  await captureScene(page, 'air-taxi-departure', { scrollTo: 'Mais opções' });
  await pressControl(page, 'Extensão do comandante');
  await pressControl(page, 'Repouso após a jornada');
  await pressControl(page, 'Regras aplicadas');
  await captureScene(page, 'air-taxi-secondary-figures', { scrollTo: 'Repouso após a jornada' });
  await pressControl(page, 'Operador');
  await pressControl(page, 'Revezamento');
  await captureScene(page, 'air-taxi-operator', CARD);
});

test('zone picker and UTC entry', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Táxi aéreo e executiva');
  await pressControl(page, 'Fuso de Apresentação: Brasília');
  await captureScene(page, 'zone-picker');
  await typeInto(page, 'Cidade, estado ou aeródromo', 'zzzzz');
  await captureScene(page, 'zone-picker-empty');
  await typeInto(page, 'Cidade, estado ou aeródromo', 'zulu');
  await pressControl(page, /^UTC: /);
  await typeInto(page, 'Apresentação', '2300');
  await captureScene(page, 'air-taxi-utc-entry');
  await pressControl(page, 'Escolher no relógio: Apresentação');
  await captureScene(page, 'time-picker');
});

test('RBAC 117', async ({ page }) => {
  await openConfiguredApp(page);
  await pressControl(page, 'RBAC 117 Jornada máx.');
  await captureScene(page, 'rbac-appendix-question');
  await pressControl(page, 'Apêndice B');
  await typeInto(page, 'Apresentação', '0800');
  await captureScene(page, 'rbac-b-agreement-question');
  await pressControl(page, 'Mais opções');
  await typeInto(page, 'Sobreaviso desde', '2330');
  await captureScene(page, 'rbac-b-options', { scrollTo: 'Mais opções' });
  await pressControl(page, 'Revezamento');
  await captureScene(page, 'rbac-b-double', CARD);
  await captureScene(page, 'rbac-b-breakdown', { scrollTo: 'Última saída' });
  await pressControl(page, 'C');
  await captureScene(page, 'rbac-c-no-row', CARD);
});

test('RBAC 117 far from the base', async ({ page }) => {
  await openAppWith(page, { settings: APPENDIX_B });
  await pressControl(page, 'RBAC 117 Jornada máx.');
  await typeInto(page, 'Apresentação', '0800');
  await selectZone(page, 'Fuso de Apresentação: Brasília', 'Lisboa');
  await captureScene(page, 'rbac-trip-question', CARD);
  await pressControl(page, 'Voo internacional');
  await typeInto(page, 'Saída da base', '0600');
  await typeInto(page, 'Duração do último repouso', '1200');
  await captureScene(page, 'rbac-trip-answered', { scrollTo: 'Sua aclimatação depende da viagem' });
});

test('a report inside a rest, under another regulation than the profile', async ({ page }) => {
  const summary = {
    timeZone: 'America/Sao_Paulo',
    isInternational: false,
    cutoffUtc: '2027-03-10T11:30:00.000Z',
  };
  const duty = {
    kind: 'duty',
    id: 'night',
    reportUtc: '2027-03-10T05:00:00.000Z',
    crewType: 'single',
    activities: [],
    summary,
  };
  await openAppWith(page, { settings: APPENDIX_B, entries: [duty] });
  await pressControl(page, 'Táxi aéreo e executiva');
  await typeInto(page, 'Apresentação', '1800');
  await captureScene(page, 'limit-in-rest');
  await captureScene(page, 'limit-findings', { scrollTo: 'Mais opções' });
});

test('Appendix E', async ({ page }) => {
  await openConfiguredApp(page);
  await pressControl(page, 'Apêndice E Jatos privados');
  await captureScene(page, 'appendix-e-blocked');
  await pressControl(page, 'Operador com treinamento e autorização');
  await typeInto(page, 'Apresentação', '1400');
  await pressControl(page, 'Calcular');
  await captureScene(page, 'appendix-e-ended-by-wocl', CARD);
  await typeInto(page, 'Apresentação', '2000');
  await captureScene(page, 'appendix-e-in-wocl', CARD);
});
