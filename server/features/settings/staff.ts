import type { FastifyInstance } from 'fastify';

import { type StaffAction, staffAction } from '../../backoffice/action';
import { firstValue, type FormValues } from '../../backoffice/form-state';
import { show } from '../../backoffice/render';
import type { Shown } from '../../backoffice/shown';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db/database';
import { saveHubFacts } from '../../platform/db/hub-facts';
import { invalid, noLongerApplies } from '../../platform/errors';
import { ADMIN, CASEWORKER } from '../../platform/http/route-options';
import { type Logo, makeLogo } from '../../platform/images';
import { followSettings, readSettings, saveSettings } from '../../platform/live-settings';
import { sendTestMail } from '../../platform/mail';
import { charityFields, type CharitySettings } from '../../platform/settings';
import { addCategory, categoryFacts, editCategory, renameCategory } from './categories';
import { changeList, HELPLINES, itemFacts, SAVED_REPLIES } from './lists';
import { LOGO_MB, savedRepliesPage, settingsPage } from './page';
import { controlsIn } from './plain-settings';
import { factsOf, readControls } from './reading';

const SAVED = { name: 'settings.edit', says: 'Saved.' };

type Changes = Partial<CharitySettings>;

interface Editing {
  /** The tab to come back to. */
  tab(values: FormValues): string;
  shown?(settings: CharitySettings, values: FormValues): Shown;
  change(trx: Trx, settings: CharitySettings, values: FormValues): Changes | Promise<Changes>;
}

async function readLogoForm(values: FormValues): Promise<Logo | null> {
  if (values.remove) return null;
  const picture = firstValue(values, '_picture');
  if (!picture) throw invalid({ logo: `Choose a picture of up to ${LOGO_MB} MB.` });
  return makeLogo(Buffer.from(picture, 'base64')).catch(() => {
    throw invalid({ logo: 'This file is not a picture that can be read.' });
  });
}

export function settingsPages(staff: FastifyInstance, ctx: Context): void {
  staff.get('/settings', ADMIN, async (_request, reply) => show(reply, await settingsPage(ctx)));
  staff.get('/saved-replies', CASEWORKER, async (_request, reply) =>
    show(reply, await savedRepliesPage(ctx)),
  );

  /** This server takes the change before it answers. The others do within seconds. */
  const thenTo = async (address: string): Promise<string> => (await followSettings(ctx), address);
  const onThePage = {
    access: 'admin',
    outcome: SAVED,
    page: () => settingsPage(ctx),
  } satisfies Partial<StaffAction>;

  function editing(
    path: string,
    { tab, shown, change }: Editing,
    own?: Partial<StaffAction>,
  ): void {
    staffAction(staff, ctx, path, {
      ...onThePage,
      shown: shown && (async (db, _id, values) => shown(await readSettings(db), values)),
      async run(trx, { values }) {
        const before = await readSettings(trx);
        const changes = await change(trx, before, values);
        await saveSettings(trx, changes);
        const keys = Object.keys(changes) as (keyof Changes)[];
        return {
          summary: keys
            .filter((key) => JSON.stringify(changes[key]) !== JSON.stringify(before[key]))
            .join(', '),
        };
      },
      next: (_id, { values }) => thenTo(`/staff/settings${tab(values)}`),
      ...own,
    });
  }

  editing('/settings', {
    tab: ({ section }) => (/^[a-z]+$/.test(String(section ?? '')) ? `#${section}` : ''),
    shown: (settings, values) => factsOf(controlsIn(firstValue(values, 'section')), settings),
    change(_trx, settings, values) {
      if (values.timeZone !== undefined && values.timeZone !== settings.timeZone)
        throw invalid({ timeZone: 'Change the time zone in charity.json.' });
      return readControls(controlsIn(), values, settings, charityFields.strip());
    },
  });

  for (const list of [HELPLINES, SAVED_REPLIES]) {
    const ofReplies: Partial<StaffAction> = {
      access: 'caseworker',
      next: () => thenTo('/staff/saved-replies'),
      page: () => savedRepliesPage(ctx),
    };
    editing(
      list.path,
      {
        tab: () => '#help',
        shown: (settings, values) => itemFacts(list, settings, values),
        change: (_trx, settings, values) => changeList(list, settings, values),
      },
      list === SAVED_REPLIES ? ofReplies : undefined,
    );
  }

  const tab = (): string => '#categories';
  editing('/settings/categories', { tab, change: addCategory });
  editing('/settings/categories/rename', { tab, change: renameCategory });
  editing('/settings/categories/edit', {
    tab,
    shown: (settings, values) => categoryFacts(settings, firstValue(values, 'category') ?? ''),
    change: editCategory,
  });

  staffAction(staff, ctx, '/settings/logo', {
    ...onThePage,
    maxUploadBytes: LOGO_MB * 1e6,
    upload: async (file) => ({ _picture: file === 'tooLarge' ? '' : file.toString('base64') }),
    prepare: ({ values }) => readLogoForm(values),
    async run(trx, _posted, logo) {
      await saveSettings(trx, { logo: undefined }, logo);
      return { summary: 'logo' };
    },
    next: () => thenTo('/staff/settings'),
  });

  staffAction(staff, ctx, '/settings/test-mail', {
    ...onThePage,
    outcome: {
      name: 'settings.testMail',
      says: 'The mail server has taken it. Check that it arrives, and not as spam.',
    },
    prepare: () =>
      sendTestMail(ctx, ctx.charity.dutyEmail).catch(({ message }: Error) => {
        throw noLongerApplies(`${message} Tell whoever runs the server.`);
      }),
    run: (trx) => saveHubFacts(trx, { testMailAt: ctx.now() }),
    next: () => '/staff/settings#help',
  });
}
