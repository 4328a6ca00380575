import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { StackParamList } from './routes';

type Stack = ReturnType<typeof createNativeStackNavigator<StackParamList>>;

/** The screens that lead to a session. They open from the welcome screen and from the profile without an account. */
export function renderAuthScreens({ Screen }: Stack): ReactElement {
  return (
    <>
      <Screen name="SignIn" getComponent={() => require('@/screens/auth/SignInScreen').SignInScreen} />
      <Screen name="SignUp" getComponent={() => require('@/screens/auth/SignUpScreen').SignUpScreen} />
      <Screen name="TwoFactor" getComponent={() => require('@/screens/auth/TwoFactorScreen').TwoFactorScreen} />
      <Screen
        name="ForgotPassword"
        getComponent={() => require('@/screens/auth/ForgotPasswordScreen').ForgotPasswordScreen}
      />
    </>
  );
}
