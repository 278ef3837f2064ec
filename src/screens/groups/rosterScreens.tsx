import { Stack } from './stack';

export const ROSTER_SCREENS = <Stack.Group>{null}</Stack.Group>;
