import { addStaff } from '../features/team/service';
import { PASSWORD } from './client';
import { newSubscription } from './push-service';

/** A signed-in caseworker whose address is `name@example.org`. */
export async function addCaseworker(server, name) {
  const email = `${name.toLowerCase()}@example.org`;
  const account = { email, name: `${name} Sample`, password: PASSWORD, role: 'caseworker' };
  const id = await addStaff(server.ctx.db, account);
  const browser = server.browser();
  await browser.signIn(email);
  return Object.assign(browser, { id, email });
}

/** Turns on alerts on a new phone of hers. Gives a way to take the pushes that have reached it. */
export async function turnOnAlerts(browser, push) {
  const { address, decrypt } = newSubscription();
  await browser.must('/on-call/phones', { token: address.token, ...address.keys });
  return () => {
    const hers = push.webPushes.filter(({ token }) => token === address.token);
    push.webPushes = push.webPushes.filter((each) => !hers.includes(each));
    return hers.map(decrypt);
  };
}

/** The paths of the cases that a staff page links to, in order. */
export async function casesOn(browser, page) {
  const links = (await browser.get(page)).text.matchAll(/href="\/staff(\/tickets\/[\w-]{36})"/g);
  return [...links].map(([, path]) => path);
}
