// The settings that are one value each, by the page's sections and their names in charity.json.

import type { CharitySettings } from '../../platform/settings';
import { code, type Control, inLanguages, line, money, onOrOff, wholeNumber } from './fields';

/** The others are lists with forms of their own. Only whoever runs the server changes the time zone. */
type PlainKey = Exclude<
  keyof CharitySettings,
  'timeZone' | 'logo' | 'helplines' | 'savedReplies' | 'categories' | 'categoryDetails'
>;

export type SectionName = 'charity' | 'help' | 'members' | 'safety';

export const PLAIN_SETTINGS: Record<PlainKey, [SectionName, Control]> = {
  name: ['charity', line({ label: 'Name' })],
  address: [
    'charity',
    inLanguages({ label: 'Address', hint: 'Optional. It shows under Support, with a map.' }),
  ],
  openingHours: ['charity', inLanguages({ label: 'Opening hours', hint: 'Optional.' })],
  currency: [
    'charity',
    code({ label: 'Currency', hint: 'Such as SGD. No amount is converted.' }, (typed) =>
      typed.toUpperCase(),
    ),
  ],
  callingCode: [
    'charity',
    code(
      { label: 'Country calling code', hint: 'Such as +65. With it, local numbers need none.' },
      (typed) => typed.replace(/^(?=\d)/, '+'),
    ),
  ],
  emergencyNumber: [
    'help',
    code({ label: 'Emergency number', hint: 'She is told to call it when she is in danger.' }),
  ],
  replyHours: [
    'help',
    inLanguages({
      label: 'When you reply',
      hint: 'Optional. Such as: We reply every day, from 9 am to 6 pm.',
    }),
  ],
  dutyEmail: [
    'help',
    code({ label: 'Duty email', hint: 'It is told of each urgent message at once.' }),
  ],
  escalationEmail: [
    'help',
    code({
      label: 'Escalation email',
      hint: 'Optional. It is told when nobody has taken one for 30 minutes.',
    }),
  ],
  benefits: [
    'members',
    inLanguages({ label: 'Benefits', hint: 'One on each line.' }, { rows: 4, isList: true }),
  ],
  membershipFee: [
    'members',
    money({ label: 'Membership fee', hint: 'For a term. Leave it empty if it is free.' }),
  ],
  termsUrl: ['members', code({ label: 'Web address of your terms' })],
  privacyUrl: ['members', code({ label: 'Web address of your privacy policy' })],
  accountDeletionUrl: ['members', code({ label: 'Web address at which she asks to be erased' })],
  staffTwoStep: [
    'safety',
    onOrOff({
      label: 'A second step for caseworkers and admins',
      hint: 'With it off, one password opens every report of abuse.',
    }),
  ],
  keepCasesYears: [
    'safety',
    wholeNumber({ label: 'Years to keep a closed case', hint: 'Left empty, it is kept for good.' }),
  ],
  keepPeopleYears: [
    'safety',
    wholeNumber({
      label: 'Years to keep someone with no contact',
      hint: 'Left empty, she is kept for good. Nothing is erased until an admin confirms it.',
    }),
  ],
};

/** Without a section, all of them. */
export function controlsIn(section?: string): Record<string, Control> {
  const wanted = Object.entries(PLAIN_SETTINGS).filter(([, [its]]) => (section ?? its) === its);
  return Object.fromEntries(wanted.map(([name, [, control]]) => [name, control]));
}
