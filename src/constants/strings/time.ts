const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Ontem', 0: 'Hoje', 1: 'Amanhã' };

export const TIME_STRINGS = {
  relativeDayNames: RELATIVE_DAY_NAMES,
  now: 'Agora',
  placeholder: 'hh:mm',
  emptyFigure: '--:--',
  enterInUtc: 'Digitar em UTC',
  zonePickerTitle: 'Fuso horário',
  zoneSearchLabel: 'Cidade, estado ou aeródromo',
  noZoneFound: 'Nenhum fuso encontrado',
  noZoneFoundHint: 'Tente o nome de uma cidade próxima ou o código de um aeródromo.',
  localZoneTitle: 'Fuso de onde você está',
  invalidClockTime: 'Digite um horário de 00:00 a 23:59, como 0630.',
  invalidDuration: 'Digite horas e minutos, como 130 para 1:30.',
  errors: {
    skippedLocalTime: 'Este horário não existe nesta data: o horário de verão adianta o relógio.',
    repeatedLocalTime: 'Este horário ocorre duas vezes nesta data, no fim do horário de verão.',
    unknownTimeZone: 'Este aparelho não reconhece o fuso escolhido. Escolha outro.',
    endNotAfterStart: 'O horário final precisa ser depois do inicial.',
    spanTooLong: 'O período passa de 48 h. Confira as datas.',
  },
  formatAmbiguousTime: (value: number): string => {
    const digits = String(value).padStart(2, '0');
    return `Horas ou minutos? Digite ${digits}00 ou 00${digits}.`;
  },
  formatPeriod: (from: string, to: string): string => `${from} a ${to}`,
  formatPickTime: (label: string): string => `Escolher no relógio: ${label}`,
  formatDateChip: (label: string, date: string): string => `Data de ${label}: ${date}`,
  formatZoneChip: (label: string, zone: string): string => `Fuso de ${label}: ${zone}`,
  formatNowChip: (label: string): string => `Agora: ${label}`,
  formatOtherDayChip: (date: string): string => `Mudar a data para ${date}`,
  formatLocalZone: (zone: string): string => `Local: ${zone}`,
};
