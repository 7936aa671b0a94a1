import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useEffect, useState } from 'react';

import { queryClient } from '@/api/query-client';
import { hasUnsent } from '@/api/unsent';
import { APP_NAME, STACK_OPTIONS } from '@/constants/app';
import { COLORS } from '@/constants/theme';
import { watchReleases } from '@/device/releases';
import { WelcomeScreen } from '@/screens/accounts/welcome';
import { ActivityScreen } from '@/screens/activities/activity';
import { CourseScreen } from '@/screens/courses/course';
import { GuideScreen } from '@/screens/posts/guide';
import { PostScreen } from '@/screens/posts/post';
import { getSession, onSessionChange } from '@/session/store';

import { signedIn } from './gates';
import { linking } from './links';
import { navigator } from './moves';
import { loadRareScreens, onDemand } from './on-demand';
import type { RootRoutes } from './routes';
import { inOpenSupport, inSupport } from './support-gate';
import { Tabs } from './tabs';
import { followPushes } from './updates';

const Stack = createStackNavigator<RootRoutes>();

const CertificateScreen = onDemand('CertificateScreen');
const ChangePasswordScreen = onDemand('ChangePasswordScreen');
const ClaimScreen = onDemand('ClaimScreen');
const CreateAccountScreen = onDemand('CreateAccountScreen');
const EditProfileScreen = onDemand('EditProfileScreen');
const ForgotPasswordScreen = onDemand('ForgotPasswordScreen');
const ResetPasswordScreen = onDemand('ResetPasswordScreen');
const MembershipScreen = onDemand('MembershipScreen');
const SignInScreen = onDemand('SignInScreen');
const SignInsScreen = onDemand('SignInsScreen');
const UpdatesScreen = onDemand('UpdatesScreen');
const NewTicketScreen = onDemand('NewTicketScreen');
const PictureTicketScreen = onDemand('PictureTicketScreen');
const TicketScreen = onDemand('TicketScreen');
const PinScreen = onDemand('PinScreen');
const EmergencyContactScreen = onDemand('EmergencyContactScreen');

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.page } };

// The same on every screen, so that a browser's history does not tell what she was doing.
const DOCUMENT_TITLE = { formatter: () => APP_NAME };

function askToSignInAgain(): void {
  if (getSession().status === 'expired' && navigator.isReady()) navigator.navigate('SignIn');
}

/** Every form opens over another screen, so with one screen open nothing is being typed. */
function isAtRest(): boolean {
  return navigator.getRootState()?.routes.length === 1 && !queryClient.isMutating() && !hasUnsent();
}

// A link to another record opens a new screen, so nothing typed carries over to it.
function byRecord({ params }: { params: { id: string } }): string {
  return params.id;
}

/** One stack for guests and accounts alike, so that signing in keeps the screen underneath. */
export function Navigation(): ReactElement {
  useEffect(() => onSessionChange(askToSignInAgain), []);
  useEffect(() => watchReleases(isAtRest), []);
  // So that her card and her tickets' screens are kept before the signal goes.
  useEffect(() => void (getSession().status === 'guest' || loadRareScreens()), []);
  const [isReady, setReady] = useState(false);
  useEffect(() => (isReady ? followPushes() : undefined), [isReady]);
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={THEME}
      onReady={() => setReady(true)}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator
        initialRouteName={getSession().status === 'guest' ? 'Welcome' : 'Tabs'}
        screenOptions={STACK_OPTIONS}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="Claim" component={ClaimScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Activity" component={ActivityScreen} getId={byRecord} />
        <Stack.Screen name="Course" component={CourseScreen} getId={byRecord} />
        <Stack.Screen
          name="Certificate"
          component={CertificateScreen}
          getId={byRecord}
          layout={signedIn('certificate')}
        />
        <Stack.Screen name="Post" component={PostScreen} getId={byRecord} />
        <Stack.Screen
          name="Guide"
          component={GuideScreen}
          getId={byRecord}
          layout={inOpenSupport}
        />
        <Stack.Screen
          name="Membership"
          component={MembershipScreen}
          layout={signedIn('membership')}
        />
        <Stack.Screen name="Updates" component={UpdatesScreen} layout={signedIn('updates')} />
        <Stack.Screen name="NewTicket" component={NewTicketScreen} layout={inSupport} />
        <Stack.Screen name="PictureTicket" component={PictureTicketScreen} layout={inSupport} />
        <Stack.Screen name="Ticket" component={TicketScreen} getId={byRecord} layout={inSupport} />
        <Stack.Screen name="Pin" component={PinScreen} layout={inSupport} />
        <Stack.Screen
          name="EditProfile"
          component={EditProfileScreen}
          layout={signedIn('editDetails')}
        />
        <Stack.Screen
          name="ChangePassword"
          component={ChangePasswordScreen}
          layout={signedIn('changePassword')}
        />
        <Stack.Screen name="SignIns" component={SignInsScreen} layout={signedIn('signIns')} />
        <Stack.Screen
          name="EmergencyContact"
          component={EmergencyContactScreen}
          layout={signedIn('emergencyContact')}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
