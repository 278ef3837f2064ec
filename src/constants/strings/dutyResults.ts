/** Text of the duty result cards and of the sections under them. */
export const DUTY_RESULT_STRINGS = {
  latestCutoff: 'Corte dos motores até',
  countedDuty: 'Jornada computada',
  duty: 'Jornada',
  maxDuty: 'Jornada máx.',
  maxFlight: 'Voo máx.',
  noFlightLimit: 'Sem limite',
  minimumRest: 'Repouso mín.',
  limit: 'Limite',
  cutoffBy: 'Corte até',
  counted: 'Computada',
  dutyEnd: 'Fim',
  nextReport: 'Reapresentação',
  noFlightAfterBreak:
    'O limite se esgota antes do fim da interrupção: não há voo permitido depois dela.',
  segmentLabels: { wocl: 'WOCL', break: 'Interrupção' },
  formatReportLabel: (time: string): string => `${time} apresentação`,
  formatDutyEndLabel: (time: string): string => `${time} fim da jornada`,
  formatWoclEndLabel: (time: string): string => `${time} fim da WOCL`,
  formatTimeline: (start: string, end: string): string => `Linha do tempo: de ${start} a ${end}`,
  formatStatutoryCutoff: (time: string): string => `Pela Lei 13.475, o corte é até ${time}.`,
  formatStatutoryExpired: (time: string): string =>
    `Pela Lei 13.475, o corte era até ${time}. Esse limite já passou.`,
  formatExcess: (duration: string): string => `Excedida em ${duration}`,
  formatMargin: (duration: string): string => `Margem de ${duration}`,
  atLimit: 'No limite',
  formatPostFlight: (minutes: number): string => `com ${minutes} min após o corte`,
  beyondLaw: 'Excede a lei',
  countdown: {
    notStarted: (duration: string): string => `início em ${duration}`,
    running: (duration: string): string => `faltam ${duration}`,
    nearLimit: (duration: string): string => `faltam ${duration}`,
    expired: (duration: string): string => `vencido há ${duration}`,
  },

  rows: {
    dayWork: 'Trabalho diurno',
    aboveLimit: 'Acima do limite',
    belowLimit: 'Abaixo do limite',
    formatNightWork: (duration: string): string => `Trabalho noturno (${duration}), convertido`,
    formatNightSupplement: (duration: string): string =>
      `Acréscimo por ${duration} de trabalho noturno`,
    postFlight: 'Após o corte',
    postFlightDay: 'Após o corte, diurno',
    untilCutoff: 'Da apresentação ao corte',
    maxDuty: 'Jornada máxima',
    unknownAcclimatisation: 'Aclimatação desconhecida',
    formatTableCell: (from: string, to: string): string => `Tabela, de ${from} a ${to}`,
    formatBreakCredit: (duration: string): string => `Interrupção de ${duration}, parte computada`,
  },

  conditionsTitle: 'Condições',
  conditions: {
    domesticAugmentedCrew:
      'Tripulação composta em voo doméstico só vale para atraso por meteorologia ou manutenção, por acordo coletivo ou em missão humanitária (art. 16).',
    domesticDoubleCrew: 'Tripulação de revezamento só é permitida em voo internacional (art. 17).',
    collectiveAgreement:
      'Jornada acima de 12 h com tripulação simples exige convenção ou acordo coletivo (art. 19, § 4º).',
    strictNightReading:
      'Cada hora de trabalho noturno tem 52 min 30 s. Sem os horários das etapas, vale a leitura mais restritiva: os primeiros 30 min e o tempo após o corte são em solo (22:00 a 05:00, hora local); o resto é noturno também de 18:00 a 06:00, na hora da base.',
    extraLegNeedsRest: 'Esta etapa extra exige mais 2 h no repouso anterior à jornada (A117.13).',
    unknownAcclimatisation:
      'Em estado desconhecido de aclimatação, no máximo duas jornadas consecutivas (B117.9).',
    threeLegCap: 'Com 3 etapas, a jornada é limitada a 16 h e o voo a 14:30 (B117.13).',
    nonComplexOperation:
      'O Apêndice C só vale para tripulação simples aclimatada, cruzando menos de 3 fusos.',
    aeromedicalLongDuty:
      'No máximo duas jornadas acima de 11 h a cada 168 h, e não consecutivas (D117.7(b)).',
    longDuty:
      'Jornada longa: 24 h de repouso antes, com uma noite local; 18 h depois, com uma noite local se tocar a WOCL; no máximo duas em 168 h (E117.7(d)).',
    cockpitTimeLimit:
      'No máximo 14 h na cabine de comando por piloto, com acomodação para descanso fora dela (E117.13).',
    woclEndsDuty:
      'A WOCL encerra esta jornada: ela precisa terminar antes das 02:00, ou vale o limite menor.',
    woclReducesLimit: 'A jornada toca a WOCL (02:00 a 06:00), por isso vale o limite menor.',
    breakAwayFromBase:
      'Só com tripulação simples e fora da base, com registro assinado pelo comandante no diário de bordo (art. 38).',
    breakNeedsRestPlace:
      'Abaixo de 6 h: local de descanso separado do público, com controle de temperatura e luz.',
    breakNeedsPrivateRoom: 'A partir de 6 h: quarto individual com banheiro privativo.',
    breakOutsideLaw: 'A lei só dá crédito a interrupções de mais de 3 h e menos de 10 h (art. 38).',
  },
  notChecked:
    'Não foram verificados: sobreaviso e reserva, o repouso anterior, os limites acumulados e o manual do operador, que pode ser mais restritivo.',

  departureTitle: 'Última saída',
  lastLegBlock: 'Duração da última etapa',
  lastLegBlockHint: 'Tempo previsto, calço a calço.',
  departBy: 'Sair até',
  byLaw: 'Pela Lei 13.475',
  departureErrors: {
    legExceedsFlightLimit: 'Esta etapa sozinha passa do tempo máximo de voo.',
    legDoesNotFit: 'Esta etapa não cabe na jornada.',
  },
  noLawfulDeparture: 'Não cabe',

  extensionTitle: 'Extensão do comandante',
  extension: 'Acréscimo ao limite',
  extendedCutoff: 'Corte com extensão até',
  formatStatutoryExtension: (time: string): string =>
    `Pela Lei 13.475, com extensão, o corte é até ${time}.`,
  extensionGainsNothing: 'Aqui a extensão não permite um corte mais tarde.',
  statutoryExtensionConditions:
    'A critério exclusivo do comandante, e só por falta de acomodação na escala, espera longa fora da base por meteorologia ou manutenção não programada, ou necessidade imperiosa. Comunique ao operador em até 24 h após a viagem.',
  appendixExtensionConditions:
    'A critério do piloto em comando, só em circunstâncias operacionais imprevistas, com a tripulação apta e sem passar dos limites acumulados. Não serve para planejar a jornada.',

  restTitle: 'Repouso após a jornada',
  restBasis: 'Jornada considerada',
  restZoneSupplement: 'Acréscimo por fusos',
  restTotal: 'Repouso mínimo',
  restAtLimit: 'Para uma jornada que use todo o limite.',
  restNotReduced: 'Reduções de repouso, folgas e o tempo de transporte não entram no cálculo.',
  restNeedsRegulation: 'Escolha o regulamento do seu operador para ver o repouso mínimo.',
  restWithoutRegulation: 'Este cálculo foi salvo sem um regulamento escolhido.',
};
