import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Compose: undefined;
  Schedule: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  GuardianPicker: undefined;
  ContactPicker: undefined;
  RecipientList: undefined;
  /** `requestedAt` is an ISO timestamp, or null for "Send now". */
  Review: { requestedAt: string | null };
  /** `reviewedScheduledAt` is the send time that the review displayed, or null for an immediate send. */
  SendResult: { batchId: string; reviewedScheduledAt: string | null; isEarlierSubmission?: boolean };
  BatchDetail: { batchId: string };
  /** `date` is YYYY-MM-DD in the academy's time zone. */
  HistoryDetail: { date: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
