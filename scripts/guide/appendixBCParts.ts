import { BASE_RADIUS_KM } from '@/domain/roster/airports';
import { LONG_REDUCED_REST, SHORT_REDUCED_REST } from '@/domain/roster/checks/reducedRest';
import { BARRED_START_WINDOW } from '@/domain/roster/checks/reportAfterEarlyMornings';
import { UNKNOWN_ACCLIMATISATION_MAX_DUTY_COUNT } from '@/domain/roster/checks/unknownAcclimatisation';
import {
  ADAPTATION_PERIODS,
  ADAPTATION_REDUCTION_MIN,
  UNKNOWN_ACCLIMATISATION_AFTER_MIN,
} from '@/domain/rules/acclimatisation';
import { AIR_TRANSPORT_REST } from '@/domain/rules/airTransportRules';
import {
  APPENDIX_B,
  IN_FLIGHT_REST_MINIMUMS,
  THREE_LEG_CAP,
  UNKNOWN_ACCLIMATISATION_REDUCTION_MIN,
  UNKNOWN_ACCLIMATISATION_REST_FLOOR_MIN,
} from '@/domain/rules/appendixB';
import { APPENDIX_C } from '@/domain/rules/appendixC';
import { FAR_ZONE_COUNT, LOCAL_NIGHT } from '@/domain/rules/figures';
import {
  LEG_COLUMN_STARTS,
  TABLE_B1,
  TABLE_B2,
  TABLE_B3,
  TABLE_C1,
  type TableLine,
} from '@/domain/rules/reportTables';
import { REST_PER_ZONE_MIN } from '@/domain/rules/restParts';
import type { RuleSet } from '@/domain/rules/ruleSet';
import { formatDuration } from '@/domain/time/typedTime';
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
  createRule,
  formatClosedWindow,
  formatLimitCell,
  formatProseDuration,
  formatWindow,
  type GuidePart,
  type GuideRule,
  type GuideTable,
} from './guideContent';
import { createCumulativeRules } from './sharedRules';

const CELL_LEGEND = 'Em cada célula, a jornada máxima e, abaixo, o tempo máximo de voo.';
const THREE_LEG_DUTY_TEXT = formatProseDuration(THREE_LEG_CAP.dutyMin);
const EXCESS_DUTY_TEXT = `Some ${AIR_TRANSPORT_REST.excessDutyFactor} vezes o tempo em que a jornada passou de ${formatProseDuration(AIR_TRANSPORT_REST.dutyThresholdMin)}.`;
const REDUCED_REST_TEXTS = [
  `Fora da base, após jornada de até ${formatProseDuration(SHORT_REDUCED_REST.maxDutyMin)}, pode cair para ${formatFreeTime(SHORT_REDUCED_REST.rest)}, entre dois repousos de ${formatFreeTime(SHORT_REDUCED_REST.adjacentFreeTime)}. Um repouso maior pode cair para ${formatFreeTime(LONG_REDUCED_REST.rest)}, se a jornada seguinte for seguida de ${formatFreeTime(LONG_REDUCED_REST.followingFreeTime)}.`,
  `Noite local são ${formatProseDuration(LOCAL_NIGHT.minMin)} seguidas ${formatWindow(LOCAL_NIGHT.window)}. ${SINGLE_DAY_OFF_TEXT}`,
];
const EARLY_MORNING_NOTES = [
  `${FOUR_EARLY_MORNINGS_TEXT} No dia após a segunda seguida, nenhuma jornada com voo começa ${formatClosedWindow(BARRED_START_WINDOW)}.`,
];

const LEG_HEADERS = LEG_COLUMN_STARTS.map((firstCount, columnIndex) => {
  const nextCount = LEG_COLUMN_STARTS[columnIndex + 1];
  if (!nextCount) return `${firstCount}+\netapas`;
  return nextCount === firstCount + 1
    ? `${firstCount}\netapas`
    : `${firstCount}–${nextCount - 1}\netapas`;
});

const ADAPTATION_ROWS = ADAPTATION_PERIODS.map(({ maxZoneCount, westHours, eastHours }) => [
  `Até ${maxZoneCount}`,
  `${westHours} h`,
  `${eastHours} h`,
]);

function createReportTable(lines: readonly TableLine[], columnHeaders: string[]): GuideTable {
  return {
    header: ['Apresentação', ...columnHeaders],
    rows: lines.map(({ reportFrom, reportTo, cells }) => [
      `${reportFrom}–${reportTo}`,
      ...cells.map(formatLimitCell),
    ]),
  };
}

function createClassHeaders(...restClasses: string[]): string[] {
  return restClasses.flatMap((restClass) => [`Comp.\n${restClass}`, `Revez.\n${restClass}`]);
}

function createOtherAirportRule({ otherBaseAirportRest, regulation }: RuleSet): GuideRule {
  if (!otherBaseAirportRest) throw new RangeError(`Regulation ${regulation} adds no such rest`);
  return createRule(
    otherBaseAirportRest.citationId,
    'Outro aeroporto da base',
    `Começar ou terminar em outro aeroporto a até ${BASE_RADIUS_KM} km da base aumenta em ${formatProseDuration(otherBaseAirportRest.durationMin)} o repouso anterior ou o seguinte.`,
  );
}

