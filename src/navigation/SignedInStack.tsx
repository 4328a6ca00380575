import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { IncomingShareHost } from '@/components/attachments/IncomingShareHost';
import { ReminderHost } from '@/components/reminders/ReminderHost';
import { useHasAccount } from '@/hooks/account/useCurrentUser';
import { useItemQuerySync } from '@/hooks/items/useItems';

import { renderAuthScreens } from './authScreens';
import type { StackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParamList>();

/** These slide up as a modal does. A real iOS modal would cover the lock screen, the snackbar and the dialogs. */
const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 280 };

/** No screen has `getId`: with it `navigate` reorders the stack, which the native stack does not support. */
export function SignedInStack(): ReactElement {
  const hasAccount = useHasAccount();
  useItemQuerySync();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="ItemDetail"
          getComponent={() => require('@/screens/item-detail/ItemDetailScreen').ItemDetailScreen}
        />
        <Stack.Screen
          name="ItemEditor"
          getComponent={() => require('@/screens/item-editor/ItemEditorScreen').ItemEditorScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen
          name="Scanner"
          getComponent={() => require('@/screens/scanner/ScannerScreen').ScannerScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen
          name="StagedPdfViewer"
          getComponent={() => require('@/screens/attachments/StagedPdfViewerScreen').StagedPdfViewerScreen}
        />
        <Stack.Screen
          name="PdfViewer"
          getComponent={() => require('@/screens/attachments/PdfViewerScreen').PdfViewerScreen}
        />
        <Stack.Screen
          name="Insights"
          getComponent={() => require('@/screens/insights/InsightsScreen').InsightsScreen}
        />
        <Stack.Screen
          name="GettingStarted"
          getComponent={() => require('@/screens/getting-started/GettingStartedScreen').GettingStartedScreen}
          options={FORM_OPTIONS}
        />
        <Stack.Screen
          name="StarterPrices"
          getComponent={() => require('@/screens/getting-started/StarterPricesScreen').StarterPricesScreen}
        />
        <Stack.Screen
          name="Household"
          getComponent={() => require('@/screens/household/HouseholdScreen').HouseholdScreen}
        />
        <Stack.Screen name="Subject" getComponent={() => require('@/screens/household/SubjectScreen').SubjectScreen} />
        <Stack.Screen name="Moving" getComponent={() => require('@/screens/household/MovingScreen').MovingScreen} />
        <Stack.Screen
          name="Overview"
          getComponent={() => require('@/screens/household/OverviewScreen').OverviewScreen}
        />
        <Stack.Screen
          name="CancellationLetter"
          getComponent={() => require('@/screens/household/CancellationLetterScreen').CancellationLetterScreen}
        />
        <Stack.Screen name="TripCheck" getComponent={() => require('@/screens/trip/TripCheckScreen').TripCheckScreen} />
        <Stack.Screen name="Account" getComponent={() => require('@/screens/account/AccountScreen').AccountScreen} />
        <Stack.Screen
          name="ChangePassword"
          getComponent={() => require('@/screens/account/ChangePasswordScreen').ChangePasswordScreen}
        />
        <Stack.Screen name="Devices" getComponent={() => require('@/screens/account/DevicesScreen').DevicesScreen} />
        <Stack.Screen
          name="DeleteAccount"
          getComponent={() => require('@/screens/account/DeleteAccountScreen').DeleteAccountScreen}
        />
        <Stack.Screen name="Family" getComponent={() => require('@/screens/family/FamilyScreen').FamilyScreen} />
        <Stack.Screen
          name="Reminders"
          getComponent={() => require('@/screens/reminders/RemindersScreen').RemindersScreen}
        />
        <Stack.Screen
          name="ReminderCheck"
          getComponent={() => require('@/screens/reminders/ReminderCheckScreen').ReminderCheckScreen}
        />
        <Stack.Screen
          name="CalendarFeed"
          getComponent={() => require('@/screens/reminders/CalendarFeedScreen').CalendarFeedScreen}
        />
        <Stack.Screen
          name="Appearance"
          getComponent={() => require('@/screens/settings/AppearanceScreen').AppearanceScreen}
        />
        <Stack.Screen
          name="Language"
          getComponent={() => require('@/screens/settings/LanguageScreen').LanguageScreen}
        />
        <Stack.Screen name="Import" getComponent={() => require('@/screens/import-export/ImportScreen').ImportScreen} />
        <Stack.Screen
          name="Statement"
          getComponent={() => require('@/screens/statement/StatementScreen').StatementScreen}
        />
        <Stack.Screen name="Export" getComponent={() => require('@/screens/import-export/ExportScreen').ExportScreen} />
        <Stack.Screen
          name="RecentlyDeleted"
          getComponent={() => require('@/screens/settings/RecentlyDeletedScreen').RecentlyDeletedScreen}
        />
        <Stack.Screen name="Privacy" getComponent={() => require('@/screens/settings/PrivacyScreen').PrivacyScreen} />
        <Stack.Screen name="About" getComponent={() => require('@/screens/settings/AboutScreen').AboutScreen} />
        {!hasAccount && renderAuthScreens(Stack)}
      </Stack.Navigator>
      <ReminderHost />
      <IncomingShareHost />
    </>
  );
}
