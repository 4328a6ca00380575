import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useStatementFlow } from '@/hooks/statements/useStatementFlow';
import type { ScreenProps } from '@/navigation/routes';

import { StatementProgress } from './StatementProgress';
import { StatementEncoding, StatementQuestions } from './StatementQuestions';
import { StatementResult } from './StatementResult';
import { StatementStart } from './StatementStart';

export function StatementScreen({ navigation, route }: ScreenProps<'Statement'>): ReactElement {
  const flow = useStatementFlow();
  const { step, progress } = flow;
  const { files, encoding } = route.params ?? {};

  const openFiles = useEffectEvent(flow.openFiles);
  useEffect(() => {
    if (!files) return;
    navigation.setParams({ files: undefined });
    openFiles(files, encoding);
  }, [files, encoding, navigation]);

  if (files || progress !== null) return <StatementProgress progress={progress ?? 0} onCancel={flow.cancelReading} />;
  switch (step.type) {
    case 'start':
      return <StatementStart flow={flow} />;
    case 'encoding':
      return <StatementEncoding flow={flow} step={step} />;
    case 'questions':
      return <StatementQuestions flow={flow} step={step} />;
    case 'result':
      return <StatementResult flow={flow} step={step} />;
  }
}
