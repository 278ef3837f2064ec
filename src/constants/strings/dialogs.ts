import { COMMON_STRINGS } from './common';

export const DIALOG_STRINGS = {
  cancel: COMMON_STRINGS.cancel,
  ok: 'OK',
};
