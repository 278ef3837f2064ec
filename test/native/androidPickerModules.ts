import { NativeModules } from 'react-native';

/** Stands for the device's zone, which the dialogs use when `timeZoneName` is absent. */
const DEVICE_OFFSET_MS = -3 * 3_600_000;

/**
 * A dialog of datetimepicker, after DatePickerModule.java and TimePickerModule.java. `dialog` holds
 * the options and the wall-clock selection of the open dialog, or null.
 */
function createPickerModule(action) {
  return {
    dialog: null,
    hasActivity: true,

    async open(options) {
      if (!this.hasActivity) throw new Error('E_NO_ACTIVITY');
      const offsetMs = options.timeZoneName === 'UTC' ? 0 : DEVICE_OFFSET_MS;
      const selection = new Date(options.value + offsetMs);
      return new Promise((resolve) => {
        // A second call resets the selection of the open dialog, and its promise never settles.
        this.dialog = { options, offsetMs, resolve, ...this.dialog, selection };
      });
    },

    async dismiss() {
      if (!this.hasActivity) throw new Error('E_NO_ACTIVITY');
      const wasOpen = this.dialog !== null;
      this.pressCancel();
      return wasOpen;
    },

    pressOk() {
      const { selection, offsetMs, resolve } = this.dialog;
      this.dialog = null;
      resolve({ action, timestamp: selection.getTime() - offsetMs, utcOffset: offsetMs / 60_000 });
    },

    pressCancel() {
      this.dialog?.resolve({ action: 'dismissedAction' });
      this.dialog = null;
    },
  };
}

export const datePickerModule = createPickerModule('dateSetAction');
export const timePickerModule = createPickerModule('timeSetAction');

// Import this file before the library, which looks its modules up when it loads.
Object.assign(NativeModules, {
  RNCDatePicker: datePickerModule,
  RNCTimePicker: timePickerModule,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
