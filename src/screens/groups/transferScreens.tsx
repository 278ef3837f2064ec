import { ExportScreen } from '@/screens/ExportScreen';
import { ImportColumnsScreen } from '@/screens/ImportColumnsScreen';
import { ImportPasteScreen } from '@/screens/ImportPasteScreen';
import { ImportReviewScreen } from '@/screens/ImportReviewScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { Stack } from './stack';

export const TRANSFER_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportPaste" component={ImportPasteScreen} />
    <Stack.Screen name="ImportColumns" component={ImportColumnsScreen} />
    <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </Stack.Group>
);
