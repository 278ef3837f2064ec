import { COMMON_STRINGS } from './common';

const { formatCount } = COMMON_STRINGS;
const NO_FIGURES = 'Saldos e limites voltam quando tudo for lido.';

export const STORAGE_STRINGS = {
  invalidData: 'O Calço recusou estes dados por um erro interno. Nada foi alterado.',
  writeNeedsUnreadData: 'Não foi possível salvar: parte da escala não pôde ser lida.',
  keepOpen: 'Mantenha o Calço aberto.',
  formatRepeatedChange: (message: string, count: number): string => `${message} (${count})`,
  formatMixedChanges: (message: string, otherCount: number): string =>
    `${message} e mais ${formatCount(otherCount, 'alteração', 'alterações')}`,

  settingsFailedTitle: 'Não foi possível ler seus ajustes',
  settingsFailedMessage: 'Sem eles, um limite poderia sair errado. Nada foi apagado.',
  resetSettings: 'Recomeçar os ajustes',
  confirmResetSettings: {
    title: 'Recomeçar os ajustes?',
    message:
      'Os ajustes salvos estão danificados. Perfil, base e tempos de pós-voo voltam ao padrão: confira-os antes de calcular. A escala e o histórico continuam.',
    confirmLabel: 'Recomeçar',
  },

  rosterUnread: `Não foi possível ler a escala. ${NO_FIGURES}`,
  formatUnreadEntries(count: number, monthNames: readonly string[]): string {
    const entries = formatCount(
      count,
      'registro não pôde ser lido',
      'registros não puderam ser lidos',
    );
    const months = monthNames.length > 0 ? ` (${monthNames.join(', ')})` : '';
    return `${entries}${months}. ${NO_FIGURES}`;
  },
  discardDamaged: 'Continuar sem eles',
  confirmDiscardDamaged: {
    title: 'Continuar sem os registros danificados?',
    message:
      'Saldos e limites deixam de contar essas horas. Depois, restaure um backup ou lance os registros de novo.',
    confirmLabel: 'Continuar',
  },
};
