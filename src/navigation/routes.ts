import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ChallengeResponse } from '@/api/generated';
import type { TextEncoding } from '@/domain/import/files/textEncodings';
import type { ItemFields, ItemKind } from '@/domain/item';
import type { ItemFilter } from '@/domain/itemFilter';
import type { ScanResult, StagedPdf } from '@/domain/scanning/types';
import type { SubjectKind } from '@/domain/subjects';
import type { ItemSuggestion } from '@/domain/suggestions';
import type { PickedFile } from '@/platform/filePicker/types';

export type TabParamList = {
  /** A new `scrollResetKey` scrolls to the top. */
  Dashboard: { scrollResetKey: number; expandsExpiringSoon: boolean } | undefined;
  Items: { filter: Partial<ItemFilter> } | undefined;
  Calendar: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  SignIn: { email?: string } | undefined;
  SignUp: undefined;
  TwoFactor: { challenge: ChallengeResponse; email: string };
  ForgotPassword: { email?: string } | undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemDetail: { itemId: string };
  /** Without `itemId` it creates an item. */
  ItemEditor: { itemId?: string; kind?: ItemKind; initialFields?: Partial<ItemFields>; scan?: ScanResult } | undefined;
  /** Without `itemId` it hands its PDF to a new editor, or to the one that passed its `editorFields`. */
  Scanner: { itemId?: string; editorFields?: Partial<ItemFields>; sharedFiles?: PickedFile[] } | undefined;
  StagedPdfViewer: { pdf: StagedPdf };
  PdfViewer: { itemId: string; attachmentKey: string };
  Insights: { currency: string };
  TripCheck: undefined;
  GettingStarted: undefined;
  StarterPrices: { suggestions: ItemSuggestion[] };
  Household: undefined;
  /** The page of a person, vehicle or payment method. */
  Subject: { kind: SubjectKind; subjectKey: string };
  Moving: undefined;
  Overview: undefined;
  CancellationLetter: { itemId: string };

  Account: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  Family: undefined;
  Reminders: undefined;
  ReminderCheck: undefined;
  CalendarFeed: undefined;
  Appearance: undefined;
  Language: undefined;
  /** `files` were shared to the app. The screen takes them over and deletes them. */
  Import: { files?: PickedFile[] } | undefined;
  Export: undefined;
  /** The screen takes over `files` and deletes them. Without files it offers its picker. */
  Statement: { files?: PickedFile[]; encoding?: TextEncoding } | undefined;
  RecentlyDeleted: undefined;
  Privacy: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Route>;
export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  NativeStackScreenProps<StackParamList>
>;
export type StackNavigation = NativeStackNavigationProp<StackParamList>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
