import type { FastifyRequest } from 'fastify';
import type { ReactElement, ReactNode } from 'react';

import { photoPath } from '@contract/pictures';

import { firstValue, readForm } from '../../backoffice/form-state';
import { Facts } from '../../backoffice/parts';

/** Heads an activity's or course's page. */
export function Summary({
  pictureId,
  facts,
}: {
  pictureId: string | undefined;
  facts: Record<string, ReactNode>;
}): ReactElement {
  return (
    <section className="summary" aria-label="Details">
      {pictureId && (
        <img
          src={`/api${photoPath(pictureId, 'cover')}`}
          alt="Its photo"
          width={192}
          height={108}
        />
      )}
      <Facts facts={facts} />
    </section>
  );
}

/** The id of the record that a new one is to start from. */
export function copiedId(request: FastifyRequest): string | undefined {
  return firstValue(readForm(request.query), 'copy');
}

export const COPY_NOTE = 'This is a copy, with new dates. Check them before you publish.';
