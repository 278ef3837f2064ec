export const RESULT_STRINGS = {
  howCalculated: 'Como foi calculado',
  saved: 'Salvo',
  savedNotice: 'Cálculo salvo no histórico',
  readRule: 'Ler a regra',
  formatReadCitation: (citation: string): string => `Ler ${citation}`,
};
