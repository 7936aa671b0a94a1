import type { ReactElement } from 'react';
import { z } from 'zod';

import { oneOf, requiredText, text } from '@contract/fields';
import { LANGUAGES } from '@contract/languages';
import { CATEGORY_PICTURES } from '@contract/pictures';
import { TRANSLATED } from '@contract/translations';

import { Input, Select } from '../../backoffice/fields';
import { Confirm, Form } from '../../backoffice/form';
import { FormCheck } from '../../backoffice/form-check';
import type { FormValues } from '../../backoffice/form-state';
import { LANGUAGE_NAMES, Section } from '../../backoffice/parts';
import { editable, type Shown } from '../../backoffice/shown';
import type { Reader, Trx } from '../../platform/db/database';
import { invalid, noLongerApplies, parseInput } from '../../platform/errors';
import { orNone } from '../../platform/optional-field';
import type { CharitySettings } from '../../platform/settings';

const PAGE = '/staff/settings/categories';
const NAME_LENGTH = { min: 1, max: 60 };

type Changes = Pick<CharitySettings, 'categories' | 'categoryDetails'>;
type Details = NonNullable<Changes['categoryDetails']>[string];

const categoryName = text(NAME_LENGTH).refine(
  (name) => name !== '__proto__',
  'Choose another name.',
);

/** Those that are offered, and then those that only activities still have. */
async function allCategories(db: Reader, { categories }: Changes): Promise<string[]> {
  const inUse = await db
    .selectFrom('activities')
    .select('category')
    .distinct()
    .orderBy('category')
    .execute();
  return [...new Set([...categories, ...inUse.map(({ category }) => category)])];
}

function detailsOf({ categoryDetails = {} }: Changes, category: string): Details | undefined {
  return Object.hasOwn(categoryDetails, category) ? categoryDetails[category] : undefined;
}

const sameBut = (all: string[], name: string): string | undefined =>
  all.find((each) => each.toLowerCase() === name.toLowerCase());

/** Undefined `details` are removed when the settings are stored. So are any in another case, which charity.json may not have. */
function withDetails(settings: Changes, category: string, details: Details | undefined): Changes {
  const others = Object.entries(settings.categoryDetails ?? {}).filter(
    ([name]) => !sameBut([name], category),
  );
  return {
    ...settings,
    categoryDetails: { ...Object.fromEntries(others), [category]: details as Details },
  };
}

export function categoryFacts(settings: Changes, category: string): Shown {
  const { picture = '', name = {} } = detailsOf(settings, category) ?? {};
  const names = TRANSLATED.map((each) =>
    editable(`name_${each}`, `In ${LANGUAGE_NAMES[each]}`, name[each] ?? ''),
  );
  return Object.assign(editable('picture', 'Picture', picture), ...names);
}

/** It also brings back one that was retired. */
export async function addCategory(
  trx: Trx,
  settings: Changes,
  values: FormValues,
): Promise<Changes> {
  const typed = parseInput(z.object({ category: categoryName }), values).category;
  const category = sameBut(await allCategories(trx, settings), typed) ?? typed;
  if (settings.categories.includes(category))
    throw invalid({ category: 'There is one of this name already.' });
  const describedAs = sameBut(Object.keys(settings.categoryDetails ?? {}), category) ?? category;
  const categories = [...settings.categories, category];
  return withDetails({ ...settings, categories }, category, detailsOf(settings, describedAs));
}

