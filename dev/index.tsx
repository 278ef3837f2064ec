import { registerRootComponent } from 'expo';
import { App } from '@/App';
import type { Adapters } from '@/services/adapters';
import { systemClock } from '@/services/clock';
import { confirmWithDialog } from './confirmWithDialog';
import { createPreviewDocumentAdapters } from './documents/createPreviewDocumentAdapters';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewFileTransfer } from './previewFileTransfer';
import { previewStorage } from './previewStorage';

const adapters: Adapters = {
  storage: previewStorage,
  clock: systemClock,
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  confirm: confirmWithDialog,
  fileTransfer: previewFileTransfer,
  DateTimePicker: PreviewDateTimePicker,
  ...createPreviewDocumentAdapters(),
};

registerRootComponent(() => <App adapters={adapters} />);
