/** The formatted figures of a check. Every figure of a regulation reaches the text through them. */
export interface CheckValues {
  figure: string;
  limit: string;
  /** The distance between `figure` and `limit`, without a sign. */
  difference: string;
  /** The instant that would remove the finding, with its zone. */
  time: string;
  /** Of a cumulative limit: "em 28 dias". */
  period: string;
  variant?: string;
}

export interface CheckStrings {
  title: string;
  formatFix(values: CheckValues): string;
  /** Replaces the line of figure, limit and difference. */
  formatFigure?(values: CheckValues, hasPassed: boolean): string;
  /** Shown with a finding that has no note for its variant. */
  note?: string;
  /** Shown whether or not the check passed. */
  variantNotes?: Record<string, string>;
}

const AFTER_LAST_TAKEOFF = 'Um imprevisto após a última decolagem não impede concluir o voo.';
const EXTENDED = { extended: 'Cabe na extensão do comandante, que precisa ser registrada.' };
const ASSUMED_END = { assumedEnd: 'Supõe que a jornada em andamento use todo o limite.' };
const formatReportFrom = ({ time }: CheckValues): string => `Apresente-se a partir de ${time}.`;
const formatRest = ({ figure, limit, difference }: CheckValues, hasPassed: boolean): string =>
  hasPassed ? `${figure}; o mínimo é ${limit}` : `${figure} de ${limit}; faltam ${difference}`;

