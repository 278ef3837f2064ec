import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/lists/ListRow';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SETTING_DEFINITIONS, type SettingName } from './settingDefinitions';
import type { SettingDefinition } from './settingFactories';

/** Returns a setting's dialog, which is null while closed, and the function that opens it. */
export function useSettingEditor(name: SettingName): [ReactElement | null, () => void] {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const editorProps = { settings, updateSettings, onDismiss: () => setIsOpen(false) };
  const { renderEditor }: SettingDefinition = SETTING_DEFINITIONS[name];
  if (!renderEditor) return [null, () => navigation.navigate('Profile')];
  return [isOpen ? renderEditor(editorProps) : null, () => setIsOpen(true)];
}

export function SettingRow({ name }: { name: SettingName }): ReactElement {
  const { label, formatValue }: SettingDefinition = SETTING_DEFINITIONS[name];
  const value = formatValue(useSettings());
  const [editor, openEditor] = useSettingEditor(name);
  return (
    <>
      <ListRow title={label} value={value} onPress={openEditor} />
      {editor}
    </>
  );
}

/** The settings that a result depends on, each changeable from its chip. */
export function SettingChips({ names }: { names: readonly SettingName[] }): ReactElement {
  return (
    <View className="-my-2">
      <ChipRow>
        {names.map((name) => (
          <SettingChip key={name} name={name} />
        ))}
      </ChipRow>
    </View>
  );
}

function SettingChip({ name }: { name: SettingName }): ReactElement {
  const {
    label,
    icon,
    formatValue,
    formatChip = formatValue,
  }: SettingDefinition = SETTING_DEFINITIONS[name];
  const settings = useSettings();
  const [editor, openEditor] = useSettingEditor(name);
  return (
    <>
      <Chip
        icon={icon}
        label={formatChip(settings)}
        accessibilityLabel={`${label}: ${formatValue(settings)}`}
        onPress={openEditor}
      />
      {editor}
    </>
  );
}
