import { type ReactElement, use } from 'react';

import { anyText } from '@contract/fields';
import { photoPath } from '@contract/pictures';

import type { StaffAction } from '../../backoffice/action';
import { Checkbox, Hidden, Input } from '../../backoffice/fields';
import { FormCheck } from '../../backoffice/form-check';
import { CurrentForm, firstValue } from '../../backoffice/form-state';
import { editable, type Shown } from '../../backoffice/shown';
import type { Context } from '../../platform/context';
import { MAX_PHOTO_MB, UnusableImage } from '../../platform/images';
import { storePhoto } from './service';

/** Turns the form's file into a stored picture. If it cannot be one, the form is refused with the cause. */
export function photoUpload(ctx: Context): NonNullable<StaffAction['upload']> {
  return async (file) => {
    try {
      if (file === 'tooLarge')
        throw new UnusableImage(`This file is too large: the limit is ${MAX_PHOTO_MB} MB.`);
      return { pictureId: await storePhoto(ctx, file), photo: '', removePhoto: '' };
    } catch (error) {
      if (error instanceof UnusableImage) return { photo: '', _photoProblem: error.message };
      throw error;
    }
  };
}

/** A post without the field keeps the photo that is stored. */
export function readPhoto(form: FormCheck, stored: string | undefined): string | null {
  const problem = firstValue(form.values, '_photoProblem');
  if (problem) form.refuse('photo', problem);
  if (form.values.removePhoto) return null;
  return form.read('pictureId', anyText.default(stored ?? '')) || null;
}

export function photoFact(pictureId: string | undefined): Shown {
  return editable('pictureId', 'Cover photo', pictureId ? 'A new photo' : 'None', pictureId ?? '');
}

export function PhotoField(): ReactElement {
  const { values, errors } = use(CurrentForm);
  const pictureId = firstValue(values, 'pictureId');
  // A browser cannot be given its file back, and none is stored for someone who is signed out.
  const lost = firstValue(values, 'photo');
  return (
    <>
      <Hidden name="pictureId" />
      {pictureId && (
        <div className="photo">
          <img
            src={`/api${photoPath(encodeURIComponent(pictureId), 'cover')}`}
            alt="The cover photo"
            width={240}
            height={135}
          />
          <Checkbox name="removePhoto" label="Remove this photo" />
        </div>
      )}
      <CurrentForm
        value={{ values: {}, errors: lost ? { photo: `Choose ${lost} again.` } : errors }}
      >
        <Input
          name="photo"
          label={pictureId ? 'Another cover photo' : 'Cover photo'}
          type="file"
          accept="image/jpeg,image/png,image/webp"
          hint={`Optional, up to ${MAX_PHOTO_MB} MB. Anyone can see it, so ask whoever is in it. Its place and camera details are removed.`}
        />
      </CurrentForm>
    </>
  );
}
