import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, Chip, Screen } from '@/components/design-system';
import { EncodingQuestion } from '@/components/import/EncodingQuestion';
import { QuestionCard, QuestionFrame } from '@/components/import/QuestionCard';
import { isAnswered } from '@/domain/import/questions';
import type { StatementConventions, StatementQuestion } from '@/domain/statements/readers/types';
import type { EncodingStep, QuestionsStep, StatementFlow } from '@/hooks/statements/useStatementFlow';
import { useLocalizer } from '@/i18n/useLocalizer';

import { StatementHeading } from './StatementHeading';

interface QuestionScreenProps {
  topic: 'encoding' | 'questions';
  /** Undefined until every question is answered. */
  onContinue: (() => void) | undefined;
  children: ReactNode;
}

interface StatementQuestionCardProps {
  question: StatementQuestion;
  answers: StatementConventions;
  onAnswer: (changes: StatementConventions) => void;
}

function QuestionScreen({ topic, onContinue, children }: QuestionScreenProps): ReactElement {
  const { t } = useLocalizer();
  const title = t(`transfer.import.${topic}.title`);
  return (
    <Screen
      scrollTitle={title}
      footer={<Button label={t('common.continue')} disabled={!onContinue} onPress={() => onContinue?.()} />}
    >
      <StatementHeading title={title} message={t(`transfer.import.${topic}.message`)} />
      {children}
    </Screen>
  );
}

function StatementQuestionCard({ question, answers, onAnswer }: StatementQuestionCardProps): ReactElement {
  const { t } = useLocalizer();
  if (question.type !== 'positiveDirection') {
    return <QuestionCard question={question} answers={answers} onAnswer={onAnswer} />;
  }
  return (
    <QuestionFrame title={t('statements.questions.direction')} hint={`${question.example} · ${question.amountText}`}>
      {(['out', 'in'] as const).map((positiveDirection) => (
        <Chip
          key={positiveDirection}
          label={t(`statements.questions.${positiveDirection === 'out' ? 'paid' : 'received'}`)}
          selected={positiveDirection === answers.positiveDirection}
          onPress={() => onAnswer({ positiveDirection })}
        />
      ))}
    </QuestionFrame>
  );
}

function hasAnswer(question: StatementQuestion, answers: StatementConventions): boolean {
  return question.type === 'positiveDirection' ? !!answers.positiveDirection : isAnswered(question, answers);
}

export function StatementEncoding({ flow, step }: { flow: StatementFlow; step: EncodingStep }): ReactElement {
  const [encoding, setEncoding] = useState(step.previews.length === 1 ? step.previews[0]?.encoding : undefined);
  return (
    <QuestionScreen topic="encoding" onContinue={encoding && (() => flow.confirmEncoding(encoding))}>
      <EncodingQuestion previews={step.previews} value={encoding} onChange={setEncoding} />
    </QuestionScreen>
  );
}

export function StatementQuestions({ flow, step }: { flow: StatementFlow; step: QuestionsStep }): ReactElement {
  const [answers, setAnswers] = useState<StatementConventions[]>(step.accounts.map(() => ({})));
  const cards = step.accounts.flatMap(({ questions }, accountIndex) =>
    questions.map((question) => ({ question, accountIndex, accountAnswers: answers[accountIndex] ?? {} })),
  );
  const isComplete = cards.every(({ question, accountAnswers }) => hasAnswer(question, accountAnswers));

  function addAnswer(accountIndex: number, changes: StatementConventions): void {
    setAnswers(answers.map((entry, index) => (index === accountIndex ? { ...entry, ...changes } : entry)));
  }

  return (
    <QuestionScreen topic="questions" onContinue={isComplete ? () => flow.confirmAnswers(step, answers) : undefined}>
      {cards.map(({ question, accountIndex, accountAnswers }, index) => (
        <StatementQuestionCard
          key={index}
          question={question}
          answers={accountAnswers}
          onAnswer={(changes) => addAnswer(accountIndex, changes)}
        />
      ))}
    </QuestionScreen>
  );
}
