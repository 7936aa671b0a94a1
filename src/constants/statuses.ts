import type { MembershipStatus } from '@contract/membership';
import type { Claim } from '@contract/notice-kinds';
import type { TicketSummary } from '@contract/support';

import {
  Ban,
  Bell,
  CalendarClock,
  CircleAlert,
  CircleCheck,
  CircleDashed,
  CirclePlay,
  Clock,
  Hourglass,
  type Icon,
  IdCard,
  Info,
  Lock,
  Mail,
  Megaphone,
  MessageCircle,
  Star,
  TriangleAlert,
  Users,
} from './icons';
import type { Tone } from './theme';

export interface StatusLook {
  icon: Icon;
  tone: Tone;
}

export const TONE_ICONS: Record<Tone, Icon> = {
  plain: Info,
  accent: Star,
  good: CircleCheck,
  waiting: TriangleAlert,
  danger: CircleAlert,
};

export const MEMBERSHIP_LOOKS: Record<MembershipStatus, StatusLook> = {
  None: { icon: CircleDashed, tone: 'plain' },
  Pending: { icon: Hourglass, tone: 'waiting' },
  Active: { icon: CircleCheck, tone: 'good' },
  Rejected: { icon: CircleAlert, tone: 'danger' },
  Expired: { icon: Clock, tone: 'plain' },
};

export const TICKET_LOOKS: Record<TicketSummary['status'], StatusLook> = {
  Open: { icon: CircleDashed, tone: 'plain' },
  InProgress: { icon: Hourglass, tone: 'plain' },
  AwaitingUser: { icon: MessageCircle, tone: 'waiting' },
  Resolved: { icon: CircleCheck, tone: 'good' },
  Closed: { icon: Lock, tone: 'plain' },
};

export const CANCELLED_LOOK: StatusLook = { icon: Ban, tone: 'danger' };

export const NOTICE_LOOKS: Record<Claim, StatusLook> = {
  cancelled: CANCELLED_LOOK,
  takenOff: CANCELLED_LOOK,
  seated: { icon: CircleCheck, tone: 'good' },
  changed: { icon: CalendarClock, tone: 'waiting' },
  message: { icon: Megaphone, tone: 'accent' },
  approved: { icon: IdCard, tone: 'good' },
  rejected: { icon: IdCard, tone: 'plain' },
  cardChanged: { icon: IdCard, tone: 'waiting' },
  renewable: { icon: IdCard, tone: 'accent' },
  plans: { icon: Bell, tone: 'accent' },
  posted: { icon: Megaphone, tone: 'accent' },
  reply: { icon: Mail, tone: 'accent' },
};

/** Why no seat can be taken. */
export const OBSTACLE_LOOKS = {
  cancelled: CANCELLED_LOOK,
  underWay: { icon: CirclePlay, tone: 'good' },
  closed: { icon: Lock, tone: 'plain' },
  notOpen: { icon: CalendarClock, tone: 'accent' },
  full: { icon: Users, tone: 'waiting' },
} satisfies Record<string, StatusLook>;
