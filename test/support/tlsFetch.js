import { Agent, fetch } from 'undici';

/** Returns `{ fetch, close }`, where `fetch` trusts only the PEM certificate `ca`. */
export function createTlsFetch(ca) {
  const dispatcher = new Agent({ connect: { ca } });
  return {
    fetch: (url, init) => fetch(url, { ...init, dispatcher }),
    close: () => dispatcher.destroy(),
  };
}
