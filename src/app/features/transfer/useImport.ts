import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { commitImport, type Preview, previewImport } from '#app/data/transfer/importFile.ts';
import { servicesAtom } from '#app/state/services.ts';
import { type SlowAction, useSlowAction } from '#app/state/useAction.ts';
import type { Answers } from '#core/import/csv/questions.ts';
import { UnusableFile } from '#core/import/problems.ts';
import { type FileContent, readFile } from '#core/import/readFile.ts';
import { type Pace, partOf } from '#core/pace.ts';
import { copy } from './copy.ts';
import { type LongWork, useLongWork } from './useLongWork.ts';

interface ChosenFile {
  name: string;
  content: FileContent;
  answers: Answers;
}

export interface Review extends ChosenFile {
  step: 'review';
  preview: Preview;
  restoresSettings: boolean;
}

export interface Outcome {
  step: 'done';
  added: number;
  restoresSettings: boolean;
}

type Stage = { step: 'choose'; refusal?: string } | Review | Outcome;

export interface Importing extends Pick<LongWork, 'progress' | 'stop'> {
  stage: Stage;
  choose: SlowAction<[]>;
  answer: SlowAction<[Review, Answers]>;
  save: SlowAction<[Review]>;
  change: (review: Review) => void;
}

export function useImport(): Importing {
  const services = useAtomValue(servicesAtom);
  const { progress, start, stop } = useLongWork();
  const [stage, setStage] = useState<Stage>({ step: 'choose' });

  async function review(file: ChosenFile, pace: Pace) {
    const preview = await previewImport(services, file.content, file.answers, pace);
    const { changes, isFromAnotherStart } = preview.settings;
    const restoresSettings = isFromAnotherStart && changes.length > 0;
    setStage({ ...file, step: 'review', preview, restoresSettings });
  }

  async function read(work: (pace: Pace) => Promise<void>) {
    try {
      await start(copy.import.reading, work);
    } catch (error) {
      if (!(error instanceof UnusableFile)) throw error;
      setStage({ step: 'choose', refusal: error.message });
    }
  }

  async function choose() {
    const file = await services.ports.files.pick();
    if (!file) return;
    await read(async (pace) => {
      const content = await readFile(file, partOf(pace, 0, 0.6));
      await review({ name: file.name, content, answers: {} }, partOf(pace, 0.6, 1));
    });
  }

  const answer = (file: Review, answers: Answers) =>
    read((pace) => review({ ...file, answers: { ...file.answers, ...answers } }, pace));

  const save = ({ preview: { offered }, restoresSettings }: Review) =>
    start(copy.import.saving, async (pace) => {
      const added = await commitImport(services, { offered, restoresSettings }, pace);
      setStage({ step: 'done', added, restoresSettings });
    });

  return {
    stage,
    progress,
    stop,
    choose: useSlowAction(choose, { problem: copy.import.notRead }),
    answer: useSlowAction(answer, { problem: copy.import.notRead }),
    save: useSlowAction(save, { problem: copy.import.notSaved }),
    change: setStage,
  };
}
