import type { ReactElement } from 'react';

import { Button, Row } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

import type { ScanSources } from './useScanSources';

const BUTTONS = [
  { source: 'photos', icon: 'image-outline', labelKey: 'scanner.photos.add' },
  { source: 'pdf', icon: 'file-pdf-box', labelKey: 'scanner.pickPdf' },
] as const;

interface SourceButtonsProps {
  sources: ScanSources;
  disabled: boolean;
  onStart: () => void;
}

/** The alternatives to the camera. */
export function SourceButtons({ sources, disabled, onStart }: SourceButtonsProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Row wrap justify="center">
      {BUTTONS.map(({ source, icon, labelKey }) => (
        <Button
          key={source}
          compact
          variant="text"
          icon={icon}
          label={t(labelKey)}
          loading={sources.pendingSource === source}
          disabled={disabled}
          onPress={() => {
            onStart();
            sources.addFromSource(source);
          }}
        />
      ))}
    </Row>
  );
}
