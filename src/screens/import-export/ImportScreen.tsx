import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useImportFlow } from '@/hooks/import-export/useImportFlow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import type { ScreenProps } from '@/navigation/routes';

import { ImportChoice } from './ImportChoice';
import { ImportEncoding } from './ImportEncoding';
import { ImportMapping } from './ImportMapping';
import { ImportPreview } from './ImportPreview';
import { ImportQuestions } from './ImportQuestions';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const flow = useImportFlow((files, encoding) => navigation.navigate('Statement', { files, encoding }));
  const { hasAllItems } = useSyncStatus();
  const { step } = flow;
  const sharedFiles = route.params?.files;
  // Duplicates can be found only once every item is on the phone.
  const canOpenFiles = hasAllItems && !flow.isBusy;

  const openFiles = useEffectEvent(flow.openFiles);
  useEffect(() => {
    if (!sharedFiles || !canOpenFiles) return;
    navigation.setParams({ files: undefined });
    openFiles(sharedFiles);
  }, [sharedFiles, canOpenFiles, navigation]);

  // The header's button, Android's back button and iOS's swipe all go back one step, and wait for a running import.
  // Closing the flow from a screen above it is not held up.
  usePreventRemove(flow.hasPreviousStep, ({ data }) => {
    if (!navigation.isFocused()) navigation.dispatch(data.action);
    else if (!flow.isBusy) flow.goBack();
  });

  switch (step.type) {
    case 'start':
      return <ImportStart flow={flow} hasAllItems={hasAllItems} />;
    case 'encoding':
      return <ImportEncoding flow={flow} step={step} />;
    case 'choice':
      return <ImportChoice flow={flow} step={step} />;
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
