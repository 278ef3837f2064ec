import { View } from 'react-native';
import type { Confirm } from '@/services/confirm';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { createFakeDocumentAdapters } from './createFakeDocumentAdapters';
import { createFakeFileTransfer } from './createFakeFileTransfer';
import { createMemoryStorage } from './createMemoryStorage';

/** Wednesday 10 March 2027, 16:29 in Brasília. */
const DEFAULT_NOW_UTC = '2027-03-10T19:29:00.000Z';

/** Answer it with `fireEvent(screen.getByTestId('date-time-picker'), 'pick', localTime)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

export function createFakeAdapters() {
  const clock = {
    nowUtc: DEFAULT_NOW_UTC,
    deviceTimeZone: 'America/Sao_Paulo',
    getNowMs: () => Date.parse(clock.nowUtc),
    getDeviceTimeZone: () => clock.deviceTimeZone,
  };
  const documentAdapters = createFakeDocumentAdapters();
  return {
    storage: createMemoryStorage(),
    clock,
    clipboard: { copyText: jest.fn<Promise<void>, [string]>().mockResolvedValue() },
    confirm: jest.fn<ReturnType<Confirm>, Parameters<Confirm>>().mockResolvedValue(true),
    DateTimePicker: FakeDateTimePicker,
    fileTransfer: createFakeFileTransfer(documentAdapters.fileStore),
    ...documentAdapters,
  };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
