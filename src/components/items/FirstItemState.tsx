import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii } from '@/theme';

import { Button, Card, EmptyState, Row } from '../design-system';
import { CategoryTile } from './CategoryTile';

/** What an account without items shows. */
export function FirstItemState(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <Card style={styles.card}>
      <EmptyState
        title={t('items.empty.title')}
        message={t('items.empty.message')}
        illustration={
          <Row>
            <View style={styles.leftTile}>
              <CategoryTile category="streaming" size={54} />
            </View>
            <View style={styles.middleTile}>
              <CategoryTile category="passport" size={64} />
            </View>
            <View style={styles.rightTile}>
              <CategoryTile category="leasing" size={54} />
            </View>
          </Row>
        }
      >
        <Button label={t('common.addItem')} onPress={() => navigation.navigate('ItemEditor')} />
        <Button variant="text" label={t('items.empty.import')} onPress={() => navigation.navigate('Import')} />
      </EmptyState>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingBottom: 0 },
  leftTile: { transform: [{ rotate: '-10deg' }] },
  middleTile: { zIndex: 1, marginHorizontal: -8, padding: 4, borderRadius: radii.sheet, backgroundColor: colors.card },
  rightTile: { transform: [{ rotate: '10deg' }] },
}));
