import type { FastifyRequest } from 'fastify';
import { createContext } from 'react';

import type { Instant } from '@contract/dates';

import { rowById } from '../platform/db/row-by-id';
import { type Flag, STAFF_ROLES, type StaffRole } from '../platform/db/tables';
import { Refusal } from '../platform/errors';
import { firstValue, HIDDEN, ifStaffPage, type ReturnedForm } from './form-state';

export interface StaffMember {
  id: string;
  email: string;
  name: string | null;
  role: StaffRole;
}

export const getStaffRow = rowById('staff');

export function rolesFrom(lowest: StaffRole): StaffRole[] {
  return STAFF_ROLES.slice(STAFF_ROLES.indexOf(lowest));
}

export function hasRole(staff: Pick<StaffMember, 'role'> | null, lowest: StaffRole): boolean {
  return staff !== null && rolesFrom(lowest).includes(staff.role);
}

export function requireRole(staff: StaffMember, lowest: StaffRole): void {
  if (!hasRole(staff, lowest))
    throw new Refusal('FORBIDDEN', { message: `This needs the role of ${lowest}.` });
}

export function nameOf({ name, email }: Pick<StaffMember, 'name' | 'email'>): string {
  return name ?? email;
}

export interface StaffSession extends StaffMember {
  sessionHash: string;
  keptForm: string | null;
  passedSecondStep?: Flag;
  lastActedAt: Instant | null;
}

export interface MenuItem {
  name: string;
  href: string;
  /** The addresses that belong to it. */
  pages: RegExp;
  /** An SVG path on a 24 by 24 grid. */
  icon: string;
  /** How many things there wait for staff. */
  waiting?: number;
}

/** What is around every page. */
export interface Frame {
  charity: string;
  logo: string | undefined;
  menu: MenuItem[];
  /** The address of the manual's page about the page at `url`. */
  helpFor(url: string): string;
}

declare module 'fastify' {
  interface FastifyRequest {
    staff: StaffSession | null;
    frame: Frame | null;
    /** Set it, and the next page shown has this form as it was typed. */
    returned: ReturnedForm | null;
    /** What the action that led here did. Empty where the page shows that by itself. */
    done: string | null;
  }
}

/** Who a page is shown to, and what led there. */
export interface Visit extends Pick<FastifyRequest, 'staff' | 'frame' | 'returned' | 'done'> {
  /** The page's own address, also when it answers a post. */
  url: string;
  formKey: string;
  /** It has taken the place of a page whose button was just clicked. */
  followsPost: boolean;
  /** The returned form is no longer on the page, so what was typed must be shown apart. */
  isFormGone: boolean;
}

export const Viewer = createContext<Visit>({
  staff: null,
  returned: null,
  done: null,
  frame: null,
  url: '',
  formKey: '',
  followsPost: false,
  isFormGone: false,
});

export function pageAddress({ returned, url }: FastifyRequest): string {
  return ifStaffPage(firstValue(returned?.values ?? {}, HIDDEN.page)) ?? url;
}
