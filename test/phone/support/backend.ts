// Answers in the server's place, so that screens have something to show. Whether the app's calls
// and queries are right is for the tests against the emulators to say.

const documents = new Map();
/** Maps each listener to its document or collection path. */
const listeners = new Map();
const replies = {};

export const UID = 'kari';
export const EMAIL = 'kari@fjordvei.test';

export const backend = {
  /** Takes documents by path. */
  put(changes) {
    for (const [path, data] of Object.entries(changes)) documents.set(path, data);
    for (const [listener, targetPath] of listeners) {
      if (Object.keys(changes).some(path => path.startsWith(targetPath))) listener();
    }
  },
  get: path => documents.get(path),
  /** Takes results by command. */
  reply: results => Object.assign(replies, results),
  clear: () => documents.clear(),
};

function snapshotOf({ type, path, filters = [] }) {
  const metadata = { fromCache: false };
  if (type === 'document') {
    const data = documents.get(path);
    const id = path.split('/').at(-1);
    return { metadata, id, ref: { path }, exists: () => !!data, data: () => data };
  }
  const docs = [...documents]
    .filter(([key, data]) => key.replace(/\/[^/]+$/, '') === path && filters.every(f => f(data)))
    .map(([key]) => snapshotOf({ type: 'document', path: key }));
  return { metadata, docs };
}

const everything = () => () => true;
const write = async ({ path }, data) => backend.put({ [path]: { ...backend.get(path), ...data } });

/** Replaces the parts of `firebase/firestore` that need a server. */
export const firestore = {
  query: ({ path }, ...filters) => ({ path, filters }),
  where: (field, operator, value) => data =>
    !['==', 'in'].includes(operator) || [value].flat().includes(data[field]),
  and:
    (...filters) =>
    data =>
      filters.every(filter => filter(data)),
  or:
    (...filters) =>
    data =>
      filters.some(filter => filter(data)),
  orderBy: everything,
  limit: everything,
  getDocsFromServer: async target => snapshotOf(target),
  setDoc: write,
  updateDoc: write,
  onSnapshot(target, _options, onNext) {
    const listener = () => listeners.has(listener) && onNext(snapshotOf(target));
    listeners.set(listener, target.path);
    void Promise.resolve().then(listener);
    return () => listeners.delete(listener);
  },
};

function createReply(endpoint, body) {
  if (endpoint === 'accounts:signInWithPassword') {
    const claims = btoa(JSON.stringify({ iat: 0, exp: 3600 }));
    return { localId: UID, idToken: `e30.${claims}.`, refreshToken: 'refresh', expiresIn: '3600' };
  }
  if (endpoint === 'accounts:lookup') {
    return { users: [{ localId: UID, email: EMAIL, emailVerified: true }] };
  }
  return { result: { now: Date.now(), result: replies[JSON.parse(body).data.name] ?? {} } };
}

/** Serves Firebase Authentication and the `api` callable. */
export async function fetchFromBackend(url, { body }) {
  return Response.json(createReply(url.split('?')[0].split('/').at(-1), body));
}
