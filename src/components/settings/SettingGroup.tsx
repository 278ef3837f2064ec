import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/layouts/Section';
import { SettingRow } from './SettingControls';
import type { SettingName } from './settingDefinitions';

interface SettingGroupProps {
  title: string;
  names?: readonly SettingName[];
  /** More rows, after the settings. */
  children?: ReactNode;
}

export function SettingGroup({ title, names = [], children }: SettingGroupProps): ReactElement {
  return (
    <View className="gap-2 pt-1">
      <SectionTitle>{title}</SectionTitle>
      <View className="overflow-hidden rounded-xl bg-surface">
        {names.map((name) => (
          <SettingRow key={name} name={name} />
        ))}
        {children}
      </View>
    </View>
  );
}
