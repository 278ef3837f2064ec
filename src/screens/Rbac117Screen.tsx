import type { ReactElement } from 'react';
import { AppendixQuestion } from '@/components/duty/AppendixQuestion';
import { Rbac117Calculator } from '@/components/duty/Rbac117Calculator';
import { useRbac117Choices } from '@/hooks/duty/useRbac117Choices';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function Rbac117Screen({ route }: ScreenProps<'Rbac117'>): ReactElement {
  const draft = route.params?.draft;
  const [choices, updateChoices] = useRbac117Choices(draft);
  const { appendix } = choices;
  if (!appendix)
    return <AppendixQuestion onSelect={(value) => updateChoices({ appendix: value })} />;
  return (
    <Rbac117Calculator
      choices={{ ...choices, appendix }}
      updateChoices={updateChoices}
      draft={draft}
    />
  );
}
