import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, Row, SectionHeader, Text, Touchable } from '@/components/design-system';
import { PersonAvatar } from '@/components/household/PersonAvatar';
import type { IsoDate } from '@/domain/item';
import type { ItemGroup } from '@/domain/itemListRows';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/useLocalizer';
import { sizes, spacing } from '@/theme';

type SubjectGroup = Extract<ItemGroup, { subject: unknown }>;

const LEADING_SIZE = 30;

function describeGroup({ t, formatDate }: Localizer, group: Exclude<ItemGroup, SubjectGroup>, today: IsoDate): string {
  switch (group.type) {
    case 'month':
      return formatDate(`${group.month}-01`, group.month.startsWith(today.slice(0, 4)) ? 'month' : 'monthYear');
    case 'currency':
      return group.currency;
    case 'all':
      return t('items.list.all');
    case 'noDate':
    case 'noCost':
      return t(`household.list.${group.type}`);
    case 'overdue':
      return t('common.statuses.overdue');
    case 'expired':
      return t('household.row.expired');
    case 'ended':
      return t('household.subjects.ended');
  }
}

export function GroupHeader({
  group,
  itemCount,
  today,
}: {
  group: ItemGroup;
  itemCount: number;
  today: IsoDate;
}): ReactElement {
  const localizer = useLocalizer();
  if ('subject' in group) return <SubjectHeader group={group} itemCount={itemCount} />;
  return (
    <View style={styles.header}>
      <SectionHeader title={describeGroup(localizer, group, today)} />
    </View>
  );
}

function SubjectHeader({
  group: { type, subject },
  itemCount,
}: {
  group: SubjectGroup;
  itemCount: number;
}): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const navigation = useNavigation();
  const name = subject?.name ?? t(type === 'person' ? 'household.subjects.title' : 'planning.trip.unnamed.vehicle');

  function openPage(): void {
    if (subject) navigation.navigate('Subject', { kind: type, subjectKey: subject.key });
    else navigation.navigate('Household');
  }

  return (
    <Touchable
      label={`${name}, ${t('common.itemCount', { count: itemCount })}`}
      onPress={openPage}
      style={styles.subjectHeader}
    >
      <Row gap="sm">
        {type === 'person' && subject ? (
          <PersonAvatar name={name} size={LEADING_SIZE} />
        ) : (
          <IconTile icon={type === 'person' ? 'home-outline' : 'car-outline'} size={LEADING_SIZE} />
        )}
        <Text variant="subheading" style={styles.name}>
          {name}
        </Text>
        <Text variant="small" color="muted">
          {formatNumber(itemCount)}
        </Text>
        <Icon name="chevron-right" size={20} color="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: 6 },
  subjectHeader: { minHeight: sizes.touchTarget, marginTop: spacing.xs, justifyContent: 'center' },
  name: { flex: 1 },
});
