import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FamilyGroupResponse } from '@/api/generated';
import { Avatar, Column, GradientCard, Icon, Row, Text } from '@/components/design-system';
import { countMembersAndInvites } from '@/domain/family/group';
import { MAX_FAMILY_MEMBER_COUNT } from '@/domain/limits';
import { useItems } from '@/hooks/items/useItems';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles } from '@/theme';

import { getMemberTint } from './memberTints';

// Six circles fit a 320-point screen.
const CIRCLE_SIZE = 36;

/** The number of shared items, and one circle for each member, invite and unused slot. */
export function FamilySummaryCard({ group }: { group: FamilyGroupResponse }): ReactElement {
  const styles = useStyles();
  const { t, formatNumber } = useLocalizer();
  const { data: items } = useItems();
  const sharedItemCount = items?.filter((item) => item.visibility === 'family').length;
  const otherPersonCount = countMembersAndInvites(group);

  return (
    <GradientCard>
      <Column gap="xs">
        <Text variant="overline" color="onGradientMuted">
          {t('family.summary.title')}
        </Text>
        {sharedItemCount !== undefined && (
          <Text variant="heading" color="onGradient">
            {t('family.summary.sharedItems', { count: sharedItemCount })}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        <Row aria-hidden gap="xs">
          {group.members.map((member, index) => (
            <Avatar key={member.userId} name={member.displayName} tint={getMemberTint(index)} size={CIRCLE_SIZE} />
          ))}
          {group.invites.map((invite) => (
            <View key={invite.id} style={[styles.circle, styles.invite]}>
              <Icon name="email-outline" size={18} color="onGradient" />
            </View>
          ))}
          {Array.from({ length: MAX_FAMILY_MEMBER_COUNT - otherPersonCount }, (_, index) => (
            <View key={index} style={[styles.circle, styles.unusedSlot]} />
          ))}
        </Row>
        <Text variant="small" color="onGradientMuted">
          {t('family.summary.seats', {
            used: formatNumber(otherPersonCount + 1),
            total: formatNumber(MAX_FAMILY_MEMBER_COUNT + 1),
          })}
        </Text>
      </Column>
    </GradientCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  invite: { backgroundColor: colors.gradientPanel },
  unusedSlot: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.onGradientMuted, opacity: 0.5 },
}));
