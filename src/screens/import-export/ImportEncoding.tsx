import { type ReactElement, useState } from 'react';

import { EncodingQuestion } from '@/components/import/EncodingQuestion';
import type { EncodingStep } from '@/hooks/import-export/importSteps';
import type { ImportFlow } from '@/hooks/import-export/useImportFlow';
import { useLocalizer } from '@/i18n/useLocalizer';

import { StepScreen } from './StepScreen';

export function ImportEncoding({ flow, step }: { flow: ImportFlow; step: EncodingStep }): ReactElement {
  const { t } = useLocalizer();
  const [encoding, setEncoding] = useState(step.previews.length === 1 ? step.previews[0]?.encoding : undefined);
  return (
    <StepScreen
      flow={flow}
      step="encoding"
      action={{
        label: t('common.continue'),
        disabled: encoding === undefined,
        onPress: () => encoding && flow.confirmEncoding(step, encoding),
      }}
    >
      <EncodingQuestion previews={step.previews} value={encoding} onChange={setEncoding} />
    </StepScreen>
  );
}
