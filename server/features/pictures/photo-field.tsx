import { type ReactElement, use } from 'react';

import { anyText } from '@contract/fields';
import { photoPath } from '@contract/pictures';

import type { StaffAction } from '../../backoffice/action';
import { Checkbox, Hidden, Input } from '../../backoffice/fields';
import { FormCheck } from '../../backoffice/form-check';
import { CurrentForm, firstValue } from '../../backoffice/form-state';
import { editable, type Shown } from '../../backoffice/shown';
import type { Context } from '../../platform/context';
import { UnusableFile } from '../../platform/errors';
import { MAX_PHOTO_MB } from '../../platform/images';
import { storePhoto } from './service';

/** Turns the form's file into a stored picture. If it cannot be one, the form is refused with the cause. */
export function photoUpload(
  store: (photo: Buffer, recordId: string) => Promise<string>,
): NonNullable<StaffAction['upload']> {
  return async (file, id) => {
    try {
      if (file === 'tooLarge')
        throw new UnusableFile(`This file is too large: the limit is ${MAX_PHOTO_MB} MB.`);
      return { pictureId: await store(file, id), photo: '', removePhoto: '' };
    } catch (error) {
      if (error instanceof UnusableFile) return { photo: '', _photoProblem: error.message };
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

export function coverUpload(ctx: Context): NonNullable<StaffAction['upload']> {
  return photoUpload((photo) => storePhoto(ctx, photo));
}

export function CoverField(): ReactElement {
  return (
    <PhotoField
      label="Cover photo"
      hint="Anyone can see it, so ask whoever is in it."
      addressOf={(id) => `/api${photoPath(id, 'cover')}`}
    />
  );
}

interface Props {
  label: string;
  hint: string;
  addressOf(pictureId: string): string;
}

export function PhotoField({ label, hint, addressOf }: Props): ReactElement {
  const { values, errors } = use(CurrentForm);
  const pictureId = firstValue(values, 'pictureId');
  // A browser cannot be given its file back, and none is stored while she is signed out or the server is busy.
  const lost = firstValue(values, 'photo');
  return (
    <>
      <Hidden name="pictureId" />
      {pictureId && (
        <div className="photo">
          <img src={addressOf(encodeURIComponent(pictureId))} alt={label} width={240} />
          <Checkbox name="removePhoto" label="Remove this photo" />
        </div>
      )}
      <CurrentForm
        value={{ values: {}, errors: lost ? { photo: `Choose ${lost} again.` } : errors }}
      >
        <Input
          name="photo"
          label={pictureId ? `Another ${label.toLowerCase()}` : label}
          type="file"
          accept="image/jpeg,image/png,image/webp"
          hint={`Optional, up to ${MAX_PHOTO_MB} MB. ${hint} Its place and camera details are removed.`}
        />
      </CurrentForm>
    </>
  );
}
