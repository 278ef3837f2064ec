/** The plain text that "Copiar resumo" puts on the clipboard. */
export const DUTY_SUMMARY_STRINGS = {
  copy: 'Copiar resumo',
  copied: 'Resumo copiado',
  copyFailed: 'Não foi possível copiar. Tente de novo.',
  activityKinds: { ground: 'Solo', reserve: 'Reserva' },
  positioning: 'extra',
  progress: { departed: 'saída real', arrived: 'horários reais' },
  formatTitle: (date: string, regulation: string): string => `Jornada de ${date} (${regulation})`,
  formatZone: (zone: string): string => `Horários: ${zone}`,
  formatReport: (time: string): string => `Apresentação: ${time}`,
  formatPlanned: (period: string): string => `previsto ${period}`,
  formatInterruption: (period: string): string => `Interrupção: ${period}`,
  formatCutoff: (time: string): string => `Corte: ${time}`,
  formatLatestCutoff: (time: string): string => `Corte dos motores até: ${time}`,
  formatEnd: (time: string): string => `Fim da jornada: ${time}`,
  formatDuty: (usage: string): string => `Jornada: ${usage}`,
  formatFlight: (usage: string): string => `Voo: ${usage}`,
  formatUsage: (figure: string, limit: string): string => `${figure} de ${limit}`,
  formatRest: (duration: string, time: string): string =>
    `Repouso mínimo: ${duration}; reapresentação a partir de ${time}`,
};
