import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Card, Column, IconTile, Row, Text } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Takes the place of the profile while there is no account. */
export function LocalProfileCard(): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon="cellphone-lock" tint="blue" />
          <Column fill>
            <Text role="heading" variant="subheading">
              {t('sync.local.title')}
            </Text>
          </Column>
        </Row>
        <Text variant="small" color="body">
          {t('sync.local.message')}
        </Text>
        <Column gap="xs">
          <Button label={t('account.signUp.action')} onPress={() => navigate('SignUp')} />
          <Button variant="text" label={t('account.signIn.action')} onPress={() => navigate('SignIn')} />
        </Column>
      </Column>
    </Card>
  );
}
