import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import { TICKET } from '../server/testing/client';
import { linking } from './navigation/links';
import { navigator } from './navigation/moves';
import { serverForPhone, signIn, start, storedText, tap, user } from './testing/phone';

// The whole app, with the phone's own modules, against the built server.

const server = serverForPhone();

const BANNER = 'Offline — showing saved data';
const TAB = Platform.OS === 'ios' ? 'button' : 'tab';

test('she signs in and books, and after a restart without a network the booking is there', async () => {
  const [her, id] = [await server.worker(), await server.staff.activity()];
  start();
  await signIn(her);
  await user.press((await screen.findAllByRole(TAB, { name: 'Activities' })).at(-1));
  await tap(/Sample activity/);
  await tap('Book');
  await tap('Yes, book');
  await screen.findByText('You are booked');
  await screen.findByText('19 seats left');
  expect((await her.get('/me/schedule')).body).toMatchObject([{ activityId: id }]);
  expect(await storedText()).not.toContain(JSON.parse(keychain.get('tokens')).refreshToken);

  server.beReachable(false);
  start();
  await screen.findByText('Sample activity');
  await screen.findByText(BANNER);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(BANNER);

  server.beReachable(true);
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true }));
  await waitFor(() => expect(screen.queryByText(BANNER)).not.toBeOnTheScreen());
});

test('every screen renders, with no text outside a Text', async () => {
  const [her, other] = [await server.worker(), await server.worker()];
  const [booked, cancelled] = [
    await server.staff.activity({ title: 'Booked one' }),
    await server.staff.activity(),
  ];
  const course = await server.staff.course({ capacity: '1' });
  for (const id of [booked, cancelled]) await her.post(`/activities/${id}/bookings`);
  for (const person of [other, her]) await person.post(`/courses/${course}/enrollments`);
  await server.staff.must(`/activities/${cancelled}/cancel`);
  await server.staff.admit(her);
  const ticket = (await her.post('/me/tickets', { ...TICKET, urgency: 'Urgent' })).body.id;
  await server.staff.must(`/tickets/${ticket}/reply`, { body: 'We can help' });
  const publish = (kind) =>
    server.staff.mustBare('/posts', { kind, title: 'Sample post', body: `Text of ${kind}` });
  const [news, guide] = [await publish('News'), await publish('Guide')];

  const visited = new Set();
  async function visit([name, params], text) {
    await act(async () => navigator.navigate(name, params));
    await screen.findAllByText(text);
    visited.add(navigator.getCurrentRoute().name);
    // A phone throws on this; a browser and this renderer let it pass.
    const loose = screen.root.findAll(
      ({ type, children }) =>
        typeof type === 'string' &&
        type !== 'Text' &&
        children.some((child) => typeof child === 'string'),
    );
    expect([name, loose.length]).toEqual([name, 0]);
  }
  const inTabs = (name, params?) => ['Tabs', { screen: name, params }];

  start();
  await screen.findByText('Browse as guest');
  await visit(['Welcome'], 'Browse as guest');
  await visit(['CreateAccount'], 'Repeat password');
  await visit(['Claim'], 'Code');
  await visit(['ForgotPassword'], 'Send link');
  await visit(['ResetPassword', { token: 'used' }], /already used/);
  await visit(['SignIn'], 'Password');
  await signIn(her);
  await visit(inTabs('HomeTab'), 'On the waitlist');
  await visit(inTabs('HomeTab', { screen: 'Schedule' }), 'Cancelled by organiser');
  await visit(inTabs('Activities'), 'Booked');
  await visit(inTabs('Courses'), 'Waitlisted: position 1');
  await visit(inTabs('Profile'), 'Emergency contact');
  await visit(['Activity', { id: booked }], 'You are booked');
  await visit(['Course', { id: course }], 'Room 2');
  await visit(['Certificate', { id: course }], 'You have no certificate for this course.');
  await visit(['Updates'], 'Your membership is approved');
  await visit(['Post', { id: news }], 'Text of News');
  await visit(['Guide', { id: guide }], 'Text of Guide');
  await visit(['SignIns'], 'This one');
  await visit(['Membership'], 'Member number');
  await visit(['EditProfile'], 'Nationality');
  await visit(['ChangePassword'], 'New password');
  await visit(['EmergencyContact'], 'Emergency contact phone');
  await visit(['Pin'], 'Choose 4 to 6 numbers');
  await visit(['Ticket', { id: ticket }], 'We can help');
  await visit(['PictureTicket'], 'Tap one picture or more.');
  await visit(['NewTicket'], 'Urgency');
  await user.paste(screen.getByLabelText('Subject'), 'Unsent');
  await visit(inTabs('Support'), 'Not sent yet');

  const screensIn = ({ screens }) =>
    Object.entries(screens).flatMap(([name, link]) => (link.screens ? screensIn(link) : name));
  expect([...visited].sort()).toEqual(screensIn(linking.config).sort());
});

test('a bad field tells a screen reader what is wrong', async () => {
  start();
  await tap('Sign in');
  await screen.findByLabelText('Email');
  await tap('Sign in');
  expect(await screen.findAllByHintText('Please fill this in.')).toHaveLength(2);
});

test('the network is checked again when she comes back to the app', async () => {
  start();
  await screen.findByText('Browse as guest');
  NetInfo.refresh.mockClear();
  await act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([name]) => name === 'change')
      .at(-1)[1]('active'),
  );
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
