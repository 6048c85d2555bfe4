import { execSync } from 'node:child_process';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** The machine's own Chromium, or the browser that CHROMIUM names. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
  ],
};

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

/** Serves a web export on a free port of this machine. `/blank` is an empty page, for reaching its storage. */
export async function serve(folder) {
  const files = sirv(folder, { single: true, dev: true });
  const server = createServer((request, response) => {
    if (request.url === '/blank')
      response.writeHead(200, { 'content-type': 'text/html' }).end('<!doctype html>');
    else files(request, response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** Puts entries into one of the app's IndexedDB stores. The page must be on the app's origin. */
export async function putEntries(page, entries, { database = 'coffee-intake-log', store = 'log' } = {}) {
  await page.evaluate(
    ([json, name, storeName]) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore(storeName);
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction(storeName, 'readwrite');
          for (const [key, value] of JSON.parse(json)) {
            const stored = value.base64
              ? new Blob([Uint8Array.from(atob(value.base64), (char) => char.charCodeAt(0))])
              : value;
            transaction.objectStore(storeName).put(stored, key);
          }
          transaction.oncomplete = () => resolve(opening.result.close());
          transaction.onabort = () => reject(transaction.error);
        };
      }),
    [JSON.stringify(entries), database, store],
  );
}
