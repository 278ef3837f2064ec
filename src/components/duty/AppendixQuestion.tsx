import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceList } from '@/components/forms/ChoiceList';
import { Screen } from '@/components/layouts/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/primitives/AppText';
import { CALCULATOR_TITLES, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { PROFILE_STRINGS } from '@/constants/strings/profile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type Appendix, appendixSchema } from '@/models/dutyInput';

/** The first use of RBAC 117. No appendix is preselected, since it changes the limit by hours. */
export function AppendixQuestion({
  onSelect,
}: {
  onSelect(appendix: Appendix): void;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title={CALCULATOR_TITLES.rbac117}>
      <AppText role="heading" variant="headlineSmall" className="pt-1">
        {DUTY_FORM_STRINGS.appendixQuestion}
      </AppText>
      <AppText color="onSurfaceVariant">{DUTY_FORM_STRINGS.appendixQuestionHint}</AppText>
      <View className="overflow-hidden rounded-xl bg-surface py-1">
        <ChoiceList
          label={DUTY_FORM_STRINGS.appendix}
          values={appendixSchema.options}
          valueLabels={DUTY_FORM_STRINGS.appendices}
          valueHints={PROFILE_STRINGS.regulationHints}
          value={null}
          onChange={onSelect}
        />
      </View>
      <View className="overflow-hidden rounded-xl bg-surface">
        <ListRow
          hasChevron
          icon="airplane-takeoff"
          title={DUTY_FORM_STRINGS.airTaxiWithoutGrf}
          description={DUTY_FORM_STRINGS.airTaxiWithoutGrfHint}
          onPress={() => navigation.replace('AirTaxi')}
        />
      </View>
    </Screen>
  );
}
