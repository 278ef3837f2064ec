import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type Tone = 'info' | 'success' | 'warning' | 'error';

export const TONE_STYLES: Record<Tone, { className: string; color: ColorToken; icon: IconName }> = {
  info: {
    className: 'bg-primaryContainer',
    color: 'onPrimaryContainer',
    icon: 'information-outline',
  },
  success: { className: 'bg-successContainer', color: 'success', icon: 'check-circle-outline' },
  warning: { className: 'bg-warningContainer', color: 'warning', icon: 'alert-outline' },
  error: { className: 'bg-errorContainer', color: 'error', icon: 'alert-circle-outline' },
};

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  /** Text buttons, shown under the message. */
  children?: ReactNode;
}

/** A message in its own container colour, so that it reads on any background. */
export function Banner({ tone, message, icon, children }: BannerProps): ReactElement {
  const toneStyle = TONE_STYLES[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View className={`rounded-xl ${toneStyle.className}`}>
      <View className={`flex-row gap-2 px-3 pt-2.5 ${children ? 'pb-0' : 'pb-2.5'}`}>
        <Icon name={icon ?? toneStyle.icon} size={20} color={toneStyle.color} />
        <AppText
          variant="bodyMedium"
          color={toneStyle.color}
          role={tone === 'error' ? 'alert' : undefined}
          className="flex-1"
        >
          {message}
        </AppText>
      </View>
      {children && <View className="flex-row flex-wrap justify-end px-1">{children}</View>}
    </View>
  );
}
