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

function digest(content: string | FormValues): string {
  const parts =
    typeof content === 'string' ? content : Object.values(content).flatMap((value) => value ?? []);
  return sha256(JSON.stringify(parts)).slice(0, 12);
}

function digestOf({ fields, row, text }: Fact): string {
  return digest(fields ?? row ?? text);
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
  const merged = { ...values };
  for (const [key, { fields = {} }] of Object.entries(now)) {
    const typed = Object.fromEntries(Object.keys(fields).map((name) => [name, values[name]]));
    if (digest(typed) === before.get(key)) Object.assign(merged, fields);
  }

  const keyOf = (row: FormRow): string => Object.values(row)[0] ?? '';
  const typedRows = rowsOf(values, Object.keys(rowsIn(now)[0] ?? {}));
  if (typedRows.length === 0) return merged;
  const kept = typedRows.flatMap<FormRow>((row) =>
    digest(row) === before.get(keyOf(row)) ? (now[keyOf(row)]?.row ?? []) : row,
  );
  const added = rowsIn(now).filter((row) => !before.has(keyOf(row)));
  return { ...merged, ...columnsOf([...kept, ...added]) };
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
