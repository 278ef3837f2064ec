import { COMMON_STRINGS } from './common';

const { formatCount } = COMMON_STRINGS;
const NOTHING_CHANGED = 'Nada foi alterado.';

export const BACKUP_STRINGS = {
  title: 'Backup',
  rowTitle: 'Backup e restauração',
  rowHint: 'Seus dados em um arquivo',
  lastBackup: 'Último backup',
  never: 'Nenhum',
  neverCaption: 'Seus dados estão só neste aparelho.',
  formatAge(dayCount: number): string {
    if (dayCount <= 0) return 'hoje';
    return dayCount === 1 ? 'ontem' : `há ${dayCount} dias`;
  },
  backUp: 'Fazer backup',
  restore: 'Restaurar',
  notes: {
    content: {
      title: 'Tudo em um arquivo',
      text: 'Escala, histórico, ajustes, aeródromos, destaques e PDFs importados.',
    },
    location: {
      title: 'Guarde fora do aparelho',
      text: 'Você escolhe a pasta. O arquivo não tem senha.',
    },
    merge: { title: 'Restaurar só acrescenta', text: 'O que já está no Calço continua como está.' },
  },

  progressLabels: {
    backingUp: 'Fazendo o backup',
    checking: 'Conferindo o arquivo',
    restoring: 'Restaurando',
  },

  reviewLabel: 'Backup de',
  reviewBadge: 'Arquivo íntegro',
  contentTitle: 'O que ele contém',
  contents: {
    rosterEntries: 'Registros da escala',
    legs: 'Etapas',
    records: 'Cálculos salvos',
    airports: 'Aeródromos próprios',
    hourOperations: 'Contas de horas',
    documents: 'PDFs importados',
    highlights: 'Destaques',
  },
  mergeNote: 'Só entra o que falta neste aparelho. Nada é apagado.',
  replacesSettings: 'Usar os ajustes do backup',
  replacesSettingsHint: 'Perfil, base e pós-voo dele no lugar dos atuais',

  formatSaved: (fileName: string): string => `Backup salvo: ${fileName}`,
  formatSavedPartly: (fileName: string, damagedCount: number): string =>
    `Backup salvo: ${fileName}. Ficou de fora: ${formatCount(damagedCount, 'registro danificado', 'registros danificados')}.`,
  restored: 'Backup restaurado.',
  backUpFailed: 'Não foi possível salvar o backup. Confira o espaço livre ou escolha outra pasta.',
  formatTooLarge: (gigabytes: number): string =>
    `Um backup pode ter até ${gigabytes} GB. ${NOTHING_CHANGED}`,
  errors: {
    foreign: `Este arquivo não é um backup do Calço. ${NOTHING_CHANGED}`,
    damaged: `Este backup está danificado ou incompleto. Tente outra cópia. ${NOTHING_CHANGED}`,
    newer: `Este backup é de uma versão mais nova. Atualize o Calço. ${NOTHING_CHANGED}`,
    unreadData: 'Parte dos dados deste aparelho não pôde ser lida. Tente de novo ou veja a Escala.',
    failed: `Não foi possível ler o arquivo. Confira o espaço livre. ${NOTHING_CHANGED}`,
    incomplete:
      'A restauração parou no meio. Nada foi perdido: confira o espaço livre e restaure de novo.',
  },

  reminder: 'Há registros novos sem backup.',
};
