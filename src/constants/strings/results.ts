export const RESULT_STRINGS = {
  howCalculated: 'Como foi calculado',
  saved: 'Salvo',
  savedNotice: 'Cálculo salvo no histórico',
  readRule: 'Ler a regra',
  formatReadIn: (document: string): string => `${document} · toque para ler`,
  formatReadCitation: (citation: string): string => `Ler ${citation}`,
};
