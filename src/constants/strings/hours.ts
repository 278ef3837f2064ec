export const CONVERTER_STRINGS = {
  title: 'Conversor',
  duration: 'Horas e minutos',
  decimal: 'Horas decimais',
  emptyFigures: { duration: '--:--', decimal: '-.--' },
  durationHint: 'Digite 145 para 1:45.',
  decimalHint: 'Com ponto ou vírgula.',
  prompt: 'Digite em um dos campos.',
  invalidPrompt: 'Corrija o valor digitado.',
  invalidDuration: 'Use minutos de 00 a 59, até 9999:59.',
  invalidDecimal: 'Use um número de 0 a 9999.99.',
  tableTitle: 'Minutos em décimos de hora',
  tableNote:
    'Décimo mais próximo, com empates para baixo. Não é a tabela oficial da IAC 3252: confira a do seu operador.',
  formatHoursAndMinutes: (hours: number, minutes: number): string => `${hours} h e ${minutes} min`,
  formatMinuteRange: (fromMin: number, toMin: number): string => `${fromMin} a ${toMin} min`,
  formatTie: (twoPlaces: string): string =>
    `Este minuto fica entre dois décimos. Com duas casas: ${twoPlaces}.`,
};

export const HOUR_CALCULATOR_STRINGS = {
  title: 'Calculadora de horas',
  prompt: 'Digite 130 para 01:30',
  minutesHint: 'Minutos de 00 a 59',
  keyLabels: {
    '+': 'Somar',
    '-': 'Subtrair',
    '=': 'Igual',
    backspace: 'Apagar dígito',
    clear: 'Zerar',
  },
  historyTitle: 'Operações',
  clearHistory: 'Limpar',
  emptyHistory:
    'Cada conta concluída com = fica guardada aqui. Toque em uma para reusar o resultado.',
  deleted: 'Operação excluída',
  cleared: 'Operações excluídas',
  confirmClear: {
    title: 'Limpar as operações?',
    message: 'Todas as contas guardadas serão excluídas.',
    confirmLabel: 'Limpar',
  },
  errors: {
    invalidMinutes: 'Os dois últimos dígitos são os minutos, de 00 a 59.',
    entryTooLong: 'Cada parcela vai até 9999:59.',
    tooManyTerms: 'A conta chegou a 100 parcelas. Toque em = e continue do resultado.',
  },
  formatReuse: (expression: string, result: string): string => `Reusar ${result}, de ${expression}`,
};
