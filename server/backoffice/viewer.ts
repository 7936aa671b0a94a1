import { createContext } from 'react';

import type { StaffRole } from '../platform/db/tables';

export interface StaffMember {
  email: string;
  role: StaffRole;
}

export const Viewer = createContext<{ staff: StaffMember | null; url: string }>({
  staff: null,
  url: '',
});

declare module 'fastify' {
  interface FastifyRequest {
    staff: StaffMember | null;
  }
}
