import { HighlightsScreen } from '@/screens/HighlightsScreen';
import { ReaderScreen } from '@/screens/ReaderScreen';
import { Stack } from './stack';

export const LIBRARY_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Reader" component={ReaderScreen} />
    <Stack.Screen name="Highlights" component={HighlightsScreen} />
  </Stack.Group>
);
