import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type HomeRoutes = { Home: undefined; Schedule: undefined };

export type TabRoutes = {
  HomeTab: NavigatorScreenParams<HomeRoutes> | undefined;
  Activities: undefined;
  Courses: undefined;
  Support: undefined;
  Profile: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  SignIn: { by?: 'phone' } | undefined;
  CreateAccount: undefined;
  Claim: undefined;
  ForgotPassword: { by?: 'phone' } | undefined;
  ResetPassword: { token?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Activity: { id: string };
  Course: { id: string };
  /** `id` is the course's. */
  Certificate: { id: string };
  Post: { id: string };
  Guide: { id: string };
  Membership: undefined;
  /** `open` names the notice of a push that she has tapped. */
  Updates: { open?: string } | undefined;
  /** `draft` names an unsent ticket to go on with. */
  NewTicket: { draft?: string } | undefined;
  PictureTicket: { draft?: string } | undefined;
  Ticket: { id: string };
  Pin: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  SignIns: undefined;
  EmergencyContact: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

// React Navigation reads the app's routes from this global interface.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
