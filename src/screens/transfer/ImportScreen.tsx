import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useImportFlow } from '@/hooks/transfer/useImportFlow';

import { ImportMapping } from './ImportMapping';
import { ImportPreview } from './ImportPreview';
import { ImportQuestions } from './ImportQuestions';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';

export function ImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { step } = flow;

  // The header's button, Android's back button and iOS's swipe all go back one step, and wait for a running import.
  usePreventRemove(flow.hasPreviousStep, () => {
    if (!flow.isBusy) flow.goBack();
  });

  switch (step.type) {
    case 'start':
      return <ImportStart flow={flow} />;
    case 'mapping':
      return <ImportMapping flow={flow} step={step} />;
    case 'questions':
      return <ImportQuestions flow={flow} step={step} />;
    case 'preview':
      return <ImportPreview flow={flow} step={step} />;
    case 'result':
      return <ImportResult flow={flow} step={step} />;
  }
}
