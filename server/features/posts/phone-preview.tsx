import type { ReactElement } from 'react';

import { type Language, LANGUAGES } from '@contract/languages';
import { photoPath } from '@contract/pictures';
import type { Post } from '@contract/posts';
import { translated, type Translations } from '@contract/translations';

import { firstValue, type FormValues } from '../../backoffice/form-state';
import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { translationFields } from '../listings/words';

type Words = Pick<Post, 'title' | 'body' | 'translations' | 'pictureId'>;

/** Unchecked, so that a form can be previewed before it is complete. */
export function typedWords(values: FormValues): Words {
  const typed = (name: string): string => firstValue(values, name)?.trim() ?? '';
  const translations: Translations = {};
  for (const { language, part, name } of translationFields('body'))
    if (typed(name)) translations[language] = { ...translations[language], [part]: typed(name) };
  const pictureId = values.removePhoto ? undefined : typed('pictureId');
  return { title: typed('title'), body: typed('body'), translations, pictureId };
}

export function languagesOf({ translations }: Words): Language[] {
  return LANGUAGES.filter((language) => language === 'en' || translations?.[language]);
}

export function PhonePreview({ post }: { post: Words & Pick<Post, 'kind'> }): ReactElement {
  const languages = languagesOf(post);
  const others = LANGUAGES.filter((each) => !languages.includes(each)).map(
    (each) => LANGUAGE_NAMES[each],
  );
  return (
    <>
      <div className="phones">
        {languages.map((language) => {
          const { title, body, pictureId } = translated(post, language);
          return (
            <figure key={language}>
              <figcaption>{LANGUAGE_NAMES[language]}</figcaption>
              <div
                className="phone"
                lang={language}
                tabIndex={0}
                role="region"
                aria-label={`On a phone, in ${LANGUAGE_NAMES[language]}`}
              >
                {pictureId && (
                  <img src={`/api${photoPath(encodeURIComponent(pictureId), 'cover')}`} alt="" />
                )}
                <strong>{title}</strong>
                <p className="prose">{body}</p>
                {post.kind === 'Guide' && (
                  <span className="ask" lang="en">
                    Ask us
                  </span>
                )}
              </div>
            </figure>
          );
        })}
      </div>
      {others.length > 0 && (
        <p className="quiet">{`Shown in English to readers of: ${others.join(', ')}.`}</p>
      )}
    </>
  );
}
