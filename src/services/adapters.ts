import type { ComponentType } from 'react';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Confirm } from './confirm';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentAdapters } from './documents/documentAdapters';
import type { FileTransfer } from './files/fileTransfer';
import type { KeyValueStorage } from './keyValueStorage';

/** Everything that differs off the phone. Each entry point passes its own to <App>. */
export interface Adapters extends DocumentAdapters {
  storage: KeyValueStorage;
  clock: Clock;
  clipboard: Clipboard;
  confirm: Confirm;
  fileTransfer: FileTransfer;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
