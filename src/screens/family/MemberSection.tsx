import type { ReactElement } from 'react';

import type { FamilyMember } from '@/api/generated';
import { Avatar, Badge, Column, IconButton, ListCard, Row, RowFrame, Section, Text } from '@/components/design-system';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { getMemberTint } from './memberTints';

interface MemberSectionProps {
  members: FamilyMember[];
  /** Given only to the group's owner. */
  onRemove?: (member: FamilyMember) => void;
}

export function MemberSection({ members, onRemove }: MemberSectionProps): ReactElement {
  const { t } = useLocalizer();
  const user = useCurrentUser();

  return (
    <Section title={t('family.members.title')} footer={t('family.members.footer')}>
      <ListCard>
        {members.map((member, index) => {
          const { userId, displayName: name, email, role } = member;
          const removeButton = onRemove && role === 'member' && (
            <IconButton
              variant="plain"
              icon="account-minus-outline"
              color="muted"
              label={t('family.members.remove', { name })}
              onPress={() => onRemove(member)}
            />
          );
          return (
            <RowFrame key={userId} label={name} accessory={removeButton}>
              <Avatar name={name} tint={getMemberTint(index)} />
              <Column fill>
                <Row wrap style={{ columnGap: spacing.sm }}>
                  <Text variant="bodyBold">{userId === user.id ? t('family.members.you', { name }) : name}</Text>
                  {role === 'owner' && <Badge icon="crown-outline" label={t('family.members.owner')} />}
                </Row>
                <Text variant="small" color="muted">
                  {email && allowEmailWrap(email)}
                </Text>
              </Column>
            </RowFrame>
          );
        })}
      </ListCard>
    </Section>
  );
}