export async function editCategory(
  trx: Trx,
  settings: Changes,
  values: FormValues,
): Promise<Changes> {
  const { category } = parseInput(z.object({ category: requiredText }), values);
  const others = settings.categories.filter((each) => each !== category);
  if (others.length === settings.categories.length)
    throw noLongerApplies('This category has been renamed or removed.');
  if (values.remove) {
    if (others.length === 0)
      throw noLongerApplies('Add another category first. An activity needs one.');
    const isInUse = (await allCategories(trx, { categories: [] })).includes(category);
    return isInUse
      ? { categories: others }
      : withDetails({ ...settings, categories: others }, category, undefined);
  }
  const [form, stored] = [new FormCheck(values), detailsOf(settings, category)];
  const names = LANGUAGES.flatMap((each) => {
    const name = form.read(
      `name_${each}`,
      text({ ...NAME_LENGTH, min: 0 }).default(stored?.name?.[each] ?? ''),
    );
    return name ? [[each, name]] : [];
  });
  const picture = form.read('picture', orNone(oneOf(CATEGORY_PICTURES)));
  const details = {
    picture: picture === undefined ? stored?.picture : (picture ?? undefined),
    name: Object.fromEntries(names),
  };
  return withDetails(settings, category, form.finish<Details>(details));
}

/** Its activities go with it, and so the past figures. With the name of another, the two become one. */
export async function renameCategory(
  trx: Trx,
  settings: Changes,
  values: FormValues,
): Promise<Changes> {
  const { from, to: typed } = parseInput(
    z.object({ from: requiredText, to: categoryName }),
    values,
  );
  const all = await allCategories(trx, settings);
  if (!all.includes(from)) throw invalid({ from: 'There is no such category.' });
  const to =
    sameBut(
      all.filter((each) => each !== from),
      typed,
    ) ?? typed;
  if (to === from) throw invalid({ to: 'This is its name already.' });
  await trx
    .updateTable('activities')
    .set((eb) => ({ category: to, version: eb('version', '+', 1) }))
    .where('category', '=', from)
    .execute();
  // One with no picture is drawn by its name, which is about to change.
  const picture = CATEGORY_PICTURES.find((each) => each === from.toLowerCase());
  const { name: { en: _en, ...names } = {}, ...rest } = detailsOf(settings, from) ?? {};
  const details = all.includes(to) ? detailsOf(settings, to) : { picture, ...rest, name: names };
  const categories = [...new Set(settings.categories.map((each) => (each === from ? to : each)))];
  return withDetails(withDetails({ ...settings, categories }, from, undefined), to, details);
}

export async function categorySections(db: Reader, settings: Changes): Promise<ReactElement> {
  const all = await allCategories(db, settings);
  const retired = all.filter((each) => !settings.categories.includes(each));
  return (
    <>
      <Section title="Categories of activities">
        <div className="setting-list">
          {settings.categories.map((category, at) => (
            <Confirm
              key={category}
              summary={category}
              action={`${PAGE}/edit?at=${at}`}
              button="Save"
              tone="outline"
              shown={categoryFacts(settings, category)}
              otherButtons={
                <button className="danger" name="remove" value="on">
                  Stop offering it
                </button>
              }
            >
              <input type="hidden" name="category" value={category} />
              <Select
                name="picture"
                label="Picture"
                options={['', ...CATEGORY_PICTURES]}
                hint="Left empty, it is the picture of the same name, or else a flower."
              />
              <div className="details-grid">
                {TRANSLATED.map((each) => (
                  <Input
                    key={each}
                    name={`name_${each}`}
                    label={`In ${LANGUAGE_NAMES[each]}`}
                    lang={each}
                  />
                ))}
              </div>
            </Confirm>
          ))}
          <Confirm summary="Add a category" action={PAGE} button="Add it" tone="outline">
            <Input name="category" label="Name, in English" required />
          </Confirm>
        </div>
        {retired.length > 0 && (
          <p className="quiet">
            {`Retired, and kept by their activities: ${retired.join(', ')}. Add one by its name to offer it again.`}
          </p>
        )}
      </Section>
      <Section title="Rename a category">
        <Form action={`${PAGE}/rename`} button="Rename" tone="outline">
          <div className="grid">
            <Select name="from" label="Category" options={all} />
            <Input name="to" label="New name" required />
          </div>
          <p className="quiet">
            Its activities and past figures go with it. If you give it the name of another, the two
            become one for good.
          </p>
        </Form>
      </Section>
    </>
  );
}
