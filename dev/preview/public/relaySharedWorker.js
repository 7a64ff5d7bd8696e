// Sends the requests of relayServiceWorker.js. See src/startOfflineRelay.js.

async function sendRequest(url, init) {
  const response = await fetch(url, init);
  return { status: response.status, headers: [...response.headers], body: await response.blob() };
}

new BroadcastChannel('relayed-requests').addEventListener(
  'message',
  async ({ data: { url, init, replyChannelName } }) => {
    const replyChannel = new BroadcastChannel(replyChannelName);
    replyChannel.postMessage(await sendRequest(url, init).catch(() => null));
    replyChannel.close();
  },
);
