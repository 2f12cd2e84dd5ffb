import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ConfirmDialogHost, ToastHost } from '../components';
import { SignInScreen } from '../features/auth/SignInScreen';
import { ReviewScreen } from '../features/compose/ReviewScreen';
import { SendResultScreen } from '../features/compose/SendResultScreen';
import { HistoryDetailScreen } from '../features/history/HistoryDetailScreen';
import { ContactPickerScreen } from '../features/recipients/ContactPickerScreen';
import { GuardianPickerScreen } from '../features/recipients/GuardianPickerScreen';
import { RecipientListScreen } from '../features/recipients/RecipientListScreen';
import { BatchDetailScreen } from '../features/schedule/BatchDetailScreen';
import { colors } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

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
