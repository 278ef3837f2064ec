import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Screen } from '@/components/layouts/Screen';
import { SectionTitle } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { FindingList } from '@/components/roster/FindingList';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { useEntryForm } from '@/hooks/roster/useEntryForm';
import type { FormSource } from '@/hooks/roster/useInitialDraft';
import type { RosterEntryFormParams } from '@/models/routes/rosterRoutes';
import { DRAFT_STATUS_HEIGHT, DraftStatus } from './DraftStatus';
import { DutyFormFields } from './DutyFormFields';
import { PeriodFields } from './PeriodFields';

const ENTRY_KINDS = ['duty', 'standby', 'dayOff', 'leave'] as const;

interface EntryFormViewProps {
  title: string;
  params: RosterEntryFormParams;
  source: FormSource | null;
}

/** The one form that adds, edits and duplicates every kind of entry. */
export function EntryFormView({ title, params, source }: EntryFormViewProps): ReactElement {
  const form = useEntryForm(params, source);
  const { draft, roster, preview } = form;
  // The keyboard covers the action bar.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const saveAction = { label: COMMON_STRINGS.save, onPress: form.saveDraft };
  return (
    <Screen
      title={title}
      accessory={isKeyboardVisible && <AppButton mode="text" color="onAppBar" {...saveAction} />}
      overlay={<DraftStatus form={form} />}
      footer={<AppButton isFlexible icon="content-save-outline" {...saveAction} />}
    >
      <View style={{ marginTop: DRAFT_STATUS_HEIGHT }}>
        <SegmentedChoice
          label={STRINGS.kind}
          values={ENTRY_KINDS}
          valueLabels={ROSTER_STRINGS.entryKinds}
          value={draft.kind}
          onChange={form.changeKind}
        />
      </View>
      {roster.status === 'failed' && <RosterFailureBanner roster={roster} />}
      {draft.kind === 'duty' ? <DutyFormFields form={form} /> : <PeriodFields form={form} />}
      {preview && preview.checks.length > 0 && (
        <>
          <SectionTitle>{ROSTER_STRINGS.checksTitle}</SectionTitle>
          <FindingList
            checks={preview.checks}
            entryId={draft.id}
            getContext={form.formatOtherEntryDate}
          />
        </>
      )}
    </Screen>
  );
}
