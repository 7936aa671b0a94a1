import { Refusal } from '../platform/errors';
import { sha256 } from '../platform/secrets';
import {
  columnsOf,
  firstValue,
  type FormRow,
  type FormValues,
  HIDDEN,
  type ReturnedForm,
  rowsOf,
} from './form-state';

// A form carries a digest of each fact that its page showed. If one differs by the time it is
// posted, someone else changed the record first, and the form is stale.

export interface Fact {
  label: string;
  /** The fact as staff read it. */
  text: string;
  /** The fields that edit it, with its present values. */
  fields?: FormValues;
  /** The same, for fields that repeat. The first holds the fact's key. */
  row?: FormRow;
}

export type Shown = Record<string, Fact>;

/** A fact that the one field `name` edits. */
export function editable(name: string, label: string, text: string, value = text): Shown {
  return { [name]: { label, text, fields: { [name]: value } } };
}

function digest(value: FormValues[string]): string {
  return sha256(JSON.stringify([value ?? []].flat())).slice(0, 8);
}

/** One for each field, so that it can be told which of them she edited. */
function digestOf({ fields, row, text }: Partial<Fact>): string {
  return Object.values(fields ?? row ?? { text })
    .map(digest)
    .join('.');
}

export function fingerprint(shown: Shown): string {
  return String(
    new URLSearchParams(Object.entries(shown).map(([key, fact]) => [key, digestOf(fact)])),
  );
}

function rowsIn(shown: Shown): FormRow[] {
  return Object.values(shown).flatMap<FormRow>(({ row }) => row ?? []);
}

/** What an edit form starts with. */
export function valuesOf(shown: Shown): FormValues {
  return Object.assign(
    columnsOf(rowsIn(shown)),
    ...Object.values(shown).map(({ fields }) => fields),
  );
}

/** Keeps what she edited and brings the rest up to date, so that sending again undoes nothing. */
function merge(values: FormValues, now: Shown, before: Map<string, string>): FormValues {
  function update<Values extends FormValues>(
    key: string,
    typed: FormValues,
    present: Values,
  ): Values {
    const digests = before.get(key)?.split('.') ?? [];
    return Object.fromEntries(
      Object.keys(present).map((name, index) => [
        name,
        digest(typed[name]) === digests[index] ? present[name] : typed[name],
      ]),
    ) as Values;
  }
  const fields = Object.entries(now).map(([key, fact]) => update(key, values, fact.fields ?? {}));

  const keyOf = (row: FormRow): string => Object.values(row)[0] ?? '';
  const kept = rowsOf(values, Object.keys(rowsIn(now)[0] ?? {})).flatMap<FormRow>((row) => {
    const fact = now[keyOf(row)];
    // One with no row, such as a cancelled session, can no longer be edited.
    if (fact) return fact.row ? update(keyOf(row), row, fact.row) : [];
    // Either she has added it, or a colleague has removed it. Then it stays only if she edited it.
    return digestOf({ row }) === before.get(keyOf(row)) ? [] : row;
  });
  const added = rowsIn(now).filter((row) => !before.has(keyOf(row)));
  return Object.assign({}, values, ...fields, columnsOf([...kept, ...added]));
}

export class StaleForm extends Refusal {
  constructor(readonly returned: Pick<ReturnedForm, 'values' | 'changes'>) {
    super('NOT_ALLOWED', { message: 'Not sent, because this changed while your page was open:' });
  }
}

export function refuseIfStale(values: FormValues, now: Shown): void {
  const before = new Map(new URLSearchParams(firstValue(values, HIDDEN.shown)));
  const changed = Object.entries(now).filter(([key, fact]) => digestOf(fact) !== before.get(key));
  if (changed.length === 0) return;
  throw new StaleForm({
    values: { ...merge(values, now, before), [HIDDEN.shown]: fingerprint(now) },
    changes: Object.fromEntries(changed),
  });
}
