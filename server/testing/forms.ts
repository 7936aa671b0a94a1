const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#x27;': "'", '&amp;': '&' };

const decode = (html) => html.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);

/** A page without its random ids and form keys, which can spell any short word or number. */
export const withoutIds = (html) =>
  html.replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|"[\w-]{43}"|name="_[\w-]{8}"/g, ' ');

/** The fields by which the forms of a list tell their rows apart. */
const ROW_FIELDS = ['profileId', 'recordId', 'enrollmentId'];

/** The markup of each form that posts, in a page as React writes it. */
const formsIn = (html) => html.match(/<form[^>]*method="post".*?<\/form>/gs) ?? [];

const actionOf = (form) => /action="\/staff([^"]*)"/.exec(form)[1];

/** What a browser would post from this form. */
function valuesIn(form) {
  const fields = {};
  const controls = /<input([^>]*)>|<(textarea|select)([^>]*)>(.*?)<\/\2>/gs;
  for (const [, input, tag, opening, content] of form.matchAll(controls)) {
    const attribute = (name) => new RegExp(` ${name}="(.*?)"`, 's').exec(input ?? opening)?.[1];
    const isBox = /checkbox|radio/.test(attribute('type'));
    if ((isBox && attribute('checked') === undefined) || attribute('disabled') === '') continue;
    const option =
      tag === 'select' &&
      (/value="([^"]*)" selected/.exec(content) ?? /value="(.*?)"/.exec(content));
    const value = decode(
      isBox
        ? (attribute('value') ?? 'on')
        : option
          ? option[1]
          : (content ?? attribute('value') ?? ''),
    );
    const name = attribute('name');
    fields[name] = name in fields ? [fields[name], value].flat() : value;
  }
  return fields;
}

/** What a browser would post from the form with this action. */
export function fieldsOf(html, action) {
  const form = formsIn(html).find((each) => actionOf(each) === action);
  if (!form) throw new Error(`The page has no form for ${action}: ${html}`);
  return valuesIn(form);
}

/** The form that posts to `path`, by itself or by one of its buttons, in the row that `typed` names. */
export function findForm(html, path, typed) {
  const rows = ROW_FIELDS.flatMap((name) => typed[name] ?? []);
  for (const form of formsIn(html)) {
    const address = [...form.matchAll(/action="\/staff([^"#]*)/gi)]
      .map(([, each]) => decode(each))
      .find((each) => each.split('?')[0] === path);
    const isItsRow =
      rows.length > 0 ? rows.every((id) => form.includes(`value="${id}"`)) : address === path;
    if (address && isItsRow) return { address, fields: valuesIn(form) };
  }
}

/** A page's words, without its markup or what is in its fields. */
export function wordsOf(html) {
  return decode(html.replace(/<textarea.*?<\/textarea>|<[^>]+>/gs, ' ').replace(/\s+/g, ' '));
}
