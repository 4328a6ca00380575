import { type ReactElement, useState } from 'react';

import { QuestionCard } from '@/components/import/QuestionCard';
import { isAnswered } from '@/domain/import/questions';
import type { QuestionsStep } from '@/hooks/import-export/importSteps';
import type { ImportFlow } from '@/hooks/import-export/useImportFlow';
import { useLocalizer } from '@/i18n/useLocalizer';

import { StepScreen } from './StepScreen';

export function ImportQuestions({ flow, step }: { flow: ImportFlow; step: QuestionsStep }): ReactElement {
  const { t } = useLocalizer();
  const [answers, setAnswers] = useState(step.answers);
  const { questions } = step.analysis;

  return (
    <StepScreen
      flow={flow}
      step="questions"
      action={{
        label: t('common.continue'),
        disabled: !questions.every((question) => isAnswered(question, answers)),
        onPress: () => flow.confirmAnswers({ ...step, answers }),
      }}
    >
      {questions.map((question, index) => (
        <QuestionCard
          key={index}
          question={question}
          answers={answers}
          onAnswer={(changes) => setAnswers({ ...answers, ...changes })}
        />
      ))}
    </StepScreen>
  );
}