/** The text of each rule of the roster. Its keys are the rule codes. */
export const CHECK_STRINGS = {
  overlap: {
    title: 'Horários sobrepostos',
    formatFigure: ({ figure }) => `${figure} em comum com o registro anterior`,
    formatFix: ({ time }) => `Comece a partir de ${time} ou corrija o registro anterior.`,
  },
  regulationNotApplicable: {
    title: 'Jornada sem limite calculado',
    formatFigure({ variant }) {
      if (variant === 'unknownTimeZone') return 'Este aparelho não reconhece um fuso desta jornada';
      return variant === 'crew'
        ? 'O regulamento não cobre esta tripulação'
        : 'O regulamento não cobre voos tão longe do fuso da base';
    },
    formatFix: ({ variant }) =>
      variant === 'unknownTimeZone'
        ? 'Escolha de novo o aeroporto ou o fuso.'
        : 'Confirme com o operador qual apêndice vale para esta jornada.',
  },
  dutyLimit: {
    title: 'Jornada',
    formatFix({ time, difference, variant }) {
      if (time) return `Corte os motores até ${time}.`;
      return variant === 'lastLegDoesNotFit'
        ? 'A última etapa não cabe: retire-a da jornada.'
        : `Encerre a jornada ${difference} mais cedo.`;
    },
    note: AFTER_LAST_TAKEOFF,
    variantNotes: EXTENDED,
  },
  flightTimeLimit: {
    title: 'Voo na jornada',
    formatFix: ({ difference }) => `Retire ${difference} de voo desta jornada.`,
    note: AFTER_LAST_TAKEOFF,
    variantNotes: EXTENDED,
  },
  landingLimit: {
    title: 'Pousos',
    formatFix: ({ limit }) => `Opere no máximo ${limit} etapas nesta jornada.`,
    note: AFTER_LAST_TAKEOFF,
    variantNotes: EXTENDED,
  },
  minimumRest: {
    title: 'Repouso anterior',
    formatFigure: formatRest,
    formatFix: formatReportFrom,
    variantNotes: ASSUMED_END,
  },
  reducedRest: {
    title: 'Repouso reduzido',
    formatFigure: formatRest,
    formatFix: ({ time }) => `Para o repouso completo, apresente-se a partir de ${time}.`,
    note: 'Cabe como repouso reduzido, se o manual do operador o prevê. Pode exigir acordo coletivo.',
  },
  travelToOtherAirport: {
    title: 'Início fora da base',
    formatFigure: () => 'Você estava na base, e o deslocamento conta como jornada',
    formatFix: () => 'Antecipe a apresentação para a saída da base ou registre o voo como extra.',
  },
  reserveLength: {
    title: 'Duração da reserva',
    formatFix: ({ time, limit }) =>
      time
        ? `Encerre a reserva até ${time}.`
        : `Sem acionamento, a reserva dura ao menos ${limit}.`,
  },
  standbyLength: {
    title: 'Duração do sobreaviso',
    formatFix: ({ time, limit }) =>
      time
        ? `Encerre o sobreaviso até ${time}.`
        : `Sem acionamento, o sobreaviso dura ao menos ${limit}.`,
  },
  standbyCount: {
    title: 'Sobreavisos no mês',
    formatFix: ({ limit }) => `Fique com no máximo ${limit} sobreavisos neste mês.`,
    note: 'Um atraso longo da apresentação também conta. Um acordo coletivo pode mudar o limite.',
  },
  unknownAcclimatisation: {
    title: 'Jornadas sem aclimatação',
    formatFix: () => 'Cumpra o período de adaptação antes desta jornada.',
  },
  dayOffBeforeRestEnds: {
    title: 'Repouso antes da folga',
    formatFigure: formatRest,
    formatFix: ({ time }) => `Comece a folga a partir de ${time}.`,
  },
  weeklyDayOff: {
    title: 'Tempo desde a última folga',
    formatFix: () => 'Tenha uma folga antes desta programação.',
    note: 'A conta inclui o repouso após a programação.',
    variantNotes: {
      international:
        'Um voo internacional de longo curso permite adiar a folga, com folgas adicionais no mês.',
    },
  },
  singleDayOffReport: {
    title: 'Apresentação após monofolga',
    formatFix: formatReportFrom,
  },
  daysAwayFromBase: {
    title: 'Dias fora da base',
    formatFix: ({ limit }) => `Volte à base até o ${limit}º dia da viagem.`,
  },
  consecutiveEarlyMornings: {
    title: 'Madrugadas seguidas',
    formatFix: () => 'Tire esta jornada da madrugada.',
    note: 'A terceira só vale como extra, de volta à base.',
  },
  earlyMorningsIn168Hours: {
    title: 'Madrugadas em 168 h',
    formatFix: () => 'Tire esta jornada da madrugada.',
  },
  reportAfterEarlyMornings: {
    title: 'Apresentação após duas madrugadas',
    formatFix: formatReportFrom,
  },
  nightOffAroundEarlyMornings: {
    title: 'Noite livre com duas madrugadas',
    formatFigure: ({ variant }, hasPassed) =>
      `${hasPassed ? 'Com' : 'Sem'} uma noite inteira livre ${variant === 'before' ? 'antes da primeira' : 'depois da segunda'}`,
    formatFix: ({ variant }) =>
      variant === 'before'
        ? 'Deixe livre a noite antes da primeira madrugada, ou tire esta jornada da madrugada.'
        : 'Apresente-se só depois de uma noite inteira livre.',
  },
  consecutiveEarlyStarts: {
    title: 'Inícios cedo seguidos',
    formatFix: formatReportFrom,
  },
  dutiesWithFourEarlyMornings: {
    title: 'Outras programações com quatro madrugadas',
    formatFix: ({ limit }) => `Mantenha só mais ${limit} voo, reserva ou sobreaviso nessas 168 h.`,
  },
  cumulativeFlightTime: {
    title: 'Voo acumulado',
    formatFix: ({ difference, period }) => `Retire ${difference} de voo ${period}.`,
    note: AFTER_LAST_TAKEOFF,
    variantNotes: {
      priorHours: 'Conta todas as horas anteriores de um mês que só está em parte no período.',
    },
  },
  cumulativeWork: {
    title: 'Trabalho acumulado',
    formatFix: ({ difference, period }) => `Retire ${difference} de trabalho ${period}.`,
    variantNotes: {
      weekNeedsAgreement:
        'A semana passa do limite da lei, o que exige acordo coletivo (art. 41, § 1º).',
      otherWeek:
        'A lei não diz em que dia a semana começa. De segunda a domingo, o limite é cumprido.',
    },
  },
  agreementGroundTime: {
    title: 'Tempo em solo (seu acordo)',
    formatFix: ({ time }) => `Saia para a etapa seguinte até ${time}.`,
  },
  agreementRest: {
    title: 'Repouso anterior (seu acordo)',
    formatFix: formatReportFrom,
  },
  agreementSingleDaysOff: {
    title: 'Monofolgas em 30 dias (seu acordo)',
    formatFix: () => 'Junte esta folga a outra.',
  },
} satisfies Record<string, CheckStrings>;

export const CHECK_FIGURE_STRINGS = {
  limit: {
    max: (limit: string): string => `máximo de ${limit}`,
    min: (limit: string): string => `mínimo de ${limit}`,
  },
  excess: {
    max: (difference: string): string => `${difference} a mais`,
    min: (difference: string): string => `${difference} a menos`,
  },
  formatEarliestTime: (time: string): string => `permitida a partir de ${time}`,
  periods: {
    week: 'na semana',
    month: 'no mês',
    year: 'no ano',
    formatDays: (dayCount: number): string => `em ${dayCount} dias`,
  },
};

/** What no roster decides. Screens list it beside the checks. */
export const UNDECIDED_RULE_STRINGS = [
  'Acomodação, atrasos de transporte e oportunidade de sono',
  'Refeições (arts. 62 e 64)',
  'Dias seguidos no mesmo local e folgas após viagem longa (art. 41, §§ 3º e 4º)',
  'Mudança do tipo de tripulação, ou mais de um apêndice na mesma jornada',
  'Operações agrícolas',
  'Limites alterados pelo manual do operador ou por um SGRF',
];
