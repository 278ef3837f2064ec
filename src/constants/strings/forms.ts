export const FORM_STRINGS = {
  discardTitle: 'Sair sem salvar?',
  discardMessage: 'O que você digitou será perdido.',
  discard: 'Descartar',
};
