import { randomUUID } from 'node:crypto';

import { DateTime } from 'luxon';

import { pageWithForm } from './form-pages';
import { fieldsOf, findForm, wordsOf } from './forms';

export const PASSWORD = 'correct horse 1';
export const PIN = '2580';
export const MINUTE = 60_000;
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

export const CHARITY = {
  name: 'Sample Charity',
  timeZone: 'Asia/Singapore',
  currency: 'SGD',
  emergencyNumber: '999',
  dutyEmail: 'duty@example.org',
  accountDeletionUrl: 'https://example.org/delete-account',
  termsUrl: 'https://example.org/member-terms',
  privacyUrl: 'https://example.org/privacy',
  categories: ['Social', 'Sport'],
  benefits: { en: ['Members-only outings'] },
  staffTwoStep: false,
};

export const APPLICATION = {
  dateOfBirth: '1990-04-15',
  employerDistrict: 'Tampines',
  permitLast4: '567A',
  emergencyName: 'Sample Contact',
  emergencyPhone: '+6500000001',
  agreeToTerms: true,
};

export const TICKET = {
  category: 'Employment',
  subject: 'My salary is late',
  description: 'I was not paid last month.',
  urgency: 'Normal',
};

export function registration(overrides = {}) {
  return {
    fullName: 'Sample Worker',
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
    phone: '+6500000000',
    nationality: 'Filipino',
    language: 'en',
    consent: true,
    ...overrides,
  };
}

/** Gives the id at the end of the redirect with which a staff form succeeds. */
function successOf(path, { status, location, text }) {
  if (status !== 303 || location === '/staff/login') throw new Error(`${path}: ${status} ${text}`);
  return location.split('/').at(-1);
}

/**
 * Talks to a running server over HTTP, as the app and a staff member's browser do. `ask` runs SQL on
 * its database, only to learn on which page a form is.
 */
