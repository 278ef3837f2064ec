import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '@/components/primitives/AppText';
import { type Tone, TONE_STYLES } from '@/components/primitives/Banner';
import { Icon, type IconName } from '@/components/primitives/Icon';

/** A longer headline, such as a career's "12467:15", fills a 320 dp card without enlarged text. */
const MAX_SCALABLE_HEADLINE_LENGTH = '000:00'.length;

/** Text on the result card. */
export function CardText(props: AppTextProps): ReactElement {
  return <AppText variant="bodyMedium" {...props} color="onResultCard" />;
}

interface ResultCardProps {
  /** A string is set as the small uppercase label. */
  label: ReactNode;
  /** At the end of the label's line: a badge, or a string. */
  aside?: ReactNode;
  children: ReactNode;
}

/** The filled summary card that heads a calculator. */
export function ResultCard({ label, aside, children }: ResultCardProps): ReactElement {
  return (
    <View testID="result-card" className="gap-2 rounded-2xl bg-resultCard px-4 pb-4 pt-3">
      <View className="-mb-2 min-h-8 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        {typeof label === 'string' ? (
          <View className="min-w-28 flex-1">
            <CardLabel>{label}</CardLabel>
          </View>
        ) : (
          label
        )}
        {typeof aside === 'string' ? <CardText variant="bodySmall">{aside}</CardText> : aside}
      </View>
      {children}
    </View>
  );
}

export function CardLabel({ children }: { children: string }): ReactElement {
  return (
    <CardText variant="labelSmall" className="shrink uppercase">
      {children}
    </CardText>
  );
}

interface ResultHeadlineProps {
  value: string;
  /** Such as "+1", set beside the value. */
  suffix?: string;
  caption?: string;
}

/** The one large figure of a card. The caption wraps beside it, so that the height is constant. */
export function ResultHeadline({ value, suffix, caption }: ResultHeadlineProps): ReactElement {
  return (
    <View aria-live="polite" className="flex-row flex-wrap items-end gap-x-2">
      <CardText
        testID="result-headline"
        variant="displayLarge"
        maxFontSizeMultiplier={value.length > MAX_SCALABLE_HEADLINE_LENGTH ? 1 : 1.2}
      >
        {value}
      </CardText>
      {suffix || caption ? (
        <View className={`min-w-20 flex-1 ${suffix && caption ? 'pb-0' : 'pb-2.5'}`}>
          {suffix ? <CardText variant="titleLarge">{suffix}</CardText> : null}
          {caption ? <CardText>{caption}</CardText> : null}
        </View>
      ) : null}
    </View>
  );
}

/** One line under the headline. An empty one keeps its height. */
export function CardContext({ text }: { text?: string }): ReactElement {
  return (
    <CardText variant="labelMedium" className="-mb-1 -mt-3 min-h-[18px]">
      {text}
    </CardText>
  );
}

/**
 * Holds a card's timeline, or the message that replaces it. Its fixed height keeps the form below
 * from moving when a choice brings a warning.
 */
export function CardSlot({ children }: { children: ReactNode }): ReactElement {
  return <View className="min-h-12 justify-center gap-2">{children}</View>;
}

interface ResultBadgeProps {
  text: string;
  icon?: IconName;
  tone?: Exclude<Tone, 'info'>;
}

export function ResultBadge({ text, icon, tone }: ResultBadgeProps): ReactElement {
  const toneStyle = tone && TONE_STYLES[tone];
  const color = toneStyle?.color ?? 'onResultBadge';
  const iconName = icon ?? toneStyle?.icon;
  return (
    <View
      className={`min-h-7 flex-row items-center gap-1 rounded-2xl px-2.5 ${toneStyle?.className ?? 'bg-resultBadge'}`}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <AppText variant="titleSmall" color={color}>
        {text}
      </AppText>
    </View>
  );
}

export interface ResultStat {
  label: string;
  /** A string is set as the figure. */
  value: ReactNode;
  /** Smaller text after the value. */
  detail?: string;
  icon?: IconName;
}

/** The secondary figures, under a rule at the foot of the card. */
export function ResultStats({ stats }: { stats: readonly ResultStat[] }): ReactElement {
  return (
    <View className="mt-1 flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-t border-resultCardLine pt-2.5">
      {stats.map(({ label, value, detail, icon }) => (
        <View
          key={label}
          testID={`stat-${label}`}
          className={`flex-row items-center gap-2 ${stats.length < 3 ? 'grow' : ''}`}
        >
          {icon && <Icon name={icon} size={26} color="onResultCard" />}
          <View>
            <CardText variant="bodySmall">{label}</CardText>
            <View className="flex-row items-baseline gap-1">
              {typeof value === 'string' ? (
                <CardText variant="titleLarge">{value}</CardText>
              ) : (
                value
              )}
              {detail ? <CardText variant="bodySmall">{detail}</CardText> : null}
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
