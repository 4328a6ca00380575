import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ReminderHost } from '@/components/reminders/ReminderHost';
import { useItemQuerySync } from '@/hooks/items/useItems';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { DevicesScreen } from '@/screens/account/DevicesScreen';
import { PdfViewerScreen } from '@/screens/attachments/PdfViewerScreen';
import { FamilyScreen } from '@/screens/family/FamilyScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { ItemDetailScreen } from '@/screens/item-detail/ItemDetailScreen';
import { ItemEditorScreen } from '@/screens/item-editor/ItemEditorScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { AppearanceScreen } from '@/screens/settings/AppearanceScreen';
import { LanguageScreen } from '@/screens/settings/LanguageScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { ExportScreen } from '@/screens/transfer/ExportScreen';
import { ImportScreen } from '@/screens/transfer/ImportScreen';
import { TripCheckScreen } from '@/screens/trip/TripCheckScreen';

import type { StackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParamList>();

/** These slide up as a modal does. A real iOS modal would cover the lock screen, the snackbar and the dialogs. */
const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 280 };

/** No screen has `getId`: with it `navigate` reorders the stack, which the native stack does not support. */
export function SignedInStack(): ReactElement {
  useItemQuerySync();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="Scanner" component={ScannerScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="TripCheck" component={TripCheckScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Family" component={FamilyScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <ReminderHost />
    </>
  );
}
