export const DIALOG_STRINGS = {
  cancel: 'Cancelar',
  ok: 'OK',
};
