import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FamilyGroupResponse } from '@/api/generated';
import { Avatar, Column, GradientCard, Icon, Row, Text } from '@/components/design-system';
import { countUsedSeats } from '@/domain/family/group';
import { MAX_FAMILY_MEMBER_COUNT } from '@/domain/limits';
import { useItems } from '@/hooks/items/useItems';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles } from '@/theme';

import { getMemberTint } from './memberTints';

// Six seats fit a 320-point screen.
const SEAT_SIZE = 36;

/** The number of shared items, and one circle for each member, invite and free seat. */
export function FamilySummaryCard({ group }: { group: FamilyGroupResponse }): ReactElement {
  const styles = useStyles();
  const { t, formatNumber } = useLocalizer();
  const { data: items } = useItems();
  const sharedItemCount = items?.filter((item) => item.visibility === 'family').length;
  const usedSeatCount = countUsedSeats(group);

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
            <Avatar key={member.userId} name={member.displayName} tint={getMemberTint(index)} size={SEAT_SIZE} />
          ))}
          {group.invites.map((invite) => (
            <View key={invite.id} style={[styles.seat, styles.invitedSeat]}>
              <Icon name="email-outline" size={18} color="onGradient" />
            </View>
          ))}
          {Array.from({ length: MAX_FAMILY_MEMBER_COUNT - usedSeatCount }, (_, index) => (
            <View key={index} style={[styles.seat, styles.freeSeat]} />
          ))}
        </Row>
        <Text variant="small" color="onGradientMuted">
          {t('family.summary.seats', {
            used: formatNumber(usedSeatCount + 1),
            total: formatNumber(MAX_FAMILY_MEMBER_COUNT + 1),
          })}
        </Text>
      </Column>
    </GradientCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  seat: {
    width: SEAT_SIZE,
    height: SEAT_SIZE,
    borderRadius: SEAT_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  invitedSeat: { backgroundColor: colors.gradientPanel },
  freeSeat: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.onGradientMuted, opacity: 0.5 },
}));
