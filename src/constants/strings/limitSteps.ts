/** Why an interruption adds nothing to the limit, and what a valid one needs. */
export const INTERRUPTION_STRINGS = {
  rejections: {
    notAllowed: 'Este regulamento não tem jornada interrompida: o limite não aumenta.',
    crewNotSingle: 'Só a tripulação simples ganha tempo com a interrupção.',
    tooShort: 'A interrupção é curta demais para aumentar o limite.',
    tooLong: 'A interrupção é longa demais para aumentar o limite.',
    shortAtNight: 'Na madrugada, esta interrupção é curta demais para aumentar o limite.',
    atBase: 'Na base, a interrupção não aumenta o limite.',
    unknownAcclimatisation: 'Sem aclimatação, a interrupção não aumenta o limite.',
    secondIn168Hours: 'Já houve uma jornada interrompida nas últimas 168 h: o limite não aumenta.',
  },
  accommodations: {
    restRoom: 'Exige local de descanso separado do público, com controle de luz e temperatura.',
    privateRoom: 'Exige quarto individual com banheiro privativo.',
  },
};

export const LIMIT_STEP_STRINGS = {
  table: 'Limite da tabela',
  unknownAcclimatisation: 'Com aclimatação desconhecida',
  threeLegCap: 'Com três etapas',
  longDuty: 'Após jornadas longas',
  delay: 'Pela apresentação original',
  interruption: 'Com a interrupção',
  standby: 'Após o sobreaviso ou atraso',
  agreement: 'Sem acordo coletivo',
};

export const REST_PART_STRINGS = {
  base: 'Pela duração da jornada',
  zones: 'Pelos fusos cruzados',
  awayFromBase: 'Viagem encerrada fora da base',
  otherBaseAirport: 'Outro aeroporto da base',
  extraLanding: 'Pouso extra na jornada seguinte',
  localNight: 'Até completar uma noite local',
};
