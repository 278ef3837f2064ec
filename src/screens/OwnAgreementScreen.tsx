import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MaskedTimeInput } from '@/components/forms/MaskedTimeInput';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layouts/Screen';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { OWN_AGREEMENT_STRINGS as STRINGS } from '@/constants/strings/profile';
import { getRuleLabel } from '@/domain/rules/ruleTexts';
import { type AgreementFieldName, useOwnAgreementForm } from '@/hooks/settings/useOwnAgreementForm';

export function OwnAgreementScreen(): ReactElement {
  const form = useOwnAgreementForm();

  function renderDurationField(name: AgreementFieldName): ReactElement {
    return (
      <View className="min-w-40 flex-1">
        <MaskedTimeInput
          format="duration"
          label={STRINGS.labels[name]}
          value={form.texts[name]}
          error={form.getError(name)}
          onChangeText={(text) => form.setText(name, text)}
        />
      </View>
    );
  }

  return (
    <Screen
      title={STRINGS.title}
      footer={
        <AppButton
          isFlexible
          icon="check"
          label={COMMON_STRINGS.save}
          onPress={form.saveAgreement}
        />
      }
    >
      <Banner tone="info" message={STRINGS.introduction} />
      <Section title={STRINGS.groundGroup}>
        <View className="flex-row flex-wrap gap-1.5">
          {renderDurationField('maxGroundTimeByDayMin')}
          {renderDurationField('maxGroundTimeByNightMin')}
        </View>
        <Footnote>{getRuleLabel('agreementNightHint')}</Footnote>
      </Section>
      <Section title={STRINGS.restGroup}>
        <View className="flex-row">{renderDurationField('restAfterStandbyMin')}</View>
        <View className="flex-row">{renderDurationField('otherBaseAirportExtraRestMin')}</View>
        <Footnote>{STRINGS.restHint}</Footnote>
      </Section>
      <Section title={STRINGS.longDutyGroup}>
        <View className="flex-row flex-wrap gap-1.5">
          {renderDurationField('dutyThresholdMin')}
          {renderDurationField('extraRestMin')}
        </View>
        <Footnote>{STRINGS.longDutyHint}</Footnote>
      </Section>
      <Section title={STRINGS.daysOffGroup}>
        <TextField
          isFigure
          keyboardType="number-pad"
          maxLength={2}
          hint={STRINGS.countHint}
          label={STRINGS.labels.maxSingleDayOffCountIn30Days}
          value={form.texts.maxSingleDayOffCountIn30Days}
          error={form.getError('maxSingleDayOffCountIn30Days')}
          onChangeText={(text) => form.setText('maxSingleDayOffCountIn30Days', text)}
        />
        <SwitchRow
          label={getRuleLabel('agreedDaysOff')}
          hint={getRuleLabel('agreedDaysOffHint')}
          value={form.hasNineDaysOff}
          onChange={form.setHasNineDaysOff}
        />
      </Section>
    </Screen>
  );
}
