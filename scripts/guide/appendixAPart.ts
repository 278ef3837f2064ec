import {
  APPENDIX_A_EXTRA_LEG_COUNTS,
  APPENDIX_A_HELICOPTER_FLIGHT_HOURS,
  APPENDIX_A_LIMITS,
  EXTRA_LEG_REST_MIN,
} from '@/domain/rules/appendixA';
import {
  createCrewRows,
  createRule,
  formatHours,
  formatProseDuration,
  type GuidePart,
} from './guideContent';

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
      'art31',
      'Pouso extra',
      `Tripulação simples pode fazer mais um pouso se o repouso anterior for ${formatProseDuration(EXTRA_LEG_REST_MIN)} maior. Um desvio para a alternativa permite ainda outro.`,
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
      `Tripulação simples tem mais ${APPENDIX_A_EXTRA_LEG_COUNTS.turboprop} pousos em avião convencional ou turboélice.`,
      `Helicóptero: ${formatHours(APPENDIX_A_HELICOPTER_FLIGHT_HOURS)} de voo, sem limite de pousos.`,
    ),
    createRule(
      '117.11',
      'Voo de treinamento ou exame',
      'Segue os limites básicos, mesmo que o operador use o Apêndice B, C ou E: os deste apêndice na linha aérea, e os da Lei do Aeronauta nos demais serviços.',
    ),
  ],
};
