import { IN_FLIGHT_REST_MINIMUMS } from '@/domain/duty/calculateCrewRest';
import {
  EXTRA_LEG_REST_MIN,
  UNKNOWN_ACCLIMATISATION_MAX_DUTY_COUNT,
} from '@/domain/duty/conditionLimits';
import {
  APPENDIX_A_EXTRA_LEG_COUNTS,
  APPENDIX_A_HELICOPTER_FLIGHT_HOURS,
  APPENDIX_A_LIMITS,
  APPENDIX_B_AUGMENTED_EXTENSION_MIN,
  AUGMENTED_MAX_LEG_COUNT,
  COMPLEX_OPERATION_ZONE_COUNT,
  EXTENSION_MIN,
  LEG_COLUMNS,
  TABLE_B1,
  TABLE_B2,
  TABLE_B3,
  TABLE_C1,
  type TableLine,
  THREE_LEG_CAP,
  UNKNOWN_ACCLIMATISATION_REDUCTION_MIN,
} from '@/domain/duty/limitTables';
import {
  APPENDIX_B_C_REST,
  MIN_SUPPLEMENTED_ZONE_COUNT,
  REST_PER_ZONE_MIN,
} from '@/domain/duty/minimumRest';
import { formatDuration } from '@/domain/time/typedTime';
import { LEG_COUNT_RANGE } from '@/models/dutyInput';
import {
  createCrewRows,
  createRule,
  formatHours,
  formatLimitCell,
  type GuidePart,
  type GuideTable,
  spellDuration,
} from './guideContent';
import { createCumulativeRules } from './sharedRules';

const CELL_LEGEND = 'Em cada célula, a jornada máxima e, abaixo, o tempo máximo de voo.';
const EXTENSION_TEXT =
  'Em circunstância imprevista, o piloto em comando pode estender a jornada, sem passar dos limites acumulados,';
const EXCESS_DUTY_TEXT = `Some ${APPENDIX_B_C_REST.excessDutyFactor} vezes o tempo em que a jornada passou de ${spellDuration(APPENDIX_B_C_REST.dutyThresholdMin)}.`;
const REDUCED_REST_TEXT = 'O Calço não calcula o repouso reduzido.';

const LEG_HEADERS = LEG_COLUMNS.map(([legsFrom, legsTo]) => {
  if (legsTo === LEG_COUNT_RANGE.max) return `${legsFrom}+\netapas`;
  return legsFrom === legsTo ? `${legsFrom}\netapas` : `${legsFrom}–${legsTo}\netapas`;
});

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

export const APPENDIX_A_PART: GuidePart = {
  title: 'Apêndice A',
  audience: 'Linha aérea sem gerenciamento de fadiga (GRF)',
  rules: [
    createRule(
      'tableA4',
      'Jornada máxima',
      {
        header: ['Tripulação', 'Jornada'],
        rows: createCrewRows(APPENDIX_A_LIMITS, ({ cell }) => [formatHours(cell[0])]),
      },
      'Hora noturna, ampliação, repouso e limites acumulados são os da Lei do Aeronauta.',
    ),
    createRule(
      'tableA1',
      'Horas de voo e pousos na jornada',
      {
        header: ['Tripulação', 'Voo', 'Pousos'],
        rows: createCrewRows(APPENDIX_A_LIMITS, ({ cell, legCount }) => [
          formatHours(cell[1]),
          String(legCount),
        ]),
      },
      `Tripulação simples tem mais ${APPENDIX_A_EXTRA_LEG_COUNTS.turboprop} pousos em avião convencional ou turboélice, e mais um se o repouso anterior for ${spellDuration(EXTRA_LEG_REST_MIN)} maior.`,
      `Helicóptero: ${formatHours(APPENDIX_A_HELICOPTER_FLIGHT_HOURS)} de voo, sem limite de pousos.`,
    ),
  ],
};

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
      'B117.9',
      'Aclimatação desconhecida',
      `Tire ${spellDuration(UNKNOWN_ACCLIMATISATION_REDUCTION_MIN)} da jornada e do tempo de voo das tabelas e use a hora do local da última aclimatação. No máximo ${UNKNOWN_ACCLIMATISATION_MAX_DUTY_COUNT} jornadas seguidas nesse estado.`,
    ),
    createRule(
      'B117.13',
      'Etapas e descanso a bordo',
      `Composta e revezamento fazem até ${AUGMENTED_MAX_LEG_COUNT} etapas. Com ${AUGMENTED_MAX_LEG_COUNT}, a jornada não passa de ${THREE_LEG_CAP[0]} h. Descanso mínimo contínuo a bordo:`,
      {
        header: ['Jornada', 'Pilotos do pouso', 'Demais'],
        rows: (
          [
            [`Até ${THREE_LEG_CAP[0]} h`, IN_FLIGHT_REST_MINIMUMS.upTo16Hours],
            [`Mais de ${THREE_LEG_CAP[0]} h`, IN_FLIGHT_REST_MINIMUMS.above16Hours],
          ] as const
        ).map(([label, minimums]) => [
          label,
          formatDuration(minimums.minimumLandingPilotSlotMin),
          formatDuration(minimums.minimumSlotMin),
        ]),
      },
    ),
    createRule(
      'B117.17',
      'Extensão pelo comandante',
      `${EXTENSION_TEXT} em até ${spellDuration(EXTENSION_MIN)} com tripulação simples e ${spellDuration(APPENDIX_B_AUGMENTED_EXTENSION_MIN)} com composta ou de revezamento.`,
    ),
    createRule(
      'B117.23',
      'Repouso após a jornada',
      `Aclimatado: ${spellDuration(APPENDIX_B_C_REST.acclimatisedMin)}, mais ${spellDuration(REST_PER_ZONE_MIN)} por fuso cruzado a partir do ${MIN_SUPPLEMENTED_ZONE_COUNT}º. Aclimatação desconhecida: ${spellDuration(APPENDIX_B_C_REST.unknownAcclimatisationMin)}, mais ${spellDuration(REST_PER_ZONE_MIN)} por fuso cruzado.`,
      `${EXCESS_DUTY_TEXT} ${REDUCED_REST_TEXT}`,
    ),
    ...createCumulativeRules('B'),
  ],
};

export const APPENDIX_C_PART: GuidePart = {
  title: 'Apêndice C',
  audience: 'Transporte aéreo com GRF, operações não complexas',
  rules: [
    createRule(
      'tableC1',
      'Tripulação simples',
      createReportTable(TABLE_C1, LEG_HEADERS),
      `${CELL_LEGEND} A apresentação é na hora local, e a tabela já inclui a hora noturna. Só vale para tripulação aclimatada que cruza menos de ${COMPLEX_OPERATION_ZONE_COUNT} fusos.`,
    ),
    createRule(
      'C117.17',
      'Extensão pelo comandante',
      `${EXTENSION_TEXT} em até ${spellDuration(EXTENSION_MIN)}.`,
    ),
    createRule(
      'C117.23',
      'Repouso após a jornada',
      `Pelo menos ${spellDuration(APPENDIX_B_C_REST.acclimatisedMin)}. ${EXCESS_DUTY_TEXT} ${REDUCED_REST_TEXT}`,
    ),
    ...createCumulativeRules('C'),
  ],
};
