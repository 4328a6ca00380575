import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { IncomingShareNotice } from '@/components/attachments/IncomingShareHost';

import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export function SignedOutStack(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" getComponent={() => require('@/screens/auth/WelcomeScreen').WelcomeScreen} />
        <Stack.Screen name="SignIn" getComponent={() => require('@/screens/auth/SignInScreen').SignInScreen} />
        <Stack.Screen name="SignUp" getComponent={() => require('@/screens/auth/SignUpScreen').SignUpScreen} />
        <Stack.Screen name="TwoFactor" getComponent={() => require('@/screens/auth/TwoFactorScreen').TwoFactorScreen} />
        <Stack.Screen
          name="ForgotPassword"
          getComponent={() => require('@/screens/auth/ForgotPasswordScreen').ForgotPasswordScreen}
        />
      </Stack.Navigator>
      <IncomingShareNotice />
    </>
  );
}