export const APPENDIX_B_PART: GuidePart = {
  title: 'Apêndice B',
  audience: 'Transporte aéreo com GRF, operações complexas',
  rules: [
    createRule(
      'tableB1',
      'Tripulação simples',
      createReportTable(TABLE_B1, LEG_HEADERS),
      `${CELL_LEGEND} A apresentação é na hora do local de aclimatação. As tabelas deste apêndice já incluem a hora noturna.`,
    ),
    createRule(
      'tableB2',
      'Composta e revezamento: tripulantes de voo',
      createReportTable(TABLE_B2, createClassHeaders('cl. 1', 'cl. 2', 'cl. 3')),
      `${CELL_LEGEND} A classe (cl.) é a da acomodação de descanso a bordo.`,
    ),
    createRule(
      'tableB3',
      'Composta e revezamento: comissários',
      createReportTable(TABLE_B3, createClassHeaders('cl. 1 ou 2', 'cl. 3')),
    ),
    createRule(
      '117.5',
      'Aclimatação',
      `A menos de ${FAR_ZONE_COUNT} fusos, o tripulante se aclimata ao novo local. Mais longe, segue aclimatado à origem por ${formatProseDuration(UNKNOWN_ACCLIMATISATION_AFTER_MIN)} desde a apresentação. Depois, fica em estado desconhecido até este tempo livre:`,
      { header: ['Fusos', 'Para oeste', 'Para leste'], rows: ADAPTATION_ROWS },
      `Fora da base, cada repouso imediatamente anterior por perto, com noite local, desconta ${formatProseDuration(ADAPTATION_REDUCTION_MIN)}.`,
    ),
    createRule(
      'B117.9',
      'Aclimatação desconhecida',
      `Tire ${formatProseDuration(UNKNOWN_ACCLIMATISATION_REDUCTION_MIN)} da jornada e do tempo de voo das tabelas e use a hora do local da última aclimatação. No máximo ${UNKNOWN_ACCLIMATISATION_MAX_DUTY_COUNT} jornadas seguidas nesse estado.`,
    ),
    createInterruptionRule(APPENDIX_B),
    createRule(
      'B117.13',
      'Etapas e descanso a bordo',
      `Composta e revezamento fazem até ${THREE_LEG_CAP.legCount} etapas. Com ${THREE_LEG_CAP.legCount}, a jornada não passa de ${THREE_LEG_DUTY_TEXT}. Descanso mínimo contínuo a bordo:`,
      {
        header: ['Jornada', 'Pilotos do pouso', 'Demais'],
        rows: (
          [
            [`Até ${THREE_LEG_DUTY_TEXT}`, IN_FLIGHT_REST_MINIMUMS.upTo16Hours],
            [`Mais de ${THREE_LEG_DUTY_TEXT}`, IN_FLIGHT_REST_MINIMUMS.above16Hours],
          ] as const
        ).map(([label, minimums]) => [
          label,
          formatDuration(minimums.minimumLandingPilotSlotMin),
          formatDuration(minimums.minimumSlotMin),
        ]),
      },
    ),
    createDelayRule(APPENDIX_B),
    createExtensionRule(APPENDIX_B),
    createStandbyRule(APPENDIX_B),
    createOtherAirportRule(APPENDIX_B),
    createRule(
      'B117.23',
      'Repouso após a jornada',
      `Aclimatado: ${formatProseDuration(AIR_TRANSPORT_REST.floorMin)}, mais ${formatProseDuration(REST_PER_ZONE_MIN)} por fuso cruzado a partir do ${FAR_ZONE_COUNT}º. Aclimatação desconhecida: ${formatProseDuration(UNKNOWN_ACCLIMATISATION_REST_FLOOR_MIN)}, mais ${formatProseDuration(REST_PER_ZONE_MIN)} por fuso cruzado. ${EXCESS_DUTY_TEXT}`,
      ...REDUCED_REST_TEXTS,
    ),
    ...createCumulativeRules(APPENDIX_B, { earlyMornings: EARLY_MORNING_NOTES }),
  ],
};

export const APPENDIX_C_PART: GuidePart = {
  title: 'Apêndice C',
  audience: 'Transporte aéreo com GRF, operações não complexas',
  rules: [
    createRule(
      'C117.1',
      'Quando vale',
      `Só para tripulação simples e aclimatada que cruza menos de ${FAR_ZONE_COUNT} fusos. As demais operações são complexas e seguem o Apêndice B.`,
    ),
    createRule(
      'tableC1',
      'Tripulação simples',
      createReportTable(TABLE_C1, LEG_HEADERS),
      `${CELL_LEGEND} A apresentação é na hora local, e a tabela já inclui a hora noturna.`,
    ),
    createInterruptionRule(APPENDIX_C),
    createDelayRule(APPENDIX_C),
    createExtensionRule(APPENDIX_C),
    createStandbyRule(APPENDIX_C),
    createOtherAirportRule(APPENDIX_C),
    createRule(
      'C117.23',
      'Repouso após a jornada',
      `Pelo menos ${formatProseDuration(AIR_TRANSPORT_REST.floorMin)}. ${EXCESS_DUTY_TEXT}`,
      ...REDUCED_REST_TEXTS,
    ),
    ...createCumulativeRules(APPENDIX_C, { earlyMornings: EARLY_MORNING_NOTES }),
  ],
};
