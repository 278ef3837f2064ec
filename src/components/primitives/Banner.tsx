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
  /** Fits two lines in 48 dp, with any buttons beside the message. */
  isCompact?: boolean;
  /** Text buttons, shown under the message. */
  children?: ReactNode;
}

/** A message in its own container colour, so that it reads on any background. */
export function Banner(props: BannerProps): ReactElement {
  const { tone, message, icon, isCompact, children } = props;
  const toneStyle = TONE_STYLES[tone];
  useAnnouncement(tone === 'error' ? message : null);
  const iconElement = <Icon name={icon ?? toneStyle.icon} size={20} color={toneStyle.color} />;
  const messageElement = (
    <AppText
      variant={isCompact ? 'bodySmall' : 'bodyMedium'}
      color={toneStyle.color}
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-1"
    >
      {message}
    </AppText>
  );
  if (isCompact) {
    return (
      <View className={`min-h-12 flex-row items-center rounded-xl pl-3 ${toneStyle.className}`}>
        <View className={`flex-1 flex-row items-center gap-2 py-1 ${children ? 'pr-0' : 'pr-3'}`}>
          {!children && iconElement}
          {messageElement}
        </View>
        {children}
      </View>
    );
  }
  return (
    <View className={`rounded-xl ${toneStyle.className}`}>
      <View className={`flex-row gap-2 px-3 pt-2.5 ${children ? 'pb-0' : 'pb-2.5'}`}>
        {iconElement}
        {messageElement}
      </View>
      {children && <View className="flex-row flex-wrap justify-end px-1">{children}</View>}
    </View>
  );
}
