import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AirportField } from '@/components/airports/AirportField';
import { PickerField } from '@/components/airports/PickerField';
import { ChoiceDialog, ChoiceList } from '@/components/forms/ChoiceList';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { PROFILE_STRINGS as STRINGS } from '@/constants/strings/profile';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { listRegulations } from '@/domain/rules/profileRules';
import { getRuleSet } from '@/domain/rules/ruleSets';
import type { ProfileForm } from '@/hooks/settings/useProfileForm';
import { aircraftCategorySchema, crewRoleSchema } from '@/models/settings';
import { AgreementQuestion } from './AgreementQuestion';

export function MemberFields({ form }: { form: ProfileForm }): ReactElement {
  const { profile, updateProfile } = form;
  return (
    <Section title={STRINGS.memberGroup}>
      <SegmentedChoice
        label={STRINGS.crewRole}
        values={crewRoleSchema.options}
        valueLabels={STRINGS.crewRoles}
        value={profile.crewRole}
        onChange={(crewRole) => updateProfile({ crewRole })}
      />
      <View className="flex-row gap-3">
        <AirportField
          label={SETTINGS_STRINGS.baseTimeZone}
          airport={profile.baseAirport ?? undefined}
          isOptional={false}
          onChange={(baseAirport) => updateProfile({ baseAirport })}
        />
        <AircraftField form={form} />
      </View>
    </Section>
  );
}

function AircraftField({ form }: { form: ProfileForm }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { aircraftCategory: label, aircraftCategories: valueLabels } = SETTINGS_STRINGS;
  const value = form.profile.aircraftCategory;
  return (
    <View className="flex-1">
      <PickerField label={label} valueText={valueLabels[value]} onPress={() => setIsOpen(true)}>
        <AppText variant="titleMedium" maxFontSizeMultiplier={1}>
          {valueLabels[value]}
        </AppText>
      </PickerField>
      {isOpen && (
        <ChoiceDialog
          label={label}
          values={aircraftCategorySchema.options}
          valueLabels={valueLabels}
          value={value}
          onChange={(aircraftCategory) => form.updateProfile({ aircraftCategory })}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

export function OperationFields({ form }: { form: ProfileForm }): ReactElement {
  const { profile, updateProfile } = form;
  const regulation = profile.applicableRegulation;
  return (
    <Section title={STRINGS.operationGroup}>
      <SegmentedChoice
        label={STRINGS.operation}
        values={['airline', 'other']}
        valueLabels={STRINGS.operations}
        value={profile.isAirline ? 'airline' : 'other'}
        onChange={(operation) => form.setIsAirline(operation === 'airline')}
      />
      <View className="-mx-4 -my-1">
        <ChoiceList
          label={SETTINGS_STRINGS.applicableRegulation}
          values={listRegulations(profile.isAirline)}
          valueLabels={SETTINGS_STRINGS.regulations}
          valueHints={STRINGS.regulationHints}
          value={regulation}
          onChange={(applicableRegulation) => updateProfile({ applicableRegulation })}
        />
      </View>
      {regulation && getRuleSet(regulation).needsAgreementAbove12Hours ? (
        <AgreementQuestion
          value={profile.hasAgreementAbove12Hours}
          onChange={(hasAgreementAbove12Hours) => updateProfile({ hasAgreementAbove12Hours })}
        />
      ) : (
        <Footnote>{STRINGS.regulationHint}</Footnote>
      )}
    </Section>
  );
}
