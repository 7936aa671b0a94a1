/** For each kind of record that has no page of its own, the listing on whose page it is. */
const LISTING_OF = {
  bookings: 'select "activityId" from bookings where id',
  enrollments: 'select "courseId" from enrollments where id',
  sessions: 'select "courseId" from "courseSessions" where id',
  notices:
    'select "activityId", "courseId" from notices join events on events.id = "eventId" where notices.id',
};

/**
 * The staff page that holds the form which posts to `path`, for a test that means to type `typed`.
 * `ask` runs SQL on the hub's database, since an address names only its own record.
 */
export async function pageWithForm(path, typed, ask) {
  const [, kind, id, verb] = path.split('/');
  const record = `/${kind}/${id}`;

  async function rowOf(query, key) {
    const [row] = await ask(`${query} = '${key}'`);
    if (!row) throw new Error(`No page has a form for ${path}, as there is no record ${key}.`);
    return row;
  }

  async function listing() {
    const { activityId, courseId } = await rowOf(LISTING_OF[kind], id);
    return activityId ? `/activities/${activityId}` : `/courses/${courseId}`;
  }

  async function searchFor(profileId) {
    if (!profileId) return '';
    const her = await rowOf('select email, phone, "fullName" from profiles where id', profileId);
    return encodeURIComponent(her.email ?? her.phone ?? her.fullName);
  }

  if (/^\/(activities|courses|people|posts|tickets)$/.test(path)) return `${path}/new`;
  if (kind === 'payments') return '/cash';
  if (path === '/logout') return '/account';
  if (!id || /^(on-call|account|settings|backups|old-records)$/.test(kind)) return `/${kind}`;
  if (/^(attendance|paid|take-back|rest-absent)$/.test(verb))
    return `${kind === 'bookings' ? await listing() : record}/door`;
  if (/^(bookings|enrollments)$/.test(verb))
    return `${record}/add?door=${typed.doorId ?? ''}&q=${await searchFor(typed.profileId)}`;
  if (verb === 'join' || verb === 'person')
    return `${path}?q=${await searchFor(typed.recordId ?? typed.profileId)}`;
  return kind in LISTING_OF ? listing() : record;
}
