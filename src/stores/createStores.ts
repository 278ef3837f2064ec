import type { StoreApi } from 'zustand/vanilla';
import {
  type ActiveDuty,
  activeDutySchema,
  type CalculationRecord,
  calculationRecordSchema,
} from '@/models/calculationRecord';
import { type RememberedChoices, rememberedChoicesSchema } from '@/models/formChoices';
import { type AppSettings, appSettingsSchema, DEFAULT_SETTINGS } from '@/models/settings';
import type { Adapters } from '@/services/adapters';
import { type CollectionStore, createCollectionStore } from './collectionStore';
import { createLibraryStores, type LibraryStores } from './library/createLibraryStores';
import { createLogbookStores, type LogbookStores } from './logbook/createLogbookStores';
import { createNoticeStore, type NoticeState } from './noticeStore';
import { createValueStore, type ValueStore } from './valueStore';

export interface Stores extends LogbookStores, LibraryStores {
  notices: StoreApi<NoticeState>;
  settings: ValueStore<AppSettings>;
  formChoices: ValueStore<RememberedChoices>;
  activeDuty: ValueStore<ActiveDuty | null>;
  history: CollectionStore<CalculationRecord>;
}

export function createStores(adapters: Adapters): Stores {
  const notices = createNoticeStore();
  const dependencies = { adapters, showNotice: notices.getState().showNotice };
  const defaultSettings = { ...DEFAULT_SETTINGS, baseTimeZone: adapters.clock.getDeviceTimeZone() };
  return {
    notices,
    settings: createValueStore(
      { key: 'settings', schema: appSettingsSchema, defaultValue: defaultSettings },
      dependencies,
    ),
    formChoices: createValueStore(
      { key: 'formChoices', schema: rememberedChoicesSchema, defaultValue: {} },
      dependencies,
    ),
    activeDuty: createValueStore(
      { key: 'activeDuty', schema: activeDutySchema.nullable(), defaultValue: null },
      dependencies,
    ),
    history: createCollectionStore(
      { keyPrefix: 'calculation:', schema: calculationRecordSchema },
      dependencies,
    ),
    ...createLogbookStores(dependencies),
    ...createLibraryStores(dependencies),
  };
}

/** Loads what Home needs. Every other store loads when a screen first uses it. */
export async function loadStartupStores(stores: Stores): Promise<void> {
  const { settings, formChoices, activeDuty } = stores;
  await Promise.all([settings, formChoices, activeDuty].map((store) => store.getState().load()));
  // Storing the defaults on first launch keeps baseTimeZone from following the device afterwards.
  if (settings.getState().status === 'absent') await settings.getState().update((value) => value);
}
