export const TRANSFER_DEFINITIONS = {};
