import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import appIcon from '@assets/icon.png';
import { Screen } from '@/components/layouts/Screen';
import { Section } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Banner } from '@/components/primitives/Banner';
import { RULE_EDITION } from '@/constants/citations';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ABOUT_STRINGS, SETTINGS_STRINGS } from '@/constants/strings/settings';

const ICON_STYLE = { width: 72, height: 72, borderRadius: 16 };

export function AboutScreen(): ReactElement {
  const sections = [
    { title: ABOUT_STRINGS.rulesTitle, text: `${RULE_EDITION}.` },
    ...ABOUT_STRINGS.sections,
  ];
  return (
    <Screen title={SETTINGS_STRINGS.about}>
      <View className="flex-row items-center gap-4 py-2">
        <Image source={appIcon} style={ICON_STYLE} aria-hidden />
        <View className="flex-1">
          <AppText variant="headlineLarge">{COMMON_STRINGS.appName}</AppText>
          <AppText color="onSurfaceVariant">{COMMON_STRINGS.appSubtitle}</AppText>
        </View>
      </View>
      <Banner tone="info" message={ABOUT_STRINGS.manualNotice} />
      {sections.map(({ title, text }) => (
        <Section key={title} title={title}>
          <AppText variant="bodyMedium">{text}</AppText>
        </Section>
      ))}
    </Screen>
  );
}
