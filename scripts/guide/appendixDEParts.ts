import {
  APPENDIX_D_LONG_DUTY,
  APPENDIX_E_LONG_DUTY,
  APPENDIX_E_MAX_COCKPIT_MIN,
  LOCAL_WOCL_TRIP,
} from '@/domain/duty/conditionLimits';
import { WOCL_WINDOW } from '@/domain/duty/dutyWindows';
import {
  APPENDIX_E_AUGMENTED_DUTY_HOURS,
  EXTENSION_MIN,
  HELICOPTER_FLIGHT_HOURS,
  TABLE_D2,
  TABLE_D3,
  TABLE_E2,
} from '@/domain/duty/limitTables';
import {
  APPENDIX_D_E_REST_BANDS,
  REST_AFTER_LONG_DUTY_MIN,
  REST_AFTER_NIGHT_MIN,
} from '@/domain/duty/minimumRest';
import {
  createCrewRows,
  createRule,
  formatHours,
  formatWindow,
  type GuidePart,
  spellDuration,
} from './guideContent';
import { createCumulativeRules, createRestTable } from './sharedRules';

// WOCL_WINDOW is half-open, and the text names its last included minute.
const WOCL_TEXT = `A WOCL, janela de baixa do alerta, vai ${formatWindow({ ...WOCL_WINDOW, endMin: WOCL_WINDOW.endMin - 1 })}, na hora da base. Após ${spellDuration(LOCAL_WOCL_TRIP.minElapsedMin)} de uma viagem que cruza ${LOCAL_WOCL_TRIP.minZoneCount} ou mais fusos, vale a hora local.`;
const EXTENSION_TEXT = `Em circunstância imprevista, o piloto em comando pode estender a jornada em até ${spellDuration(EXTENSION_MIN)}, se cada tripulante se declarar apto e sem passar dos limites acumulados.`;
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
      `Tripulação simples faz até ${APPENDIX_D_LONG_DUTY.maxDutyCount} jornadas de mais de ${spellDuration(APPENDIX_D_LONG_DUTY.thresholdMin)} a cada ${spellDuration(APPENDIX_D_LONG_DUTY.periodMin)}, nunca seguidas.`,
    ),
    createRule('D117.17', 'Extensão pelo comandante', EXTENSION_TEXT),
    createRule(
      'D117.23',
      'Repouso após a jornada',
      createRestTable(APPENDIX_D_E_REST_BANDS),
      `Tripulação simples que entra na WOCL repousa pelo menos ${spellDuration(REST_AFTER_NIGHT_MIN)}. ${ZONE_REST_TEXT}`,
    ),
    ...createCumulativeRules('D'),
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
      `Antes, ${spellDuration(APPENDIX_E_LONG_DUTY.precedingRestMin)} de repouso com uma noite local. Depois, ${spellDuration(REST_AFTER_LONG_DUTY_MIN)}, com uma noite local se a jornada entrou na WOCL. No máximo ${APPENDIX_E_LONG_DUTY.maxDutyCount} a cada ${spellDuration(APPENDIX_E_LONG_DUTY.periodMin)}.`,
    ),
    createRule(
      'E117.13',
      'Composta e revezamento',
      `Jornada de até ${APPENDIX_E_AUGMENTED_DUTY_HOURS} h, com no máximo ${spellDuration(APPENDIX_E_MAX_COCKPIT_MIN)} de cabine de comando por piloto e acomodação de descanso fora dela.`,
    ),
    createRule('E117.17', 'Extensão pelo comandante', EXTENSION_TEXT),
    createRule(
      'E117.23',
      'Repouso após a jornada',
      createRestTable(APPENDIX_D_E_REST_BANDS),
      `Tripulação simples repousa pelo menos ${spellDuration(REST_AFTER_NIGHT_MIN)} após trabalhar na madrugada e ${spellDuration(REST_AFTER_LONG_DUTY_MIN)} após jornada longa. ${ZONE_REST_TEXT}`,
    ),
    ...createCumulativeRules('E'),
  ],
};
