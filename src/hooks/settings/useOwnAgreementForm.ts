import { useState } from 'react';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { OWN_AGREEMENT_STRINGS as STRINGS } from '@/constants/strings/profile';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { TIME_STRINGS } from '@/constants/strings/time';
import { MAX_SPAN_MIN } from '@/constants/time';
import { parseInteger } from '@/domain/text/parseInteger';
import { formatDuration, isAmbiguousTime, parseDuration } from '@/domain/time/typedTime';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { OwnAgreement } from '@/models/ownAgreement';
import { isIntegerInRange, type NumberRange } from '@/models/settings';
import { useSettings } from './useSettings';
import { useSettingsForm } from './useSettingsForm';

export type AgreementFieldName = keyof typeof STRINGS.labels;
type FieldTexts = Record<AgreementFieldName, string>;

const COUNT_FIELD_NAME = 'maxSingleDayOffCountIn30Days';
const FIELD_NAMES = Object.keys(STRINGS.labels) as AgreementFieldName[];
const DURATION_RANGE_MIN: NumberRange = { min: 1, max: MAX_SPAN_MIN };
const COUNT_RANGE: NumberRange = { min: 0, max: 15 };

export interface OwnAgreementForm {
  texts: FieldTexts;
  setText(name: AgreementFieldName, text: string): void;
  /** Null until the user has tried to save. */
  getError(name: AgreementFieldName): string | null;
  hasNineDaysOff: boolean;
  setHasNineDaysOff(hasNineDaysOff: boolean): void;
  saveAgreement(): Promise<void>;
}

/** An empty field turns its rule off. */
export function useOwnAgreementForm(): OwnAgreementForm {
  const { ownAgreement } = useSettings();
  const [texts, setTexts] = useState(() => formatTexts(ownAgreement));
  const [hasNineDaysOff, setHasNineDaysOff] = useState(ownAgreement.hasNineDaysOff ?? false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasChanges =
    JSON.stringify(texts) !== JSON.stringify(formatTexts(ownAgreement)) ||
    hasNineDaysOff !== (ownAgreement.hasNineDaysOff ?? false);
  const showNotice = useShowNotice();
  const saveAndLeave = useSettingsForm(hasChanges);

  async function saveAgreement(): Promise<void> {
    setIsSubmitted(true);
    if (FIELD_NAMES.some((name) => findError(texts, name))) {
      return showNotice({ message: COMMON_STRINGS.fixErrors });
    }
    await saveAndLeave({
      ownAgreement: { ...parseTexts(texts), hasNineDaysOff: hasNineDaysOff || undefined },
    });
  }

  return {
    texts,
    setText: (name, text) => setTexts((current) => ({ ...current, [name]: text })),
    getError: (name) => (isSubmitted ? findError(texts, name) : null),
    hasNineDaysOff,
    setHasNineDaysOff,
    saveAgreement,
  };
}

function formatTexts(agreement: OwnAgreement): FieldTexts {
  const formatText = (minutes?: number): string =>
    minutes === undefined ? '' : formatDuration(minutes);
  return {
    maxGroundTimeByDayMin: formatText(agreement.maxGroundTimeByDayMin),
    maxGroundTimeByNightMin: formatText(agreement.maxGroundTimeByNightMin),
    restAfterStandbyMin: formatText(agreement.restAfterStandbyMin),
    otherBaseAirportExtraRestMin: formatText(agreement.otherBaseAirportExtraRestMin),
    dutyThresholdMin: formatText(agreement.longDutyRest?.dutyThresholdMin),
    extraRestMin: formatText(agreement.longDutyRest?.extraRestMin),
    maxSingleDayOffCountIn30Days: String(agreement.maxSingleDayOffCountIn30Days ?? ''),
  };
}

function parseTexts(texts: FieldTexts): OwnAgreement {
  const parseText = (name: AgreementFieldName): number | undefined =>
    parseDuration(texts[name]) ?? undefined;
  const dutyThresholdMin = parseText('dutyThresholdMin');
  const extraRestMin = parseText('extraRestMin');
  return {
    maxGroundTimeByDayMin: parseText('maxGroundTimeByDayMin'),
    maxGroundTimeByNightMin: parseText('maxGroundTimeByNightMin'),
    restAfterStandbyMin: parseText('restAfterStandbyMin'),
    otherBaseAirportExtraRestMin: parseText('otherBaseAirportExtraRestMin'),
    longDutyRest: dutyThresholdMin && extraRestMin ? { dutyThresholdMin, extraRestMin } : undefined,
    maxSingleDayOffCountIn30Days: parseInteger(texts[COUNT_FIELD_NAME], COUNT_RANGE) ?? undefined,
  };
}

function findError(texts: FieldTexts, name: AgreementFieldName): string | null {
  const text = texts[name].trim();
  if (text === '') {
    const isHalfOfPair =
      (name === 'dutyThresholdMin' && texts.extraRestMin.trim() !== '') ||
      (name === 'extraRestMin' && texts.dutyThresholdMin.trim() !== '');
    return isHalfOfPair ? STRINGS.pairError : null;
  }
  if (name === COUNT_FIELD_NAME) {
    if (parseInteger(text, COUNT_RANGE) !== null) return null;
    return COMMON_STRINGS.formatIntegerRange(COUNT_RANGE.min, COUNT_RANGE.max, STRINGS.countUnit);
  }
  if (isAmbiguousTime(text)) return TIME_STRINGS.formatAmbiguousTime(Number(text));
  if (isIntegerInRange(parseDuration(text) ?? NaN, DURATION_RANGE_MIN)) return null;
  const { min, max } = DURATION_RANGE_MIN;
  return SETTINGS_STRINGS.formatDurationRange(formatDuration(min), formatDuration(max));
}
