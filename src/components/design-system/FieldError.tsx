import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert">
      <Column style={{ paddingTop: 2 }}>
        <Icon name="alert-circle-outline" size={16} color="danger" />
      </Column>
      <Text variant="small" color="danger">
        {message}
      </Text>
    </Row>
  );
}
