import { Stack } from './stack';

export const TRANSFER_SCREENS = <Stack.Group>{null}</Stack.Group>;
