const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#x27;': "'", '&amp;': '&' };

const decode = (html) => html.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);

/** What a browser would post from the form with this action, in a page as React writes it. */
export function fieldsOf(html, action) {
  const form = html
    .split('<form')
    .find(
      (part) =>
        /^[^>]*method="post"/.test(part) && part.split('>')[0].includes(`action="/staff${action}"`),
    );
  if (!form) throw new Error(`The page has no form for ${action}: ${html}`);
  const fields = {};
  const controls = /<input([^>]*)>|<(textarea|select)([^>]*)>(.*?)<\/\2>/gs;
  for (const [, input, tag, opening, content] of form.split('</form>')[0].matchAll(controls)) {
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

/** A page's words, without its markup or what is in its fields. */
export function wordsOf(html) {
  return decode(html.replace(/<textarea.*?<\/textarea>|<[^>]+>/gs, ' ').replace(/\s+/g, ' '));
}
