import type { HER_PHRASES } from '@contract/phrases';
import type { SafeAnswer, SafeTime } from '@contract/problems';
import type { NewTicket } from '@contract/support';

import { type Tint, TINTS } from './categories';
import {
  HandHeart,
  HeartPulse,
  House,
  type Icon,
  MessageCircle,
  MessageSquare,
  Phone,
  ShieldCheck,
  Smile,
  Sun,
  TriangleAlert,
} from './icons';
import {
  Briefcase,
  CircleQuestionMark,
  Moon,
  PhoneOff,
  Sunrise,
  Sunset,
  TrendingDown,
  Volume2,
  VolumeX,
} from './rare-icons';

export const TICKET_PICTURES: Record<NewTicket['category'], { icon: Icon; tint: Tint }> = {
  Employment: { icon: Briefcase, tint: TINTS.sky },
  Wellbeing: { icon: Smile, tint: TINTS.marigold },
  Health: { icon: HeartPulse, tint: TINTS.lagoon },
  Accommodation: { icon: House, tint: TINTS.coral },
  Other: { icon: MessageCircle, tint: TINTS.iris },
};

export const SAFE_PICTURES: Record<SafeAnswer, { icon: Icon; tint: Tint }> = {
  Yes: { icon: ShieldCheck, tint: TINTS.leaf },
  No: { icon: TriangleAlert, tint: TINTS.coral },
};

export const SAFE_TIME_PICTURES: Record<SafeTime, { icon: Icon; tint: Tint }> = {
  Morning: { icon: Sunrise, tint: TINTS.sky },
  Afternoon: { icon: Sun, tint: TINTS.marigold },
  Evening: { icon: Sunset, tint: TINTS.rose },
  Night: { icon: Moon, tint: TINTS.iris },
};

export const CONTACT_PICTURES: Record<NewTicket['contactMethod'], { icon: Icon; tint: Tint }> = {
  App: { icon: MessageCircle, tint: TINTS.orchid },
  Phone: { icon: Phone, tint: TINTS.lagoon },
  Message: { icon: MessageSquare, tint: TINTS.sky },
};

export const PHRASE_PICTURES: Record<(typeof HER_PHRASES)[number], { icon: Icon; tint: Tint }> = {
  NeedHelpNow: { icon: TriangleAlert, tint: TINTS.coral },
  ItIsWorse: { icon: TrendingDown, tint: TINTS.rose },
  IAmSafe: { icon: ShieldCheck, tint: TINTS.leaf },
  CannotTalk: { icon: VolumeX, tint: TINTS.iris },
  DoNotCall: { icon: PhoneOff, tint: TINTS.marigold },
  PleaseCall: { icon: Phone, tint: TINTS.lagoon },
  DontUnderstand: { icon: CircleQuestionMark, tint: TINTS.sky },
  ThankYou: { icon: HandHeart, tint: TINTS.orchid },
};

export const OUT_LOUD_PICTURE = { icon: Volume2, tint: TINTS.marigold };
