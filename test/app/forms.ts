import { pressControl, typeInto } from './appDriver';

/** Each function starts on Home, opens one calculator and types its times. */

export async function fillAirTaxi(reportTime: string) {
  await pressControl('Táxi aéreo e executiva');
  await typeInto('Apresentação', reportTime);
}

export async function fillCrewDuty(reportTime: string, cutoffTime: string) {
  await pressControl('Jornada realizada');
  await typeInto('Apresentação', reportTime);
  await typeInto('Corte final', cutoffTime);
}

export async function fillSplitDuty(
  reportTime: string,
  breakStart: string,
  breakEnd: string,
  cutoffTime = '',
) {
  await pressControl('Interrupção de jornada');
  await typeInto('Apresentação', reportTime);
  await typeInto('Início da interrupção', breakStart);
  await typeInto('Fim da interrupção', breakEnd);
  await typeInto('Corte final', cutoffTime);
}

export async function fillCrewRest(takeoffTime: string, flightTime: string) {
  await pressControl('Descanso a bordo');
  await typeInto('Decolagem', takeoffTime);
  await typeInto('Tempo de voo', flightTime);
}

export async function saveAndReturnHome() {
  await pressControl('Salvar');
  await pressControl('Voltar');
}

/** Needs a profile with an appendix. */
export async function fillRbac117(reportTime: string) {
  await pressControl('RBAC 117 Jornada máx.');
  await typeInto('Apresentação', reportTime);
}
