import type { FreeTimeRequirement } from '@/domain/duty/freePeriod';
import { MAX_OTHER_WORK_COUNT_WITH_FOUR_EARLY_MORNINGS } from '@/domain/roster/checks/dutiesWithFourEarlyMornings';
import { EARLIEST_REPORT_AFTER_SINGLE_DAY_OFF_MIN } from '@/domain/roster/checks/singleDayOffReport';
import {
  LARGER_CREW_FREE_STANDBY_MIN,
  MAX_STANDBY_AND_DUTY_MIN,
} from '@/domain/rules/fatigueRules';
import {
  EARLY_MORNING_LIMITS,
  EARLY_MORNING_WINDOW,
  PRIVATE_ROOM_THRESHOLD_MIN,
  ROLLING_WEEK_MIN,
} from '@/domain/rules/figures';
import { hasInput, type RuleSet } from '@/domain/rules/ruleSet';
import { formatClockTime } from '@/domain/time/typedTime';
import { createRule, formatProseDuration, formatWindow, type GuideRule } from './guideContent';

// The sections that Appendices B to E have in common.

export const SINGLE_DAY_OFF_TEXT = `Após uma só folga, a jornada começa a partir das ${formatClockTime(EARLIEST_REPORT_AFTER_SINGLE_DAY_OFF_MIN)}.`;

export const FOUR_EARLY_MORNINGS_TEXT = `Com ${EARLY_MORNING_LIMITS.maxCountIn168Hours} no período, cabe só mais ${MAX_OTHER_WORK_COUNT_WITH_FOUR_EARLY_MORNINGS} voo, reserva ou sobreaviso.`;

export function formatFreeTime({ lengthMin, localNightCount }: FreeTimeRequirement): string {
  const nightText = localNightCount === 1 ? 'uma noite local' : `${localNightCount} noites locais`;
  return localNightCount > 0
    ? `${formatProseDuration(lengthMin)} com ${nightText}`
    : formatProseDuration(lengthMin);
}

export function createInterruptionRule(ruleSet: RuleSet): GuideRule {
  const rule = ruleSet.getInterruptionRule(false);
  if (!rule?.caps) throw new RangeError(`Regulation ${ruleSet.regulation} caps no interruption`);
  const { lengthRangeMin, caps, usesAcclimatisation } = rule;
  const airlineCaps = ruleSet.isAirline === null && ruleSet.getInterruptionRule(true)?.caps;
  return createRule(
    rule.citationId,
    'Jornada interrompida',
    `Tripulação simples${usesAcclimatisation ? ' aclimatada' : ''} ganha metade de uma interrupção de mais de ${formatProseDuration(lengthRangeMin.min - 1)} e até ${formatProseDuration(lengthRangeMin.max)}. A jornada não passa de ${formatProseDuration(caps.maxDutyMin)} e termina até ${formatProseDuration(caps.maxRemainingMin)} após a interrupção.`,
    `Abaixo de ${formatProseDuration(PRIVATE_ROOM_THRESHOLD_MIN)}, basta acomodação de reserva, e nenhum minuto pode ser ${formatWindow(EARLY_MORNING_WINDOW)}, na hora ${usesAcclimatisation ? 'aclimatada' : 'local'}. A partir daí, exige acomodação de repouso.`,
    ...(airlineCaps
      ? [
          `Na linha aérea: só fora da base, até ${formatProseDuration(airlineCaps.maxDutyMin)} de jornada, uma a cada ${formatProseDuration(ROLLING_WEEK_MIN)} e sem repouso reduzido antes ou depois.`,
        ]
      : []),
  );
}

export function createDelayRule({ delay, regulation }: RuleSet): GuideRule {
  if (!delay) throw new RangeError(`Regulation ${regulation} has no delay rule`);
  const { maxPostponementMin, freshDutyMin, countsAsStandbyAboveMin } = delay;
  return createRule(
    delay.citationId,
    'Atraso da apresentação',
    `Avisado a tempo, o atraso conta como sobreaviso. A jornada começa na nova apresentação ou ${formatProseDuration(maxPostponementMin)} após a original, o que vier antes.`,
    ...(Number.isFinite(freshDutyMin)
      ? [
          `Vale o menor limite entre o do horário original e o desse início. Acima de ${formatProseDuration(countsAsStandbyAboveMin)}, o atraso entra nos sobreavisos do mês. A partir de ${formatProseDuration(freshDutyMin)}, é repouso, e a jornada é nova.`,
        ]
      : []),
  );
}

export function createStandbyRule(ruleSet: RuleSet, singleCrewNote = ''): GuideRule {
  const { citationId, restAfterUncalledMin } = ruleSet.standby;
  return createRule(
    citationId,
    'Sobreaviso',
    `Sem acionamento, o repouso seguinte é de ${formatProseDuration(restAfterUncalledMin)}. Com acionamento, sobreaviso e jornada de tripulação simples somam no máximo ${formatProseDuration(MAX_STANDBY_AND_DUTY_MIN)}${singleCrewNote}.`,
    ...(hasInput(ruleSet, 'standby', 'augmented')
      ? [
          `Composta e revezamento perdem da jornada o que o sobreaviso passar de ${formatProseDuration(LARGER_CREW_FREE_STANDBY_MIN)}.`,
        ]
      : []),
  );
}

export function createExtensionRule(ruleSet: RuleSet): GuideRule {
  const single = ruleSet.getExtension('single');
  const larger = ruleSet.getExtension('augmented');
  const largerText =
    larger.dutyMin === single.dutyMin
      ? ''
      : ` Com composta ou de revezamento, em até ${formatProseDuration(larger.dutyMin)} e ${formatProseDuration(larger.flightMin)}.`;
  return createRule(
    single.citationId,
    'Extensão pelo comandante',
    `Em circunstância imprevista, com a tripulação apta e sem passar dos limites acumulados, o piloto em comando pode estender a jornada em até ${formatProseDuration(single.dutyMin)} e o voo em até ${formatProseDuration(single.flightMin)}.${largerText}`,
    'Um imprevisto após a última decolagem não impede concluir o voo.',
  );
}
