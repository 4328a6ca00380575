import { type ReactElement, useState } from 'react';

import { Button, Screen } from '@/components/design-system';
import { isAnswered } from '@/domain/import/questions';
import type { ImportFlow, QuestionsStep } from '@/hooks/transfer/useImportFlow';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ImportErrorBanner } from './ImportErrorBanner';
import { QuestionCard } from './QuestionCard';
import { StepHeading } from './StepHeading';

export function ImportQuestions({ flow, step }: { flow: ImportFlow; step: QuestionsStep }): ReactElement {
  const { t } = useLocalizer();
  const [answers, setAnswers] = useState(step.answers);
  const { questions } = step.analysis;

  return (
    <Screen
      title={t('transfer.import.title')}
      footer={
        <Button
          label={t('common.continue')}
          disabled={!questions.every((question) => isAnswered(question, answers))}
          loading={flow.isBusy}
          onPress={() => flow.confirmAnswers({ ...step, answers })}
        />
      }
    >
      <ImportErrorBanner error={flow.error} />
      <StepHeading title={t('transfer.import.questions.title')} message={t('transfer.import.questions.message')} />
      {questions.map((question, index) => (
        <QuestionCard
          key={index}
          question={question}
          answers={answers}
          onAnswer={(changes) => setAnswers({ ...answers, ...changes })}
        />
      ))}
    </Screen>
  );
}
