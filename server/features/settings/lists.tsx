// The settings that are lists: each item has a form, and one more adds an item.

import type { ReactElement } from 'react';
import { z } from 'zod';

import type { Helpline } from '@contract/charity';

import { Confirm } from '../../backoffice/form';
import { firstValue, type FormValues } from '../../backoffice/form-state';
import type { Shown } from '../../backoffice/shown';
import { noLongerApplies } from '../../platform/errors';
import { charityFields, type CharitySettings } from '../../platform/settings';
import { choice, code, type Controls, drawAll, inLanguages } from './fields';
import { factsOf, readControls } from './reading';

const MOST_ITEMS = 100;

type Item = Record<string, unknown>;

export interface SettingsList {
  path: string;
  noun: string;
  controls: Controls;
  schema: z.ZodType<Item>;
  itemsOf(settings: CharitySettings): Item[];
  toSettings(items: Item[]): Partial<CharitySettings>;
  describe(item: Item): string;
}

const KINDS: Record<Helpline['kind'], string> = {
  call: 'Phone call',
  sms: 'SMS',
  whatsapp: 'WhatsApp',
};

export const HELPLINES: SettingsList = {
  path: '/settings/helplines',
  noun: 'helpline',
  controls: {
    name: inLanguages({ label: 'Name' }),
    number: code({ label: 'Number', hint: 'For WhatsApp, start with + and the country code.' }),
    kind: choice({ label: 'She reaches it by' }, KINDS),
  },
  schema: charityFields.shape.helplines.unwrap().element,
  itemsOf: ({ helplines = [] }) => helplines,
  toSettings: (items) => ({ helplines: items as Helpline[] }),
  describe(item) {
    const { name, number, kind } = item as Helpline;
    return `${name.en}: ${number} (${KINDS[kind]})`;
  },
};

type Reply = { reply: NonNullable<CharitySettings['savedReplies']>[number] };

export const SAVED_REPLIES: SettingsList = {
  path: '/saved-replies',
  noun: 'saved reply',
  controls: { reply: inLanguages({ label: 'Reply' }, { rows: 2 }) },
  schema: z.object({ reply: charityFields.shape.savedReplies.unwrap().element }),
  itemsOf: ({ savedReplies = [] }) => savedReplies.map((reply) => ({ reply })),
  toSettings: (items) => ({ savedReplies: (items as Reply[]).map(({ reply }) => reply) }),
  describe: (item) => (item as Reply).reply.en,
};

/** Undefined for a new item. */
function placeIn(values: FormValues): number | undefined {
  const at = firstValue(values, 'at');
  return at ? Number(at) : undefined;
}

/** An item is known by its place, so its form is stale if another has come there. */
export function itemFacts(
  list: SettingsList,
  settings: CharitySettings,
  values: FormValues,
): Shown {
  const at = placeIn(values);
  if (at === undefined) return {};
  const item = list.itemsOf(settings)[at];
  return {
    ...factsOf(list.controls, item),
    item: { label: `The ${list.noun} in this place`, text: item ? list.describe(item) : 'None' },
  };
}

export function changeList(
  list: SettingsList,
  settings: CharitySettings,
  values: FormValues,
): Partial<CharitySettings> {
  const [items, at] = [[...list.itemsOf(settings)], placeIn(values)];
  if (at === undefined) {
    if (items.length >= MOST_ITEMS)
      throw noLongerApplies(`There are ${MOST_ITEMS} already. Remove one first.`);
    return list.toSettings([...items, readControls(list.controls, values, {}, list.schema)]);
  }
  const [stored] = items[at] ? items.splice(at, 1) : [];
  if (!stored) throw noLongerApplies(`This ${list.noun} has been removed.`);
  if (!values.remove)
    items.splice(
      values.first ? 0 : at,
      0,
      readControls(list.controls, values, stored, list.schema),
    );
  return list.toSettings(items);
}

export function ListForms({
  list,
  settings,
}: {
  list: SettingsList;
  settings: CharitySettings;
}): ReactElement {
  const action = `/staff${list.path}`;
  return (
    <div className="setting-list">
      {list.itemsOf(settings).map((item, at) => (
        <Confirm
          key={at}
          summary={list.describe(item)}
          action={`${action}?at=${at}`}
          button="Save"
          tone="outline"
          shown={itemFacts(list, settings, { at: String(at) })}
          otherButtons={
            <>
              {at > 0 && (
                <button className="outline" name="first" value="on">
                  Save, and put it first
                </button>
              )}
              <button className="danger" name="remove" value="on">
                Remove
              </button>
            </>
          }
        >
          <input type="hidden" name="at" value={at} />
          {drawAll(list.controls)}
        </Confirm>
      ))}
      <Confirm summary={`Add a ${list.noun}`} action={action} button="Add it" tone="outline">
        {drawAll(list.controls)}
      </Confirm>
    </div>
  );
}
