import { MAX_CONSECUTIVE_EARLY_START_COUNT } from '@/domain/roster/checks/consecutiveEarlyStarts';
import {
  APPENDIX_D,
  APPENDIX_D_LONG_DUTY,
  ONE_PILOT_MAX_STANDBY_AND_DUTY_MIN,
  TABLE_D2,
  TABLE_D3,
} from '@/domain/rules/appendixD';
import {
  APPENDIX_E,
  APPENDIX_E_LARGER_CREW,
  APPENDIX_E_LONG_DUTY,
  APPENDIX_E_SERIES_END,
  TABLE_E2,
} from '@/domain/rules/appendixE';
import {
  EARLY_START_WINDOW,
  FAR_ZONE_COUNT,
  LOCAL_BODY_CLOCK_AFTER_MIN,
  LOCAL_NIGHT,
  ROLLING_WEEK_MIN,
  WOCL_WINDOW,
} from '@/domain/rules/figures';
import { HELICOPTER_FLIGHT_HOURS } from '@/domain/rules/law';
import { ON_DEMAND_REST_BANDS, REST_AFTER_NIGHT_MIN } from '@/domain/rules/onDemandRules';
import {
  createDelayRule,
  createExtensionRule,
  createInterruptionRule,
  createStandbyRule,
  formatFreeTime,
  FOUR_EARLY_MORNINGS_TEXT,
  SINGLE_DAY_OFF_TEXT,
} from './fatigueRules';
import {
  createCrewRows,
  createRule,
  formatClosedWindow,
  formatHours,
  formatProseDuration,
  formatWindow,
  type GuidePart,
} from './guideContent';
import { createCumulativeRules, createRestTable, SERIES_TEXT } from './sharedRules';

const WOCL_TEXT = `A WOCL, janela de baixa do alerta, vai ${formatClosedWindow(WOCL_WINDOW)}, na hora da base. Após ${formatProseDuration(LOCAL_BODY_CLOCK_AFTER_MIN)} de uma viagem que cruza ${FAR_ZONE_COUNT} ou mais fusos, vale a hora local.`;
const EARLY_MORNING_NOTES = [
  `${FOUR_EARLY_MORNINGS_TEXT} Duas seguidas exigem tempo livre ${formatWindow(LOCAL_NIGHT.window)} antes da primeira e depois da segunda.`,
  `No máximo ${MAX_CONSECUTIVE_EARLY_START_COUNT} jornadas seguidas com início cedo, isto é, com trabalho ${formatClosedWindow(EARLY_START_WINDOW)}.`,
];
const ZONE_REST_TEXT = 'O acréscimo por fusos é o da Lei do Aeronauta.';

export const APPENDIX_D_PART: GuidePart = {
  title: 'Apêndice D',
  audience: 'Operações aeromédicas com GRF',
  rules: [
    createRule(
      'tableD2',
      'Tripulação simples',
      {
        header: ['Pilotos', 'Jornada', 'Voo\navião', 'Voo\nhelicóptero'],
        rows: Object.entries(TABLE_D2).map(([pilotCount, cell]) => [
          pilotCount,
          ...[...cell, HELICOPTER_FLIGHT_HOURS].map(formatHours),
        ]),
      },
      'A hora noturna da Lei do Aeronauta se aplica a todas as jornadas deste apêndice.',
      WOCL_TEXT,
    ),
    createRule('tableD3', 'Composta e revezamento, só em avião', {
      header: ['Tripulação', 'Jornada', 'Voo'],
      rows: createCrewRows(TABLE_D3, (cell) => cell.map(formatHours)),
    }),
    createRule(
      'D117.7',
      'Jornadas mais longas',
      `Tripulação simples faz até ${APPENDIX_D_LONG_DUTY.maxCountIn168Hours} jornadas de mais de ${formatProseDuration(APPENDIX_D_LONG_DUTY.thresholdMin)} a cada ${formatProseDuration(ROLLING_WEEK_MIN)}, nunca seguidas.`,
    ),
    createInterruptionRule(APPENDIX_D),
    createRule(
      'D117.13',
      'Helicóptero',
      'Este apêndice não dá limites para tripulação composta ou de revezamento em helicóptero.',
    ),
    createDelayRule(APPENDIX_D),
    createExtensionRule(APPENDIX_D),
    createStandbyRule(
      APPENDIX_D,
      `, ou ${formatProseDuration(ONE_PILOT_MAX_STANDBY_AND_DUTY_MIN)} com um só piloto`,
    ),
    createRule(
      'D117.23',
      'Repouso após a jornada',
      createRestTable(ON_DEMAND_REST_BANDS),
      `Tripulação simples que entra na WOCL repousa pelo menos ${formatProseDuration(REST_AFTER_NIGHT_MIN)}. ${ZONE_REST_TEXT} ${SINGLE_DAY_OFF_TEXT}`,
    ),
    ...createCumulativeRules(APPENDIX_D, { earlyMornings: EARLY_MORNING_NOTES }),
  ],
};

