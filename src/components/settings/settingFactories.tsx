import type { ReactElement } from 'react';
import { ChoiceDialog } from '@/components/forms/ChoiceList';
import { InputDialog, IntegerDialog } from '@/components/forms/InputDialog';
import type { IconName } from '@/components/primitives/Icon';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import {
  formatClockTime,
  formatDuration,
  parseClockTime,
  parseDuration,
} from '@/domain/time/typedTime';
import type { UpdateSettings } from '@/hooks/settings/useSettings';
import { type AppSettings, isIntegerInRange, type NumberRange } from '@/models/settings';

export interface EditorProps {
  settings: AppSettings;
  updateSettings: UpdateSettings;
  onDismiss(): void;
}

/** How one setting is shown and edited, whether as a row in Ajustes or as a chip on a result. */
export interface SettingDefinition {
  label: string;
  icon?: IconName;
  formatValue(settings: AppSettings): string;
  /** Defaults to `formatValue`. */
  formatChip?(settings: AppSettings): string;
  /** Absent for a setting that only the profile changes. */
  renderEditor?(props: EditorProps): ReactElement;
}

type Appearance = Pick<SettingDefinition, 'label' | 'icon' | 'formatChip'>;

type ChoiceKey =
  'ruleProfile' | 'aircraftCategory' | 'defaultSunType' | 'decimalPlaces' | 'timeDisplay' | 'theme';

export function createChoiceSetting<Key extends ChoiceKey>(
  key: Key,
  options: Appearance & {
    values: readonly AppSettings[Key][];
    valueLabels: Record<AppSettings[Key], string>;
    valueHints?: Record<AppSettings[Key], string>;
  },
): SettingDefinition {
  const { label, values, valueLabels, valueHints } = options;
  return {
    ...options,
    formatValue: (settings) => valueLabels[settings[key]],
    renderEditor: ({ settings, updateSettings, onDismiss }) => (
      <ChoiceDialog
        label={label}
        values={values}
        valueLabels={valueLabels}
        valueHints={valueHints}
        value={settings[key]}
        onChange={(value) => updateSettings({ [key]: value })}
        onDismiss={onDismiss}
      />
    ),
  };
}

interface NumberAccessors {
  getValue(settings: AppSettings): number;
  toChanges(value: number, settings: AppSettings): Partial<AppSettings>;
}

export function createIntegerSetting(
  options: Appearance & NumberAccessors & { fieldLabel: string; unit: string; range: NumberRange },
): SettingDefinition {
  const { label, fieldLabel, unit, range, getValue, toChanges } = options;
  return {
    ...options,
    formatValue: (settings) => `${getValue(settings)} ${unit}`,
    renderEditor: ({ settings, updateSettings, onDismiss }) => (
      <IntegerDialog
        title={label}
        label={fieldLabel}
        unit={unit}
        range={range}
        value={getValue(settings)}
        onSubmit={(value) => updateSettings(toChanges(value, settings))}
        onDismiss={onDismiss}
      />
    ),
  };
}

export function createDurationSetting(
  options: Appearance & NumberAccessors & { getRange(settings: AppSettings): NumberRange },
): SettingDefinition {
  const { label, getRange, getValue, toChanges } = options;
  return {
    ...options,
    formatValue: (settings) => formatDuration(getValue(settings)),
    renderEditor({ settings, updateSettings, onDismiss }) {
      const range = getRange(settings);
      const rangeMessage = SETTINGS_STRINGS.formatDurationRange(
        formatDuration(range.min),
        formatDuration(range.max),
      );
      return (
        <InputDialog
          title={label}
          label={SETTINGS_STRINGS.durationLabel}
          format="time"
          initialText={formatDuration(getValue(settings))}
          parse={(text) => {
            const minutes = parseDuration(text);
            return minutes !== null && isIntegerInRange(minutes, range) ? minutes : null;
          }}
          hint={rangeMessage}
          errorMessage={rangeMessage}
          onSubmit={(minutes) => updateSettings(toChanges(minutes, settings))}
          onDismiss={onDismiss}
        />
      );
    },
  };
}

/** One bound of the operator's night window, which must differ from the other. */
export function createNightBoundSetting(key: 'nightStart' | 'nightEnd'): SettingDefinition {
  const otherKey = key === 'nightStart' ? 'nightEnd' : 'nightStart';
  return {
    label: SETTINGS_STRINGS[key],
    formatValue: (settings) => settings[key],
    renderEditor: ({ settings, updateSettings, onDismiss }) => (
      <InputDialog
        title={SETTINGS_STRINGS[key]}
        label={SETTINGS_STRINGS.clockTimeLabel}
        format="time"
        initialText={settings[key]}
        parse={(text) => {
          const minuteOfDay = parseClockTime(text);
          return minuteOfDay === parseClockTime(settings[otherKey]) ? null : minuteOfDay;
        }}
        errorMessage={SETTINGS_STRINGS.nightWindowError}
        onSubmit={(minuteOfDay) => updateSettings({ [key]: formatClockTime(minuteOfDay) })}
        onDismiss={onDismiss}
      />
    ),
  };
}
