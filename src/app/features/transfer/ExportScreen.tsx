import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { momentOf } from '#app/data/moment.ts';
import { appointmentPdf } from '#app/data/transfer/appointmentPdf.ts';
import { exportData } from '#app/data/transfer/exportData.ts';
import type { OutgoingFile } from '#app/ports/Files.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
import { useSlowAction } from '#app/state/useAction.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { Text } from '#app/ui/Text.tsx';
import { SpanPicker } from '#app/ui/tracking/SpanPicker.tsx';
import type { Pace } from '#core/pace.ts';
import { copy } from './copy.ts';
import { ProgressFooter } from './ProgressFooter.tsx';
import { useLongWork } from './useLongWork.ts';

const SPANS = [30, 90, 'all'] as const;
const { title, summary, everything, privacy, problem } = copy.export;

export function ExportScreen(): ReactNode {
  const { clock, files } = usePorts();
  const records = useRecords();
  const { progress, start, stop } = useLongWork();
  const [span, setSpan] = useState<(typeof SPANS)[number]>(90);

  const share = (label: string, make: (pace: Pace) => Promise<OutgoingFile>) =>
    start(label, async (pace) => {
      const file = await make(pace);
      await pace(1);
      await files.share(file);
    });

  const makePdf = (pace: Pace) =>
    appointmentPdf(records, { span, today: momentOf(clock).date }, pace);
  const makeJson = (pace: Pace) => exportData(records, momentOf(clock), pace);
  const pdf = useSlowAction(() => share(summary.working, makePdf), { problem });
  const json = useSlowAction(() => share(everything.working, makeJson), { problem });

  return (
    <Screen title={title} footer={progress && <ProgressFooter {...progress} onCancel={stop} />}>
      <Card title={summary.title} icon={FileText}>
        <Text color="inkSoft">{summary.message}</Text>
        <SpanPicker label={summary.period} spans={SPANS} value={span} onChange={setSpan} />
        <Button
          label={summary.action}
          icon={Share}
          onPress={pdf.run}
          isBusy={pdf.isRunning}
          isDisabled={json.isRunning}
        />
      </Card>
      <Card title={everything.title} icon={Archive}>
        <Text color="inkSoft">{everything.message}</Text>
        <Button
          label={everything.action}
          icon={Share}
          variant="tinted"
          onPress={json.run}
          isBusy={json.isRunning}
          isDisabled={pdf.isRunning}
        />
      </Card>
      <Notice icon={LockOpen} message={privacy} />
    </Screen>
  );
}
