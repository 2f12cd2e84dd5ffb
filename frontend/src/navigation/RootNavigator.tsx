import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ConfirmDialogHost, ToastHost } from '../components';
import { SignInScreen } from '../features/auth/SignInScreen';
import { BatchDetailScreen } from '../features/batchDetail/BatchDetailScreen';
import { ReviewScreen } from '../features/compose/review/ReviewScreen';
import { HistoryDetailScreen } from '../features/history/HistoryDetailScreen';
import { ContactPickerScreen } from '../features/recipients/contacts/ContactPickerScreen';
import { GuardianPickerScreen } from '../features/recipients/guardians/GuardianPickerScreen';
import { RecipientListScreen } from '../features/recipients/list/RecipientListScreen';
import { SendResultScreen } from '../features/sendResult/SendResultScreen';
import { colors } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.action,
    background: colors.screenBackground,
    card: colors.cardBackground,
    text: colors.textPrimary,
    border: colors.outline,
    notification: colors.destructive,
  },
};

type Props = { isSignedIn: boolean };

export function RootNavigator({ isSignedIn }: Props): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="GuardianPicker" component={GuardianPickerScreen} />
            <Stack.Screen name="ContactPicker" component={ContactPickerScreen} />
            <Stack.Screen name="RecipientList" component={RecipientListScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="SendResult" component={SendResultScreen} />
            <Stack.Screen name="BatchDetail" component={BatchDetailScreen} />
            <Stack.Screen name="HistoryDetail" component={HistoryDetailScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ animationTypeForReplace: 'pop' }} />
        )}
      </Stack.Navigator>
      {/* The key cancels an open dialog when the session ends. */}
      <ConfirmDialogHost key={String(isSignedIn)} />
      <ToastHost />
    </NavigationContainer>
  );
}
