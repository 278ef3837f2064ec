import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { asyncStorage } from '@/adapters/asyncStorage';
import { confirmWithAlert } from '@/adapters/confirmWithAlert';
import { createNativeDocumentAdapters } from '@/adapters/documents/createNativeDocumentAdapters';
import { expoClipboard } from '@/adapters/expoClipboard';
import { NativeDateTimePicker } from '@/adapters/NativeDateTimePicker';
import { nativeFileTransfer } from '@/adapters/nativeFileTransfer';
import { App } from '@/App';
import type { Adapters } from '@/services/adapters';
import { systemClock } from '@/services/clock';

const adapters: Adapters = {
  storage: asyncStorage,
  clock: systemClock,
  clipboard: expoClipboard,
  confirm: confirmWithAlert,
  fileTransfer: nativeFileTransfer,
  DateTimePicker: NativeDateTimePicker,
  ...createNativeDocumentAdapters(),
};

registerRootComponent(() => createElement(App, { adapters }));
