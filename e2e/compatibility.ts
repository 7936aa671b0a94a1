import { createRequire } from 'node:module';

import { parse, tokenizer } from 'acorn';

import { OLDEST } from '../scripts/oldest-browsers';

// What the oldest browsers lack, by MDN's compatibility data.

const data = createRequire(__filename)('@mdn/browser-compat-data');
const BROWSERS = { chrome_android: OLDEST.chrome, safari_ios: OLDEST.safari };

function isLacking(feature): boolean {
  const support = feature?.__compat?.support;
  const has = ([browser, oldest]) =>
    [support[browser]]
      .flat()
      .some(
        ({ version_added: since, prefix, alternative_name: other, flags }) =>
          since && !prefix && !other && !flags && parseFloat(since.replace('≤', '')) <= oldest,
      );
  return Boolean(support) && !Object.entries(BROWSERS).every(has);
}

const FEATURES = Object.entries({ ...data.javascript.builtins, ...data.api }).flatMap(
  ([owner, feature]) => [
    { owner: 'window', name: owner, isLacking: isLacking(feature) },
    ...Object.entries(isLacking(feature) ? {} : feature).map(([name, member]) => ({
      owner,
      name: name.replace('_static', ''),
      isLacking: isLacking(member),
    })),
  ],
);
const LACKING = FEATURES.filter((feature) => feature.isLacking);
const QUALIFIED = new Set(LACKING.map(({ owner, name }) => `${owner}.${name}`));
const PRESENT = new Set(FEATURES.filter((feature) => !feature.isLacking).map(({ name }) => name));
/** A name that no older feature shares. */
const ONLY_LACKING = new Set(LACKING.map(({ name }) => name).filter((name) => !PRESENT.has(name)));

/** Syntax that they cannot parse, and each call or global that is named like something they lack. */
export function tooNewInScript(code: string): string[] {
  // Both have class fields, and nothing else of ES2022.
  const tree = JSON.stringify(parse(code, { ecmaVersion: 2022 }), (_key, value) =>
    typeof value === 'bigint' ? 0 : value,
  );
  const found = new Set<string>();
  if (tree.includes('"type":"StaticBlock"')) found.add('a static block');
  if (tree.includes('"left":{"type":"PrivateIdentifier"')) found.add('#name in');
  if (/"flags":"\w*d/.test(tree)) found.add('a pattern with indices');
  if (/\(\?<[=!]/.test(code)) found.add('a lookbehind');
  const words = [...tokenizer(code, { ecmaVersion: 2022 })].map(({ type, value }) =>
    type.label === 'name' ? value : type.label,
  );
  words.forEach((word, index) => {
    const [owner, before, after] = [words[index - 2], words[index - 1], words[index + 1]];
    const isMember = before === '.' || before === '?.';
    if (isMember && QUALIFIED.has(`${owner}.${word}`)) found.add(`${owner}.${word}`);
    else if (isMember && after === '(' && ONLY_LACKING.has(word)) found.add(word);
    else if (!isMember && (after === '(' || after === '.')) {
      if (QUALIFIED.has(`window.${word}`) || QUALIFIED.has(`Window.${word}`)) found.add(word);
    }
  });
  return [...found];
}

/** The properties, pseudo-classes and media queries that they lack. */
export function tooNewInStyle(css: string): string[] {
  const named = (pattern: RegExp, features) =>
    [...css.matchAll(pattern)].map(([, name]) => name).filter((name) => isLacking(features[name]));
  return [
    ...new Set([
      ...named(/[{;"]\s*([a-z][a-z-]*):/g, data.css.properties),
      ...named(/:([a-z][a-z-]*)(?=[^;{}]*\{)/g, data.css.selectors).map((name) => `:${name}`),
      ...(css.match(/@media[^{]*[<>][^{]*/g) ?? []),
    ]),
  ];
}

/** Runs in the page. */
function takeAway(features): void {
  for (const { owner, name } of features) {
    const holder = owner === 'window' || owner === 'Window' ? window : window[owner];
    for (const object of [holder, holder?.prototype])
      if (object) Reflect.deleteProperty(object, name);
  }
}

/** Makes Chromium lack all that either of them lacks. */
export function asOldestBrowser(page): Promise<void> {
  // Safari 15 has it, but not for a button.
  return page.addInitScript(takeAway, [...LACKING, { owner: 'SubmitEvent', name: 'submitter' }]);
}
