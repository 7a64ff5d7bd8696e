// The child process of startServerProcess. It stops when its parent disconnects or dies.
import { startTestServer } from '@workmark/server/test/support/startTestServer.js';

const server = await startTestServer();

process.on('message', ({ email }) => process.send({ code: server.getSignInCode(email) }));
process.once('disconnect', server.close);
process.send({ url: server.url });
