import { type ReactElement, useEffect } from 'react';
import { NoteSection } from '@/components/layouts/NoteSection';
import { Screen } from '@/components/layouts/Screen';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { ProgressCard } from '@/components/results/ProgressCard';
import { CardText, ResultCard } from '@/components/results/ResultCard';
import { LastImportBanner } from '@/components/transfer/LastImportBanner';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { IMPORT_STRINGS as STRINGS } from '@/constants/strings/import';
import { useImportSession } from '@/hooks/transfer/useImportSession';
import { useOpenImport } from '@/hooks/transfer/useOpenImport';
import type { ScreenProps } from '@/hooks/useAppNavigation';

const FORMATS = [
  { icon: 'file-pdf-box', ...STRINGS.formats.report },
  { icon: 'table-large', ...STRINGS.formats.table },
  { icon: 'backup-restore', ...STRINGS.formats.export },
] as const;

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { fraction, error, openFile, cancel } = useOpenImport();
  const { setDraft } = useImportSession();
  useEffect(() => () => setDraft(null), [setDraft]);

  const footer =
    fraction === null ? (
      <>
        <AppButton
          isFlexible
          mode="outlined"
          label={STRINGS.pasteText}
          onPress={() => navigation.navigate('ImportPaste')}
        />
        <AppButton isFlexible label={STRINGS.pickFile} onPress={openFile} />
      </>
    ) : (
      <AppButton isFlexible mode="outlined" label={COMMON_STRINGS.cancel} onPress={cancel} />
    );

  return (
    <Screen title={STRINGS.title} footer={footer}>
      {fraction === null ? (
        <ResultCard label={STRINGS.cardLabel}>
          <CardText variant="headlineSmall">{STRINGS.heading}</CardText>
          <CardText>{STRINGS.promise}</CardText>
        </ResultCard>
      ) : (
        <ProgressCard label={STRINGS.reading} fraction={fraction} />
      )}
      {error && <Banner tone="error" message={error} />}
      <LastImportBanner />
      <NoteSection title={STRINGS.formatsTitle} notes={FORMATS} />
    </Screen>
  );
}
