/** The formatted figures of the rule sets. Every legal figure reaches the text through them. */
export type RuleFigures = Record<
  | 'agreementThreshold'
  | 'extraLegRest'
  | 'threeLegDuty'
  | 'threeLegFlight'
  | 'farZoneCount'
  | 'rollingWeek'
  | 'localBodyClockAfter'
  | 'aeromedicalLongDuty'
  | 'restBeforeLongDuty'
  | 'restAfterLongDuty'
  | 'maxLongDutyCount'
  | 'maxAeromedicalLongDutyCount'
  | 'maxCockpit'
  | 'woclWindow'
  | 'privateRoomThreshold'
  | 'breakAbove'
  | 'breakBelow'
  | 'nightHour'
  | 'preFlight'
  | 'internationalPostFlight'
  | 'airlineDayOffCount'
  | 'agreedDayOffCount'
  | 'agreementNightWindow'
  | 'groundNightWindow'
  | 'flightNightWindow',
  string
>;

type RuleText = (figures: RuleFigures) => string;

/** What a result holds only under, by condition code. */
export const CONDITION_STRINGS = {
  domesticAugmentedCrew: () =>
    'Tripulação composta em voo doméstico só vale para atraso por meteorologia ou manutenção, por acordo coletivo ou em missão humanitária (art. 16).',
  domesticDoubleCrew: () => 'Revezamento só é permitido em voo internacional (art. 17).',
  collectiveAgreement: ({ agreementThreshold }) =>
    `Jornada acima de ${agreementThreshold} com tripulação simples exige convenção ou acordo coletivo (art. 19, §\u00A04º).`,
  strictNightReading: ({ nightHour, preFlight, groundNightWindow, flightNightWindow }) =>
    `Cada hora de trabalho noturno tem ${nightHour}. Sem os horários das etapas, vale a leitura mais restritiva: os primeiros ${preFlight} e o tempo após o corte são em solo (${groundNightWindow}, hora local); o resto é noturno também de ${flightNightWindow}, na hora da base.`,
  extraLegNeedsRest: ({ extraLegRest }) =>
    `A etapa extra exige mais ${extraLegRest} no repouso anterior (A117.13).`,
  unknownAcclimatisation: () =>
    'Em estado desconhecido de aclimatação, no máximo duas jornadas consecutivas (B117.9).',
  threeLegCap: ({ threeLegDuty, threeLegFlight }) =>
    `Com três etapas, a jornada é limitada a ${threeLegDuty} e o voo a ${threeLegFlight} (B117.13).`,
  nonComplexOperation: ({ farZoneCount }) =>
    `O Apêndice C só vale para tripulação simples aclimatada, cruzando menos de ${farZoneCount} fusos.`,
  aeromedicalLongDuty: ({ maxAeromedicalLongDutyCount, aeromedicalLongDuty, rollingWeek }) =>
    `No máximo ${maxAeromedicalLongDutyCount} jornadas acima de ${aeromedicalLongDuty} a cada ${rollingWeek}, e não consecutivas (D117.7(b)).`,
  longDuty: ({ restBeforeLongDuty, restAfterLongDuty, maxLongDutyCount, rollingWeek }) =>
    `Jornada longa: ${restBeforeLongDuty} de repouso antes, com uma noite local; ${restAfterLongDuty} depois, com uma noite local se tocar a WOCL; no máximo ${maxLongDutyCount} em ${rollingWeek} (E117.7(d)).`,
  cockpitTimeLimit: ({ maxCockpit }) =>
    `No máximo ${maxCockpit} na cabine de comando por piloto, com acomodação para descanso fora dela (E117.13).`,
  woclEndsDuty: ({ woclWindow }) =>
    `A WOCL encerra esta jornada: de ${woclWindow} vale o limite menor.`,
  woclReducesLimit: ({ woclWindow }) =>
    `A jornada toca a WOCL (${woclWindow}), por isso vale o limite menor.`,
  breakAwayFromBase: () => 'Tripulação simples, fora da base, com registro no diário.',
  breakNeedsRestPlace: () => 'Local reservado, com luz e temperatura controladas.',
  breakNeedsPrivateRoom: ({ privateRoomThreshold }) =>
    `A partir de ${privateRoomThreshold}: quarto individual com banheiro privativo.`,
  breakOutsideLaw: ({ breakAbove, breakBelow }) =>
    `A lei só dá crédito a interrupções entre ${breakAbove} e ${breakBelow}, exclusive.`,
} satisfies Record<string, RuleText>;

/** The labels and hints that quote a legal figure. */
export const RULE_LABEL_STRINGS = {
  agreementQuestion: ({ agreementThreshold }) =>
    `Há acordo coletivo para jornada acima de ${agreementThreshold}?`,
  agreementHint: ({ agreementThreshold }) =>
    `Sem ele, a tripulação simples fica em ${agreementThreshold} (art.\u00A019,\u00A0§\u00A04º).`,
  agreementPrompt: ({ agreementThreshold }) => `Há acordo para passar de ${agreementThreshold}?`,
  agreementCap: ({ agreementThreshold }) =>
    `Sem acordo coletivo, o limite é ${agreementThreshold}.`,
  longDutyHint: ({ restBeforeLongDuty, restAfterLongDuty }) =>
    `Exige ${restBeforeLongDuty} de repouso antes e ${restAfterLongDuty} depois.`,
  usesLocalWocl: ({ farZoneCount, localBodyClockAfter }) =>
    `Viagem com ${farZoneCount} ou mais fusos, iniciada há mais de ${localBodyClockAfter}`,
  isDutyAbove16Hours: ({ threeLegDuty }) => `Jornada acima de ${threeLegDuty}`,
  sgrfMessage: ({ internationalPostFlight }) =>
    `Menos de ${internationalPostFlight} após o corte em voo internacional só é permitido a operadores com Sistema de Gerenciamento de Risco de Fadiga (art. 35, §\u00A06º).`,
  agreementNightHint: ({ agreementNightWindow }) =>
    `A noite vai de ${agreementNightWindow}, na hora da base.`,
  agreedDaysOff: ({ agreedDayOffCount }) => `Mínimo de ${agreedDayOffCount} folgas por mês`,
  agreedDaysOffHint: ({ airlineDayOffCount }) =>
    `Em linha aérea, no lugar de ${airlineDayOffCount} (art. 51).`,
} satisfies Record<string, RuleText>;
