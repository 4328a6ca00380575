import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text variant="small" color="danger">
        {message}
      </Text>
    </Row>
  );
}
