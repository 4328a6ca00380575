import type { ReactElement } from 'react';

import { FormField } from '@/components/account/FormField';
import { Button, Column, SubmitButton } from '@/components/design-system';
import { signInSchema } from '@/domain/account/forms';
import { useAuth } from '@/hooks/account/useAuth';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { AuthScreen } from './AuthScreen';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useLocalizer();
  const auth = useAuth();
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    errorFields: { invalid_credentials: 'password', password_reset_required: 'password', invalid_request: 'email' },
    async onSubmit(values) {
      const challenge = await auth.signIn(values);
      if (challenge) navigation.navigate('TwoFactor', { challenge, email: values.email });
    },
  });

  return (
    <AuthScreen
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      footer={<SubmitButton form={form} label={t('account.signIn.action')} />}
    >
      <FormField form={form} name="email" nextName="password" />
      <FormField form={form} name="password" />
      <Column>
        <Button
          compact
          variant="text"
          label={t('account.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
        />
        <Button
          compact
          variant="text"
          label={t('account.signIn.signUpInstead')}
          onPress={() => navigation.replace('SignUp')}
        />
      </Column>
    </AuthScreen>
  );
}
