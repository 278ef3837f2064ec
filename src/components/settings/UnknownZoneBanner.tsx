import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { TIME_STRINGS } from '@/constants/strings/time';
import { SettingChips } from './SettingControls';

/** Replaces a screen's figures while the device lacks a zone, and offers to change the base's. */
export function UnknownZoneBanner(): ReactElement {
  return (
    <>
      <Banner tone="error" message={TIME_STRINGS.errors.unknownTimeZone} />
      <SettingChips names={['baseTimeZone']} />
    </>
  );
}
