import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootRoutes } from './routes';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [createURL('/')],
  config: {
    // Going back from a linked screen leads into the app, not out of it.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      CreateAccount: 'create-account',
      Claim: 'code',
      ForgotPassword: 'forgot-password',
      ResetPassword: 'reset-password',
      Tabs: {
        screens: {
          HomeTab: { initialRouteName: 'Home', screens: { Home: 'home', Schedule: 'schedule' } },
          Activities: 'activities',
          Courses: 'courses',
          Support: 'support',
          Profile: 'profile',
        },
      },
      Activity: 'activities/:id',
      Course: 'courses/:id',
      Certificate: 'certificates/:id',
      Post: 'posts/:id',
      Guide: 'support/guides/:id',
      Membership: 'membership',
      Updates: 'updates',
      NewTicket: 'support/new',
      PictureTicket: 'support/pictures',
      Pin: 'support/pin',
      Ticket: 'tickets/:id',
      EditProfile: 'profile/edit',
      ChangePassword: 'profile/password',
      SignIns: 'profile/sign-ins',
      EmergencyContact: 'profile/emergency-contact',
    },
  },
};
