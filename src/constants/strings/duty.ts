import { TIME_STRINGS } from './time';

export const CALCULATOR_TITLES = {
  rbac117: 'RBAC 117',
  appE: 'Apêndice E',
  taxi: 'Táxi aéreo e executiva',
  split: 'Interrupção de jornada',
  duty: 'Jornada realizada',
  rest: 'Descanso a bordo',
  flight: 'Tempo de voo',
};

/** Labels of the duty forms. */
export const DUTY_FORM_STRINGS = {
  report: 'Apresentação',
  reportPrompt: 'Informe a hora da apresentação.',
  lastCutoffPrompt: 'Informe a hora do corte final.',
  crewType: 'Tripulação',
  crewTypes: { single: 'Simples', augmented: 'Composta', double: 'Revezamento' },
  international: 'Voo internacional',
  internationalLocked: 'Revezamento só é permitido em voo internacional (art. 17).',
  internationalAbroad: 'O fuso escolhido fica fora do Brasil. Confira se o voo é internacional.',
  legCount: 'Etapas',
  legCountUnused: 'Ficam no registro, mas não mudam o limite.',
  zonesCrossed: 'Fusos cruzados',
  zonesCrossedHint: 'Com 3 ou mais, o repouso na base aumenta.',
  zonesCrossedAppendixBHint: 'Diferença de fusos entre o início e o fim da jornada.',

  appendix: 'Apêndice',
  appendixQuestion: 'Qual apêndice seu operador segue?',
  appendixQuestionHint:
    'O apêndice muda o limite em até 4 h. Ele consta no manual do operador. B, C e D exigem um GRF aceito pela ANAC.',
  appendices: { A: 'Apêndice A', B: 'Apêndice B', C: 'Apêndice C', D: 'Apêndice D' },
  appendixLetters: { A: 'A', B: 'B', C: 'C', D: 'D' },
  appendixHints: {
    A: 'Linha aérea nos limites básicos, sem GRF.',
    B: 'O mais comum nas linhas aéreas. Exige GRF.',
    C: 'Dois pilotos, operações não complexas. Exige GRF.',
    D: 'Operações aeromédicas. Exige GRF.',
  },
  airTaxiWithoutGrf: 'Táxi aéreo ou executiva sem GRF',
  airTaxiWithoutGrfHint: 'Use os limites da Lei 13.475.',
  acclimatised: 'Aclimatado',
  unknownAcclimatisationHint: 'Desligado: estado desconhecido de aclimatação.',
  acclimatisationZone: 'Fuso de aclimatação',
  acclimatisationPrompt: 'Informe onde você está aclimatado.',
  acclimatisationQuestion:
    'Você está a 3 ou mais fusos da base. Onde está aclimatado? Nas primeiras 36 h, é no local de origem (117.5).',
  crewRole: 'Função',
  crewRoles: { flight: 'Piloto', cabin: 'Comissário' },
  restClass: 'Acomodação a bordo',
  restClasses: { 1: 'Classe 1', 2: 'Classe 2', 3: 'Classe 3' },
  pilotCount: 'Pilotos',
  pilotCounts: { 1: '1 piloto', 2: '2 pilotos' },

  operatorAuthorised: 'Operador com treinamento e autorização',
  operatorAuthorisedHint:
    'Sem essa confirmação o Apêndice E não se aplica, e o cálculo fica bloqueado.',
  calculate: 'Calcular',
  calculatePrompt: 'Toque em Calcular.',
  isLongDuty: 'Jornada longa',
  isLongDutyHint: 'Exige 24 h de repouso antes e 18 h depois. No máximo duas em 168 h.',
  usesLocalWocl: 'Viagem com 3 ou mais fusos, iniciada há mais de 48 h',
  usesLocalWoclHint: 'A WOCL passa a seguir a hora local, e não a da base.',

  serviceType: 'Serviço',
  serviceTypes: { taxi: 'Táxi aéreo', specialised: 'Especializado', private: 'Privado' },
  breakHelp: 'Não inclua o pós-voo, o pré-voo nem o transporte até o local de descanso.',
  breakStart: 'Início da interrupção',
  breakStartPrompt: 'Informe o início da interrupção.',
  breakEnd: 'Fim da interrupção',
  breakEndPrompt: 'Informe o fim da interrupção.',
  finalCutoff: 'Corte final',
  finalCutoffHint: 'Opcional. Sem ele, o resultado é o último corte permitido.',
  finalCutoffPrompt: 'Complete o corte final ou deixe-o vazio.',
  splitScope:
    'Vale para a Lei 13.475 e o Apêndice A, exceto em instrução de voo. Os Apêndices B a E têm outros limites.',

  formatAppendixTitle: (appendix: string): string => `RBAC 117 · Apêndice\u00A0${appendix}`,
  formatAcclimatisationZone: (zone: string, isAcclimatised: boolean): string =>
    `${isAcclimatised ? 'Aclimatado em' : 'Última aclimatação'}: ${zone}`,
};

export const DUTY_ERROR_STRINGS = {
  unknownTimeZone: 'Este aparelho não reconhece o fuso da base contratual. Escolha outro.',
  spanTooLong: TIME_STRINGS.errors.spanTooLong,
  legCountOutOfRange: 'Informe de 1 a 10 etapas.',
  noLimitRow: 'Sem limite tabelado para esta combinação',
  noFlightFits: 'O limite se esgota antes de qualquer voo.',
  precedingTimeNotBeforeReport:
    'Sobreaviso, reserva, apresentação original e saída da base precisam ser antes da apresentação.',
  operatorNotAuthorised: 'Confirme que o operador tem treinamento e autorização.',
  endNotAfterStart: 'O corte final precisa ser depois da apresentação.',
  formatNotAfter: (field: string, bound: string, time: string): string =>
    `${field}: precisa ser depois ${bound}, às ${time}.`,
  reportBound: 'da apresentação',
  breakStartBound: 'do início',
  breakEndBound: 'do fim da interrupção',
  formatBreakTooShort: (actual: string, minimum: string): string =>
    `Fim da interrupção: ela dura ${actual}, e o mínimo é ${minimum}.`,
  formatBreakTooLong: (actual: string, maximum: string): string =>
    `Fim da interrupção: ela dura ${actual}, e o máximo é ${maximum}.`,
};
