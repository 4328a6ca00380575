import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, EmptyState, IconTile, ListCard, ListRow, Row } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

/** What a user without a group sees. */
export function FamilyIntroduction(): ReactElement {
  const { t } = useLocalizer();

  return (
    <>
      <Card>
        <EmptyState
          title={t('family.intro.title')}
          message={t('family.intro.message')}
          illustration={
            <Row gap="xs">
              <View style={styles.leftTile}>
                <IconTile icon="face-woman-outline" tint="violet" size={52} />
              </View>
              <IconTile icon="home-heart" tint="coral" size={68} />
              <View style={styles.rightTile}>
                <IconTile icon="face-man-outline" tint="blue" size={52} />
              </View>
            </Row>
          }
        />
      </Card>
      <ListCard>
        <ListRow
          icon="account-multiple-outline"
          tint="blue"
          title={t('family.intro.shareTitle')}
          subtitle={t('family.intro.shareMessage')}
        />
        <ListRow
          icon="lock-outline"
          tint="green"
          title={t('family.intro.privateTitle')}
          subtitle={t('family.intro.privateMessage')}
        />
        <ListRow
          icon="bell-outline"
          tint="amber"
          title={t('family.intro.remindTitle')}
          subtitle={t('family.intro.remindMessage')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  leftTile: { transform: [{ translateY: 4 }, { rotate: '-10deg' }] },
  rightTile: { transform: [{ translateY: 4 }, { rotate: '10deg' }] },
});
