import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { IncomingShareNotice } from '@/components/attachments/IncomingShareHost';

import { renderAuthScreens } from './authScreens';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export function SignedOutStack(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" getComponent={() => require('@/screens/auth/WelcomeScreen').WelcomeScreen} />
        {renderAuthScreens(Stack)}
      </Stack.Navigator>
      <IncomingShareNotice />
    </>
  );
}
