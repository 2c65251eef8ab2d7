import type { ReactNode } from 'react';
import { countAdded } from '#app/data/transfer/planImport.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { OneOf } from '#app/ui/choices.tsx';
import { Notice } from '#app/ui/Notice.tsx';
import { RowGroup, SwitchRow } from '#app/ui/rows.tsx';
import { Screen } from '#app/ui/Screen.tsx';
import { Additions } from './Additions.tsx';
import { copy } from './copy.ts';
import { SkippedList } from './SkippedList.tsx';
import type { Importing, Review } from './useImport.ts';

interface Props extends Pick<Importing, 'choose' | 'answer' | 'save' | 'change'> {
  review: Review;
  progressFooter: ReactNode;
}

export function ImportReview({ review, progressFooter, ...actions }: Props): ReactNode {
  const { choose, answer, save, change } = actions;
  const { questions, additions, alreadyHere, settings, skipped } = review.preview;
  const isAnswered = questions.every(({ chosen }) => chosen !== null);
  const count = countAdded(additions);

  const saveButton = (count > 0 || review.restoresSettings) && (
    <Button
      label={count > 0 ? copy.import.add(count) : copy.import.restore}
      onPress={() => save.run(review)}
      isBusy={save.isRunning}
      isDisabled={answer.isRunning || choose.isRunning}
    />
  );

  return (
    <Screen title={copy.import.title} subtitle={review.name} footer={progressFooter ?? saveButton}>
      {!save.isRunning &&
        questions.map(({ topic, text, options, chosen }) => (
          <Card key={topic}>
            <OneOf
              label={text}
              options={options}
              value={chosen}
              onChange={(value) => answer.run(review, { [topic]: value })}
            />
          </Card>
        ))}
      {!save.isRunning && settings.changes.length > 0 && (
        <RowGroup>
          <SwitchRow
            label={copy.import.settings.label}
            detail={copy.import.settings.detail(settings.keepsLimitations)}
            isOn={review.restoresSettings}
            onChange={(restoresSettings) => change({ ...review, restoresSettings })}
          />
        </RowGroup>
      )}
      {count > 0 && <Additions additions={additions} />}
      {isAnswered && (alreadyHere > 0 || count === 0) && (
        <Notice
          title={count === 0 ? copy.import.nothingNew : undefined}
          message={alreadyHere > 0 ? copy.import.alreadyHere(alreadyHere) : undefined}
        />
      )}
      {skipped.length > 0 && <SkippedList skipped={skipped} />}
      <Button
        label={copy.import.chooseAnother}
        variant="plain"
        onPress={choose.run}
        isDisabled={save.isRunning}
      />
    </Screen>
  );
}
