import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { ZoneChip } from '@/components/forms/ZoneChip';
import { Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { ChipRow } from '@/components/primitives/Chip';
import { BaseZonePrompt } from '@/components/settings/BaseZonePrompt';
import { SettingChips } from '@/components/settings/SettingControls';
import type { CitationId } from '@/constants/citations';
import { DUTY_FORM_STRINGS as LABELS } from '@/constants/strings/duty';
import { getTimeZoneLabel } from '@/constants/timeZones';
import {
  type Rbac117Choices,
  type Rbac117Form,
  useRbac117Form,
  usesAcclimatisation,
} from '@/hooks/duty/useRbac117Form';
import { useSettings } from '@/hooks/settings/useSettings';
import { type Appendix, appendixSchema, type Rbac117Input } from '@/models/dutyInput';
import { crewRoleSchema } from '@/models/settings';
import {
  AcclimatisedField,
  CrewTypeField,
  InternationalField,
  LegCountField,
  LocalTimeField,
} from './DutyFields';
import { LimitScreen } from './LimitScreen';

const APPENDIX_CITATION_IDS: Record<Appendix, CitationId> = {
  A: 'tableA4',
  B: 'tableB1',
  C: 'tableC1',
  D: 'tableD2',
};

/** The RBAC 117 form, with only the inputs that the appendix and crew type use. */
export function Rbac117Calculator(props: Rbac117Choices & { draft?: Rbac117Input }): ReactElement {
  const { choices, updateChoices, draft } = props;
  const { appendix, crewType } = choices;
  const form = useRbac117Form(choices, draft);
  return (
    <LimitScreen
      title={LABELS.formatAppendixTitle(appendix)}
      citationId={APPENDIX_CITATION_IDS[appendix]}
      regulation={appendix}
      form={form}
    >
      <BaseZonePrompt />
      {form.needsAcclimatisationZone && <AcclimatisationQuestion form={form} />}
      <Section>
        <LocalTimeField
          label={LABELS.report}
          field={form.report}
          zone={form.zone}
          autoFocus={!draft}
        />
        {appendix !== 'D' && (
          <LegCountField
            value={choices.legCount}
            onChange={(legCount) => updateChoices({ legCount })}
          />
        )}
        <CrewTypeField value={crewType} onChange={(value) => updateChoices({ crewType: value })} />
        {appendix === 'B' && crewType !== 'single' && <RestFacilityFields {...props} />}
        {appendix === 'D' && crewType === 'single' && (
          <SegmentedChoice
            label={LABELS.pilotCount}
            values={[1, 2]}
            valueLabels={LABELS.pilotCounts}
            value={choices.pilotCount}
            onChange={(pilotCount) => updateChoices({ pilotCount })}
          />
        )}
        <InternationalField
          timeZones={[form.zone.localTimeZone]}
          value={choices.international}
          isLocked={crewType === 'double'}
          onChange={(international) => updateChoices({ international })}
        />
        {usesAcclimatisation(appendix) && <AcclimatisationFields {...props} form={form} />}
        <SegmentedChoice
          isLabelVisible
          label={LABELS.appendix}
          values={appendixSchema.options}
          valueLabels={LABELS.appendixLetters}
          value={appendix}
          hint={LABELS.appendixHints[appendix]}
          onChange={(value) => updateChoices({ appendix: value })}
        />
        <SettingChips
          names={
            usesAcclimatisation(appendix) ? ['baseTimeZone'] : ['baseTimeZone', 'aircraftCategory']
          }
        />
      </Section>
    </LimitScreen>
  );
}

function RestFacilityFields({ choices, updateChoices }: Rbac117Choices): ReactElement {
  return (
    <>
      <SegmentedChoice
        label={LABELS.crewRole}
        values={crewRoleSchema.options}
        valueLabels={LABELS.crewRoles}
        value={choices.crewRole}
        onChange={(crewRole) => updateChoices({ crewRole })}
      />
      <SegmentedChoice
        isLabelVisible
        label={LABELS.restClass}
        values={[1, 2, 3]}
        valueLabels={LABELS.restClasses}
        value={choices.restClass}
        onChange={(restClass) => updateChoices({ restClass })}
      />
    </>
  );
}

function AcclimatisationFields(props: Rbac117Choices & { form: Rbac117Form }): ReactElement {
  const { choices, updateChoices, form } = props;
  const zoneLabel = getTimeZoneLabel(form.acclimatisationZone);
  return (
    <View>
      <AcclimatisedField
        value={choices.acclimatised}
        onChange={(acclimatised) => updateChoices({ acclimatised })}
      />
      <ChipRow>
        <ZoneChip
          icon="sleep"
          title={LABELS.acclimatisationZone}
          label={
            form.needsAcclimatisationZone
              ? LABELS.acclimatisationZone
              : LABELS.formatAcclimatisationZone(zoneLabel, choices.acclimatised)
          }
          timeZone={form.acclimatisationZone}
          onChange={form.setAcclimatisationZone}
        />
      </ChipRow>
    </View>
  );
}

function AcclimatisationQuestion({ form }: { form: Rbac117Form }): ReactElement {
  const { baseTimeZone } = useSettings();
  return (
    <Banner tone="info" message={LABELS.acclimatisationQuestion}>
      {[baseTimeZone, form.zone.localTimeZone].map((timeZone) => (
        <AppButton
          key={timeZone}
          mode="text"
          color="onPrimaryContainer"
          label={getTimeZoneLabel(timeZone)}
          onPress={() => form.setAcclimatisationZone(timeZone)}
        />
      ))}
    </Banner>
  );
}
