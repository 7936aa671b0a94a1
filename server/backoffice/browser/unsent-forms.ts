// What is entered in one form of a page must survive the sending of another. A file cannot be
// carried to a new page, so the answer is fetched, and takes this page's place.

import { submitterOf } from './submitter';

type Control = HTMLInputElement | HTMLTextAreaElement | HTMLSelectElement;

interface Unsent {
  forms: HTMLFormElement[];
  /** Of the page that they were on. */
  heading: string;
  /** Whoever typed them. Nobody else is shown them. */
  staffId: string | undefined;
}

function headingOf(page: Document): string {
  return page.querySelector('h1')?.textContent ?? '';
}

function controlsOf(form: HTMLFormElement): Control[] {
  return [...form.querySelectorAll<Control>('input, textarea, select')].filter(
    ({ name }) => !name.startsWith('_'),
  );
}

function isBox(control: Control): control is HTMLInputElement {
  return control.type === 'checkbox' || control.type === 'radio';
}

/** As the server drew it. */
function drawn(control: Control): string | boolean | undefined {
  if (!(control instanceof HTMLSelectElement))
    return isBox(control) ? control.defaultChecked : control.defaultValue;
  const options = [...control.options];
  return (options.find((option) => option.defaultSelected) ?? options[0])?.value;
}

function isEdited(control: Control): boolean {
  return (isBox(control) ? control.checked : control.value) !== drawn(control);
}

/** One that came back holds what was typed as if it had been drawn so. */
function isReturned(form: HTMLFormElement): boolean {
  return form.hasAttribute('data-returned');
}

function isUnsent(form: HTMLFormElement): boolean {
  const isFilled = (control: Control): boolean => control.type !== 'hidden' && control.value !== '';
  return form.method === 'post' && controlsOf(form).some(isReturned(form) ? isFilled : isEdited);
}

/** False if the new form has other rows, or other values where these were edited. */
function copyEdits(old: HTMLFormElement, fresh: HTMLFormElement): boolean {
  const [from, to] = [controlsOf(old), controlsOf(fresh)];
  const fits = (control: Control, index: number): boolean => {
    const twin = to[index];
    const mustAgree = control.type === 'hidden' || isEdited(control);
    return twin?.name === control.name && (!mustAgree || drawn(twin) === drawn(control));
  };
  // One whose answer was lost keeps its key, so that sending it again does nothing twice.
  if (old.querySelector('.unanswered')) return false;
  if (isReturned(old) || from.length !== to.length || !from.every(fits)) return false;
  from.forEach((control, index) => {
    if (isEdited(control)) to[index]?.replaceWith(Object.assign(control, { id: to[index].id }));
  });
  return true;
}

function element(tag: string, className: string, ...content: (Node | string)[]): HTMLElement {
  const made = Object.assign(document.createElement(tag), { className });
  made.append(...content);
  return made;
}

/** For forms that the new page does not have. */
function listTyped(forms: HTMLFormElement[], from: string): void {
  const typed = forms.flatMap((form) =>
    controlsOf(form)
      .filter((control) => !isBox(control) && !/hidden|password|file/.test(control.type))
      .filter((control) => control.value && (isReturned(form) || isEdited(control)))
      .map((control) => {
        const label = control.closest('.field')?.querySelector('label')?.textContent ?? '';
        return element('div', '', element('dt', '', label), element('dd', 'prose', control.value));
      }),
  );
  if (typed.length === 0) return;
  const where = from === headingOf(document) ? '' : ` on the page “${from}”`;
  const heading = element('h2', '', `What you typed${where}, and did not send`);
  const section = element('section', '', heading, element('dl', 'facts typed', ...typed));
  document.querySelector('main > .notice, main > .heading')?.after(section);
}

/** Where the record has changed under it, the old form stays whole, and sending it says what changed. */
function restore({ forms, heading }: Unsent): void {
  const gone = forms.filter((old) => {
    const fresh = [...document.forms].find(
      (form) => form.getAttribute('action') === old.getAttribute('action'),
    );
    if (!fresh) return true;
    if (!copyEdits(old, fresh)) fresh.replaceWith(old);
    for (const control of controlsOf(old.isConnected ? old : fresh).filter(isEdited))
      control.closest('details')?.setAttribute('open', '');
    return false;
  });
  listTyped(gone, heading);
}

async function post(form: HTMLFormElement, button: HTMLElement | null): Promise<Response> {
  const data = new FormData(form);
  if (button instanceof HTMLButtonElement && button.name) data.append(button.name, button.value);
  const isMultipart = form.enctype === 'multipart/form-data';
  return fetch(button?.getAttribute('formaction') ?? form.getAttribute('action') ?? '', {
    method: 'POST',
    body: isMultipart ? data : new URLSearchParams([...data] as string[][]),
  });
}

function sayNotSent(form: HTMLFormElement): void {
  form.querySelector('.unanswered')?.remove();
  const text =
    'The server did not answer. Nothing is lost: check the connection, and send it again.';
  const notice = element('p', 'notice danger unanswered', text);
  notice.setAttribute('role', 'alert');
  form.querySelector(':scope > .buttons')?.before(notice);
}

/** Another page gets its own place in the history, so that Back leads to this one. */
function showAddress(answer: Response, isSamePage: boolean): void {
  const url = answer.redirected ? answer.url + (isSamePage ? location.hash : '') : location.href;
  if (isSamePage) return history.replaceState(history.state, '', url);
  history.replaceState({ isSwapped: true }, '');
  history.pushState({ isSwapped: true }, '', url);
}

addEventListener('popstate', ({ state }) => state?.isSwapped && location.reload());

/** `startPage` is for the page that takes this one's place. */
export function keepUnsentForms(startPage: () => void): void {
  /** Kept while the sign-in page is shown in between. */
  let waiting: Unsent | undefined;
  let isSending = false;

  async function send(form: HTMLFormElement, button: HTMLElement | null): Promise<void> {
    const answer = await post(form, button);
    const page = new DOMParser().parseFromString(await answer.text(), 'text/html');
    if (!page.querySelector('main')) throw new Error('This is not one of our pages.');
    const [heading, staffId] = [headingOf(document), document.body.dataset.staff];
    const unsent = waiting ?? { forms: othersUnsent(form), heading, staffId };
    const isSamePage = headingOf(page) === heading;
    showAddress(answer, isSamePage);
    document.title = page.title;
    document.body.replaceWith(page.body);
    startPage();
    waiting = document.body.dataset.staff ? undefined : unsent;
    if (!waiting && document.body.dataset.staff === unsent.staffId) restore(unsent);
    if (!isSamePage || document.querySelector('main > .notice')) scrollTo(0, 0);
    document.querySelector<HTMLElement>('[autofocus]')?.focus();
  }

  const othersUnsent = (sent: HTMLFormElement): HTMLFormElement[] =>
    [...document.forms].filter((form) => form !== sent && isUnsent(form));

  addEventListener('submit', (event) => {
    const form = event.target as HTMLFormElement;
    const hasOthers = waiting !== undefined || othersUnsent(form).length > 0;
    if (!hasOthers || form.method !== 'post' || !form.closest('main')) return;
    event.preventDefault();
    if (isSending) return;
    isSending = true;
    const button = submitterOf(event);
    button?.setAttribute('aria-busy', 'true');
    void send(form, button)
      .catch(() => sayNotSent(form))
      .finally(() => {
        isSending = false;
        button?.removeAttribute('aria-busy');
      });
  });
}
