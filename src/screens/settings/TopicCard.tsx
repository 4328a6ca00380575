import type { ReactElement } from 'react';

import { Card, IconTile, Row, Text } from '@/components/design-system';
import type { IconName, TintName } from '@/theme';

interface TopicCardProps {
  icon: IconName;
  tint: TintName;
  title: string;
  text: string;
}

export function TopicCard({ icon, tint, title, text }: TopicCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tint={tint} size={38} />
        <Text role="heading" variant="bodyBold">
          {title}
        </Text>
      </Row>
      <Text variant="small" color="body">
        {text}
      </Text>
    </Card>
  );
}
