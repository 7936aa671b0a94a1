import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { Glyph } from '@/components/basics/glyph';
import { TabBar } from '@/components/frames/tab-bar';
import { STACK_OPTIONS } from '@/constants/app';
import { BookOpen, CalendarDays, House, type Icon, MessageCircle, User } from '@/constants/icons';
import { type TextKey, useT } from '@/i18n/translate';
import { GuestProfileScreen } from '@/screens/accounts/guest-profile';
import { ActivitiesScreen } from '@/screens/activities/activities';
import { CoursesScreen } from '@/screens/courses/courses';
import { HomeScreen } from '@/screens/home/home';
import { useSession } from '@/session/store';

import { signedIn } from './gates';
import { onDemand } from './on-demand';
import type { HomeRoutes, TabRoutes } from './routes';
import { inSupport } from './support-gate';

const Tab = createBottomTabNavigator<TabRoutes>();
const Home = createStackNavigator<HomeRoutes>();

const OwnProfileScreen = onDemand('OwnProfileScreen');
const ScheduleScreen = onDemand('ScheduleScreen');
const SupportScreen = onDemand('SupportScreen');

function HomeTab(): ReactElement {
  return (
    <Home.Navigator screenOptions={STACK_OPTIONS}>
      <Home.Screen name="Home" component={HomeScreen} />
      <Home.Screen name="Schedule" component={ScheduleScreen} layout={signedIn('mySchedule')} />
    </Home.Navigator>
  );
}

function ProfileTab(): ReactElement {
  return useSession().status === 'signedIn' ? <OwnProfileScreen /> : <GuestProfileScreen />;
}

export function Tabs(): ReactElement {
  const t = useT();
  const tab = (title: TextKey, icon: Icon): BottomTabNavigationOptions => ({
    title: t(title),
    tabBarIcon: ({ color, size }) => <Glyph icon={icon} color={color} size={size} />,
  });
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="HomeTab" component={HomeTab} options={tab('home', House)} />
      <Tab.Screen
        name="Activities"
        component={ActivitiesScreen}
        options={tab('activities', CalendarDays)}
      />
      <Tab.Screen name="Courses" component={CoursesScreen} options={tab('courses', BookOpen)} />
      <Tab.Screen
        name="Support"
        component={SupportScreen}
        layout={inSupport}
        options={tab('support', MessageCircle)}
      />
      <Tab.Screen name="Profile" component={ProfileTab} options={tab('profile', User)} />
    </Tab.Navigator>
  );
}
