import type { ReactElement, ReactNode } from 'react';

import { CurrencySheet } from '@/components/CurrencySheet';
import { Card, Chip, ChipGroup, Column, Text, useSheets } from '@/components/design-system';
import { parseDate } from '@/domain/dateText/dateText';
import { CYCLE_OPTIONS } from '@/domain/import/questions';
import type { DecimalSeparator, ImportConventions, ImportQuestion } from '@/domain/import/types';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';

interface QuestionProps<Question = ImportQuestion> {
  question: Question;
  answers: ImportConventions;
  onAnswer: (changes: ImportConventions) => void;
}
type PropsOf<Type extends ImportQuestion['type']> = QuestionProps<Extract<ImportQuestion, { type: Type }>>;

export function QuestionFrame({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <Text role="heading" variant="bodyBold">
          {title}
        </Text>
        <Text variant="small" color="muted">
          {hint}
        </Text>
      </Column>
      <ChipGroup>{children}</ChipGroup>
    </Card>
  );
}

function DateOrderQuestion({ question: { example, options }, answers, onAnswer }: PropsOf<'dateOrder'>): ReactElement {
  const { t, formatDate } = useLocalizer();
  // The order of the user's own region is offered first.
  const localOrder = /^\D/.test(formatDate('2000-01-31', 'long')) ? 'monthFirst' : 'dayFirst';
  const sortedOptions = [...options].sort(
    (first, second) => Number(second === localOrder) - Number(first === localOrder),
  );
  return (
    <QuestionFrame
      title={t('transfer.import.questions.dateOrder', { example })}
      hint={t('transfer.import.questions.appliesToAll')}
    >
      {sortedOptions.map((dateOrder) => {
        const date = parseDate(example, dateOrder);
        const label = date ? formatDate(date, 'long') : t(`transfer.import.questions.orders.${dateOrder}`);
        return (
          <Chip
            key={dateOrder}
            label={label}
            selected={dateOrder === answers.dateOrder}
            onPress={() => onAnswer({ dateOrder })}
          />
        );
      })}
    </QuestionFrame>
  );
}

function DecimalSeparatorQuestion({
  question: { example },
  answers,
  onAnswer,
}: PropsOf<'decimalSeparator'>): ReactElement {
  const { t } = useLocalizer();
  const [integer = '', fraction = ''] = example.split(/[.,]/);
  const hasPoint = example.includes('.');
  // The labels avoid separators, whose meaning is the question.
  const options: { decimalSeparator: DecimalSeparator; label: string }[] = [
    { decimalSeparator: hasPoint ? ',' : '.', label: `${integer}${fraction}` },
    {
      decimalSeparator: hasPoint ? '.' : ',',
      label: t('transfer.import.questions.about', { number: Math.round(Number(`${integer}.${fraction}`)) }),
    },
  ];
  return (
    <QuestionFrame
      title={t('transfer.import.questions.decimalSeparator', { example })}
      hint={t('transfer.import.questions.appliesToAll')}
    >
      {options.map(({ decimalSeparator, label }) => (
        <Chip
          key={decimalSeparator}
          label={label}
          selected={decimalSeparator === answers.decimalSeparator}
          onPress={() => onAnswer({ decimalSeparator })}
        />
      ))}
    </QuestionFrame>
  );
}

function CurrencyQuestion({
  question: { symbol, example, options },
  answers,
  onAnswer,
}: PropsOf<'currency'>): ReactElement {
  const { t } = useLocalizer();
  const { defaultCurrency } = useSettings();
  const { openSheet } = useSheets();
  const answer = answers.currenciesBySymbol?.[symbol];
  const currencies = new Set([...(options.length > 0 ? options : [defaultCurrency]), ...(answer ? [answer] : [])]);

  function selectCurrency(currency: string): void {
    onAnswer({ currenciesBySymbol: { ...answers.currenciesBySymbol, [symbol]: currency } });
  }

  async function chooseCurrency(): Promise<void> {
    const currency = await openSheet<string>((close) => <CurrencySheet value={answer ?? null} close={close} />);
    if (currency) selectCurrency(currency);
  }

  return (
    <QuestionFrame
      title={
        symbol === ''
          ? t('transfer.import.questions.missingCurrency')
          : t('transfer.import.questions.currency', { symbol })
      }
      hint={t('transfer.import.questions.example', { example })}
    >
      {[...currencies].map((currency) => (
        <Chip key={currency} label={currency} selected={currency === answer} onPress={() => selectCurrency(currency)} />
      ))}
      <Chip icon="magnify" label={t('transfer.import.questions.otherCurrency')} onPress={chooseCurrency} />
    </QuestionFrame>
  );
}

function CycleQuestion({ question: { example }, answers, onAnswer }: PropsOf<'cycle'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <QuestionFrame
      title={t('transfer.import.questions.cycle')}
      hint={t('transfer.import.questions.example', { example })}
    >
      {CYCLE_OPTIONS.map((defaultCycle) => (
        <Chip
          key={defaultCycle}
          label={t(`common.cycles.${defaultCycle}`)}
          selected={defaultCycle === answers.defaultCycle}
          onPress={() => onAnswer({ defaultCycle })}
        />
      ))}
    </QuestionFrame>
  );
}

export function QuestionCard({ question, ...props }: QuestionProps): ReactElement {
  switch (question.type) {
    case 'dateOrder':
      return <DateOrderQuestion question={question} {...props} />;
    case 'decimalSeparator':
      return <DecimalSeparatorQuestion question={question} {...props} />;
    case 'currency':
      return <CurrencyQuestion question={question} {...props} />;
    case 'cycle':
      return <CycleQuestion question={question} {...props} />;
  }
}
