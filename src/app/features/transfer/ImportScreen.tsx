import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { Button } from '#app/ui/Button.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { InfoRow, RowGroup } from '#app/ui/rows.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { Text } from '#app/ui/Text.tsx';
import { copy } from './copy.ts';
import { ImportDone } from './ImportDone.tsx';
import { ImportReview } from './ImportReview.tsx';
import { ProgressFooter } from './ProgressFooter.tsx';
import { useImport } from './useImport.ts';

export function ImportScreen(): ReactNode {
  const { stage, progress, stop, ...actions } = useImport();
  const progressFooter = progress && <ProgressFooter {...progress} onCancel={stop} />;

  if (stage.step === 'done') return <ImportDone {...stage} />;
  if (stage.step === 'review') {
    return <ImportReview review={stage} progressFooter={progressFooter} {...actions} />;
  }

  const chooseButton = (
    <Button
      label={stage.refusal ? copy.import.chooseAnother : copy.import.choose}
      onPress={actions.choose.run}
      isBusy={actions.choose.isRunning}
    />
  );
  return (
    <Screen
      title={copy.import.title}
      subtitle={stage.refusal ? undefined : copy.import.subtitle}
      footer={progressFooter ?? chooseButton}
    >
      {stage.refusal && (
        <Notice tone="danger" title={copy.import.refused} message={stage.refusal} />
      )}
      <RowGroup>
        <InfoRow icon={FileSpreadsheet} {...copy.import.csv} />
        <InfoRow icon={Archive} {...copy.import.backup} />
      </RowGroup>
      <Text variant="caption" color="inkSoft">
        {copy.import.limits}
      </Text>
    </Screen>
  );
}
