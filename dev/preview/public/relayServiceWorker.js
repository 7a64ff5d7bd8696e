// Repeats a failed request through relaySharedWorker.js. See src/startOfflineRelay.js.

const RELAYED_PATH_PATTERN = /^\/(__dev\/(devices|pdfjs)|assets)\//;
// The shared worker's own requests also pass through this worker.
const RELAYED_HEADER = 'x-relayed';

const requestChannel = new BroadcastChannel('relayed-requests');

function isRelayable({ url, mode, headers }) {
  return RELAYED_PATH_PATTERN.test(new URL(url).pathname) && mode !== 'navigate' && !headers.has(RELAYED_HEADER);
}

async function relayRequest(request) {
  const { url, method } = request;
  const headers = [...request.headers, [RELAYED_HEADER, 'true']];
  const body = method === 'GET' ? undefined : await request.blob();
  const replyChannel = new BroadcastChannel(crypto.randomUUID());
  const reply = new Promise((resolve) => replyChannel.addEventListener('message', resolve));
  requestChannel.postMessage({ url, init: { method, headers, body }, replyChannelName: replyChannel.name });

  const { data: response } = await reply;
  replyChannel.close();
  return response ? new Response(response.body, response) : Response.error();
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (isRelayable(request)) event.respondWith(fetch(request.clone()).catch(() => relayRequest(request)));
});