export const APPENDIX_E_PART: GuidePart = {
  title: 'Apêndice E',
  audience: 'Jatos da aviação geral com dois ou mais pilotos e GRF',
  rules: [
    createRule(
      'tableE2',
      'Tripulação simples',
      {
        header: ['Tipo de jornada', 'Jornada', 'Voo'],
        rows: [
          ['Padrão', ...TABLE_E2.standard.outsideWocl.map(formatHours)],
          ['Padrão na WOCL', ...TABLE_E2.standard.inWocl.map(formatHours)],
          ['Longa', ...TABLE_E2.long.outsideWocl.map(formatHours)],
          ['Longa na WOCL', ...TABLE_E2.long.inWocl.map(formatHours)],
        ],
      },
      `${WOCL_TEXT} Conta a jornada que começa nela, termina nela ou a atravessa. A tabela já inclui a hora noturna.`,
    ),
    createRule(
      'E117.7',
      'Condições da jornada longa',
      `Antes, repouso de ${formatFreeTime(APPENDIX_E_LONG_DUTY.freeTimeBefore)}. Depois, ${formatProseDuration(APPENDIX_E_LONG_DUTY.restAfterMin)}, com uma noite local se a jornada entrou na WOCL. No máximo ${APPENDIX_E_LONG_DUTY.maxCountIn168Hours} a cada ${formatProseDuration(ROLLING_WEEK_MIN)}.`,
    ),
    createInterruptionRule(APPENDIX_E),
    createRule(
      'E117.13',
      'Composta e revezamento',
      `Jornada de até ${APPENDIX_E_LARGER_CREW.dutyHours} h, com no máximo ${formatProseDuration(APPENDIX_E_LARGER_CREW.maxCockpitMin)} de cabine de comando por piloto e acomodação de descanso fora dela.`,
    ),
    createDelayRule(APPENDIX_E),
    createExtensionRule(APPENDIX_E),
    createStandbyRule(APPENDIX_E),
    createRule(
      'E117.23',
      'Repouso após a jornada',
      createRestTable(ON_DEMAND_REST_BANDS),
      `Tripulação simples repousa pelo menos ${formatProseDuration(REST_AFTER_NIGHT_MIN)} após trabalhar na madrugada e ${formatProseDuration(APPENDIX_E_LONG_DUTY.restAfterMin)} após jornada longa. ${ZONE_REST_TEXT} ${SINGLE_DAY_OFF_TEXT}`,
      `${SERIES_TEXT} Após o último repouso vêm mais ${formatFreeTime(APPENDIX_E_SERIES_END.freeTime)}, ou ${formatProseDuration(APPENDIX_E_SERIES_END.freeTimeAfterWoclDuties.lengthMin)} se ${APPENDIX_E_SERIES_END.woclDutyThreshold} ou mais jornadas entraram na WOCL.`,
    ),
    ...createCumulativeRules(APPENDIX_E, { earlyMornings: EARLY_MORNING_NOTES }),
  ],
};
