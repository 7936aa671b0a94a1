import type { ReactElement } from 'react';

import { type Language, LANGUAGES } from '@contract/languages';

import { Checkboxes } from '../../backoffice/fields';
import { Form } from '../../backoffice/form';
import { allValues, type FormValues } from '../../backoffice/form-state';
import { LANGUAGE_NAMES } from '../../backoffice/parts';
import type { Trx } from '../../platform/db/database';
import { codesIn } from '../../platform/db/lists';
import type { StaffRow } from '../../platform/db/tables';

type Reader = Pick<StaffRow, 'languages'>;

export function languagesOf({ languages }: Reader): Language[] {
  return codesIn<Language>(languages) ?? [];
}

export function nameLanguages(colleague: Reader): string {
  const names = languagesOf(colleague).map((language) => LANGUAGE_NAMES[language]);
  return names.length > 0 ? `Reads ${names.join(', ')}` : '';
}

export async function saveLanguages(trx: Trx, id: string, values: FormValues): Promise<void> {
  const languages = LANGUAGES.filter((language) =>
    allValues(values, 'languages').includes(language),
  );
  await trx
    .updateTable('staff')
    .set({ languages: languages.join() })
    .where('id', '=', id)
    .execute();
}

export function LanguagesForm({ me }: { me: Reader }): ReactElement {
  return (
    <Form
      action="/staff/account/languages"
      button="Save my languages"
      tone="outline"
      initial={{ languages: languagesOf(me) }}
    >
      <Checkboxes
        name="languages"
        label="Languages that you read"
        hint="Colleagues see them, and can pass you what they cannot read."
        options={LANGUAGE_NAMES}
      />
    </Form>
  );
}
