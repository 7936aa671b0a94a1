import type { Expression, SelectQueryBuilder } from 'kysely';

import type { Instant } from '@contract/dates';
import { logoPath } from '@contract/pictures';

import { MOST_COUNTED } from '../backoffice/sidebar';
import { type Frame, hasRole, type MenuItem, type StaffMember } from '../backoffice/viewer';
import { IS_WAITING } from '../features/membership/service';
import type { Context } from '../platform/context';
import { compiled, type Query } from '../platform/db/compiled';
import type { Reader } from '../platform/db/database';
import type { StaffRole, Tables } from '../platform/db/tables';
import { helpFor } from './help';

interface MenuSection extends Pick<MenuItem, 'name' | 'href' | 'icon'> {
  /** Left out, its own address and those under it. */
  pages?: RegExp;
  /** Left out, coordinator. */
  lowestRole?: StaffRole;
  count?: Query<{ now: Instant }, { count: number }>;
}

function countOf(
  rows: (db: Reader, now: Expression<Instant>) => SelectQueryBuilder<Tables, never, object>,
): MenuSection['count'] {
  return compiled((db, slot) =>
    db
      .selectFrom(
        rows(db, slot('now'))
          .limit(MOST_COUNTED + 1)
          .as('waiting'),
      )
      .select((eb) => eb.fn.countAll<number>().as('count')),
  );
}

const SECTIONS: MenuSection[] = [
  {
    name: 'Overview',
    href: '/staff',
    pages: /^\/staff\/?$/,
    icon: 'M4 11l8-7 8 7v9h-5v-6H9v6H4z',
  },
  {
    name: 'Today',
    href: '/staff/today',
    pages: /^\/staff\/(today|cash)|\/door\b|door=./,
    icon: 'M6 21V4h12v17M3 21h18M14 12v1',
    lowestRole: 'volunteer',
  },
  {
    name: 'Tickets',
    href: '/staff/tickets',
    pages: /^\/staff\/(tickets|on-call|saved-replies)/,
    icon: 'M4 5h16v11H10l-4 4v-4H4z',
    lowestRole: 'caseworker',
    count: countOf((db, now) => db.selectFrom('tickets').select('id').where('dueAt', '<=', now)),
  },
  {
    name: 'People',
    href: '/staff/people',
    pages: /^\/staff\/(people|import)/,
    icon: 'M12 12a4 4 0 1 0 0-8 4 4 0 0 0 0 8zM5 20c0-3 3-5 7-5s7 2 7 5',
    count: countOf((db) => db.selectFrom('applications').select('profileId').where(IS_WAITING)),
  },
  {
    name: 'Activities',
    href: '/staff/activities',
    pages: /^\/staff\/(activities|days)/,
    icon: 'M4 6h16v14H4zM4 11h16M8 3v5M16 3v5',
  },
  {
    name: 'Courses',
    href: '/staff/courses',
    icon: 'M12 7c-2-2-5-2-9-2v13c4 0 7 0 9 2 2-2 5-2 9-2V5c-4 0-7 0-9 2v13',
  },
  { name: 'Posts', href: '/staff/posts', icon: 'M4 10v4h3l9 5V5l-9 5zM19 9c1.5 1.5 1.5 4.5 0 6' },
  { name: 'Reports', href: '/staff/reports', icon: 'M4 20h16M7 16v-5M12 16V5M17 16V9' },
  {
    name: 'Team',
    href: '/staff/team',
    icon: 'M9 11a3 3 0 1 0 0-6 3 3 0 0 0 0 6zM3 19c0-3 3-5 6-5s6 2 6 5M16 5a3 3 0 0 1 0 6M18 14c2 1 3 3 3 5',
    lowestRole: 'admin',
  },
  {
    name: 'Log',
    href: '/staff/log',
    icon: 'M6 3h12v18H6zM9 8h6M9 12h6M9 16h4',
    lowestRole: 'admin',
  },
  {
    name: 'Settings',
    href: '/staff/settings',
    pages: /^\/staff\/(settings|backups|old-records)/,
    icon: 'M4 7h16M4 17h16M9 4v6M15 14v6',
    lowestRole: 'admin',
  },
];

export async function frameFor(ctx: Context, staff: StaffMember | null): Promise<Frame> {
  const menu: MenuItem[] = [];
  for (const {
    name,
    href,
    icon,
    pages = new RegExp(`^${href}`),
    lowestRole = 'coordinator',
    count,
  } of SECTIONS) {
    if (!hasRole(staff, lowestRole)) continue;
    menu.push({
      name,
      href,
      icon,
      pages,
      waiting: (await count?.(ctx.db.read, { now: ctx.now() }))?.[0]?.count,
    });
  }
  return {
    charity: ctx.charity.name,
    logo: ctx.logo && `/api${logoPath(ctx.logo.id)}`,
    menu,
    helpFor: (url) => helpFor(staff, url),
  };
}
