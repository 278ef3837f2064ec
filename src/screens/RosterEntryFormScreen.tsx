import { type ReactElement, useState } from 'react';
import { EntryPlaceholder } from '@/components/roster/EntryPlaceholder';
import { EntryFormView } from '@/components/roster/form/EntryFormView';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import type { FormSource } from '@/hooks/roster/useInitialDraft';
import { useRosterEntry } from '@/hooks/roster/useRosterEntry';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import type { RosterEntryReference } from '@/models/roster';
import type { RosterEntryFormParams } from '@/models/routes/rosterRoutes';

export function RosterEntryFormScreen({ route }: ScreenProps<'RosterEntryForm'>): ReactElement {
  const params = route.params ?? {};
  return params.entry ? (
    <StoredEntryForm reference={params.entry} params={params} />
  ) : (
    <EntryFormView title={STRINGS.addTitle} params={params} source={null} />
  );
}

interface StoredEntryFormProps {
  reference: RosterEntryReference;
  params: RosterEntryFormParams;
}

function StoredEntryForm({ reference, params }: StoredEntryFormProps): ReactElement {
  const { entry, roster } = useRosterEntry(reference);
  // Kept once read, so that the draft outlives a later change or reload of the stored entry.
  const [source, setSource] = useState<FormSource | null>(null);
  if (!source && entry && roster.status === 'loaded') setSource({ entry, entries: roster.entries });
  const title = params.mode === 'duplicate' ? STRINGS.duplicateTitle : STRINGS.editTitle;
  return source ? (
    <EntryFormView {...{ title, params, source }} />
  ) : (
    <EntryPlaceholder title={title} roster={roster} />
  );
}
