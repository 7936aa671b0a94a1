import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useEffect } from 'react';

import { APP_NAME, STACK_OPTIONS } from '@/constants/app';
import { COLORS } from '@/constants/theme';
import { CreateAccountScreen } from '@/screens/accounts/create-account';
import { EditProfileScreen } from '@/screens/accounts/edit-profile';
import { ForgotPasswordScreen } from '@/screens/accounts/forgot-password';
import { ResetPasswordScreen } from '@/screens/accounts/reset-password';
import { SignInScreen } from '@/screens/accounts/sign-in';
import { WelcomeScreen } from '@/screens/accounts/welcome';
import { ActivityScreen } from '@/screens/activities/activity';
import { CourseScreen } from '@/screens/courses/course';
import { MembershipScreen } from '@/screens/membership/membership';
import { NewTicketScreen } from '@/screens/support/new-ticket';
import { TicketScreen } from '@/screens/support/ticket';
import { getSession, onSessionChange } from '@/session/store';

import { linking } from './links';
import { navigator } from './moves';
import type { RootRoutes } from './routes';
import { Tabs } from './tabs';

const Stack = createStackNavigator<RootRoutes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.page } };

// The same on every screen, so that a browser's history does not tell what she was doing.
const DOCUMENT_TITLE = { formatter: () => APP_NAME };

function askToSignInAgain(): void {
  if (getSession().status === 'expired' && navigator.isReady()) navigator.navigate('SignIn');
}

// A link to another record opens a new screen, so nothing typed carries over to it.
function byRecord({ params }: { params: { id: string } }): string {
  return params.id;
}

/** One stack for guests and accounts alike, so that signing in keeps the screen underneath. */
export function Navigation(): ReactElement {
  useEffect(() => onSessionChange(askToSignInAgain), []);
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator
        initialRouteName={getSession().status === 'guest' ? 'Welcome' : 'Tabs'}
        screenOptions={STACK_OPTIONS}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Activity" component={ActivityScreen} getId={byRecord} />
        <Stack.Screen name="Course" component={CourseScreen} getId={byRecord} />
        <Stack.Screen name="Membership" component={MembershipScreen} />
        <Stack.Screen name="NewTicket" component={NewTicketScreen} />
        <Stack.Screen name="Ticket" component={TicketScreen} getId={byRecord} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