export function clientFor(url, now = Date.now, ask?) {
  async function send(method, path, headers, body?) {
    const response = await fetch(url + path, { method, headers, body, redirect: 'manual' });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = new TextDecoder().decode(bytes);
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      location: response.headers.get('location'),
      text,
      bytes,
      body: isJson && text ? JSON.parse(text) : undefined,
    };
  }

  function caller(token: () => string | undefined) {
    const call =
      (method) =>
      (path, body?, headers = {}) =>
        send(
          method,
          `/api${path}`,
          {
            ...(body !== undefined && { 'content-type': 'application/json' }),
            ...(token() && { authorization: `Bearer ${token()}` }),
            ...headers,
          },
          Buffer.isBuffer(body) ? body : JSON.stringify(body),
        );
    return {
      get: call('GET'),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    };
  }
  const guest = caller(() => undefined);

  async function worker(overrides = {}) {
    const details = registration(overrides);
    const { status, body } = await guest.post('/auth/register', details);
    if (status !== 201) throw new Error(`Could not register: ${JSON.stringify(body)}`);
    const self = {
      ...body.profile,
      accessToken: body.accessToken,
      refreshToken: body.refreshToken,
      ...caller(() => self.accessToken),
      notices: async () => (await self.get('/me/notices')).body,
      /** Gives the headers that open Support. */
      unlock: async (pin = PIN) => ({
        'support-token': (await self.post('/me/pin/unlock', { pin })).body.supportToken,
      }),
      /** Registers a phone of hers for pushes. */
      async allowPush(token = `ExponentPushToken[${randomUUID()}]`) {
        const answer = await self.post('/me/push-token', { token });
        if (answer.status !== 204) throw new Error(`Could not register: ${answer.text}`);
        return Object.assign(self, { token });
      },
      /** For after the clock has moved past her tokens' life. */
      async signInAgain() {
        const again = await guest.post('/auth/login', { email: self.email, password: PASSWORD });
        self.accessToken = again.body.accessToken;
      },
    };
    return self;
  }

  /** A time as staff type it, `offset` milliseconds from now. */
  const typed = (offset) =>
    DateTime.fromMillis(now() + offset, { zone: CHARITY.timeZone }).toFormat("yyyy-MM-dd'T'HH:mm");

  function activityForm({ startsIn = 3 * DAY, ...fields } = {}) {
    return {
      title: 'Sample activity',
      category: 'Social',
      description: 'Sample description',
      startAt: typed(startsIn),
      endAt: typed(startsIn + 2 * HOUR),
      venue: 'Hall',
      capacity: '20',
      fee: '0',
      ...fields,
    };
  }

  function courseForm({ startsIn = 3 * DAY, ...fields } = {}) {
    return {
      title: 'Sample course',
      description: 'Sample description',
      capacity: '2',
      sessionStartAt: [typed(startsIn), typed(startsIn + 7 * DAY)],
      sessionEndAt: [typed(startsIn + HOUR), typed(startsIn + 7 * DAY + HOUR)],
      sessionVenue: ['Room 1', 'Room 2'],
      ...fields,
    };
  }

  /** `address` is where a trusted proxy says that the browser is. */
  function browser(origin = url, address = '127.0.0.1') {
    const cookies = new Map();
    async function visit(method, path, headers?, body?) {
      const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
      const answer = await send(
        method,
        path,
        { cookie, 'x-forwarded-for': self.address, ...headers },
        body,
      );
      for (const line of answer.headers.getSetCookie()) {
        const [, name, value] = /^(.*?)=(.*?);/.exec(line);
        if (value) cookies.set(name, value);
        else cookies.delete(name);
      }
      return answer;
    }

    /** Opens the page that holds the form, and fills it in. */
    async function fillIn(path, typed) {
      const page = await pageWithForm(path, typed, ask);
      const { status, text } = await self.get(page);
      const form = findForm(text, path, typed);
      if (!form) throw new Error(`${page} (${status}) has no form for ${path}: ${wordsOf(text)}`);
      return { address: form.address, fields: { ...form.fields, ...typed } };
    }

    /** Sends a form again, as a double click does, which must lead where `answer` did. */
    async function confirmSuccess({ address, fields }, answer) {
      const id = successOf(address, answer);
      const cookiesBefore = [...cookies];
      const again = await self.postBare(address, fields);
      if (again.location !== answer.location)
        throw new Error(`${address}, sent twice: ${again.status} ${again.location ?? again.text}`);
      // The next page is to say what the first one did.
      for (const [name, value] of cookiesBefore) cookies.set(name, value);
      return id;
    }

    const self = {
      cookies,
      address,
      visit,
      get: (path) => visit('GET', `/staff${path}`),
      /** Posts the form as its page draws it, with `typed` filled in. Fails if it is not there. */
      async post(path, typed = {}, headers?) {
        const form = await fillIn(path, typed);
        return self.postBare(form.address, form.fields, headers);
      },
      /** Posts these fields alone, as a script does, which skips the repeat and stale checks. */
      postBare(path, fields = {}, headers: object = { origin }) {
        const pairs = Object.entries(fields).flatMap(([name, values]) =>
          [values].flat().map((value) => [name, String(value)]),
        );
        return visit(
          'POST',
          `/staff${path}`,
          { 'content-type': 'application/x-www-form-urlencoded', ...headers },
          String(new URLSearchParams(pairs)),
        );
      },
      /** As `post`, for a form with a file. */
      async upload(path, typed, ...file) {
        const form = await fillIn(path, typed);
        return self.uploadBare(form.address, form.fields, ...file);
      },
      uploadBare(path, fields, bytes, name = 'photo.jpg', fileField = 'photo') {
        const body = new FormData();
        body.append(fileField, new Blob([bytes]), name);
        for (const [field, values] of Object.entries(fields))
          if (field !== fileField) for (const value of [values].flat()) body.append(field, value);
        return visit('POST', `/staff${path}`, { origin }, body);
      },
      signIn: (email, password = PASSWORD) => self.postBare('/login', { email, password }),
      /** The form with this action on a page that was given, ready to be filled in and sent. */
      formIn({ text }, action) {
        const fields = fieldsOf(text, action);
        return {
          fields,
          send: (typed = {}, button = action) => self.postBare(button, { ...fields, ...typed }),
        };
      },
      form: async (page, action = page) => self.formIn(await self.get(page), action),
      /** Follows an answer that must be a redirect. */
      follow: ({ location }) => self.get(location.replace('/staff', '')),
      /** As `post`, but twice, and it must succeed. Gives the id at the end of its redirect. */
      async must(path, typed = {}) {
        const form = await fillIn(path, typed);
        return confirmSuccess(form, await self.postBare(form.address, form.fields));
      },
      /** As `postBare`, and it must succeed. */
      mustBare: async (path, fields = {}) => successOf(path, await self.postBare(path, fields)),
      activity: (fields = {}) => self.must('/activities', activityForm(fields)),
      course: (fields = {}) => self.must('/courses', courseForm(fields)),
      /** Asked whether she is someone who is here already, it says that she is not. */
      async addPerson(fields = {}) {
        const typed = { fullName: 'Sample Visitor', phone: '+6580000001', ...fields };
        const form = await fillIn('/people', typed);
        let answer = await self.postBare(form.address, form.fields);
        if (answer.status === 409) {
          form.fields = fieldsOf(answer.text, form.address);
          answer = await self.postBare(form.address, form.fields);
        }
        return confirmSuccess(form, answer);
      },
      codeFor: async (id) =>
        /id="code"[^>]*>([^<]+)/.exec((await self.post(`/people/${id}/code`)).text)[1],
      /** Uploads a spreadsheet, and gives its preview. */
      preview: (bytes) => self.upload('/import', {}, bytes, 'members.csv', 'file'),
      /** Uploads a spreadsheet and imports it. Gives the page that follows. */
      async import(bytes, typed = {}) {
        const answer = await self.formIn(await self.preview(bytes), '/import').send(typed);
        return answer.location ? self.follow(answer) : answer;
      },
      async admit(person, fields = {}) {
        await person.post('/me/membership', APPLICATION);
        await self.must(`/people/${person.id}/approve`, fields);
      },
    };
    return self;
  }

  return { url, send, guest, worker, browser, typed, activityForm, courseForm };
}
