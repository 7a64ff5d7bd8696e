// The bridge through which the browser preview uses the Node platform. Each browser profile has its own directory.
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { createBridgedDevice } from './createBridgedDevice.js';

const MAX_BODY_BYTES = 256 * 1024 * 1024;

const ROUTE_OPTIONS = {
  bodyLimit: MAX_BODY_BYTES,
  schema: { params: { type: 'object', properties: { deviceId: { type: 'string', format: 'uuid' } } } },
};

// A rejected operation is a result for the app to handle, so its HTTP status is 200.
async function settleOperation(runOperation) {
  try {
    return { result: await runOperation() };
  } catch (error) {
    return { errorMessage: error.message };
  }
}

export async function registerDeviceRoutes(app, { devicesDirectory, faultProxy, cameraDirectory }) {
  const devicesById = new Map();

  async function getDevice(request) {
    const { deviceId } = request.params;
    if (!devicesById.has(deviceId)) {
      const directory = path.join(devicesDirectory, deviceId);
      const filesUrl = `http://${request.host}${app.prefix}/${deviceId}/files`;
      devicesById.set(deviceId, createBridgedDevice({ directory, filesUrl, faultProxy, cameraDirectory }));
    }
    const device = await devicesById.get(deviceId);
    const storageLevel = request.headers['x-device-storage'];
    if (storageLevel) device.setStorageLevel(storageLevel);
    return device;
  }

  const getFileUrl = (request) => `http://${request.host}${request.url}`;

  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, async (_request, body) => body);

  app.addHook('onClose', async () => {
    for (const device of await Promise.all(devicesById.values())) await device.close();
  });

  app.post('/:deviceId/operations/:name', ROUTE_OPTIONS, async (request, reply) => {
    const { operations } = await getDevice(request);
    if (!Object.hasOwn(operations, request.params.name)) return reply.callNotFound();
    return settleOperation(() => operations[request.params.name](request.body));
  });

  app.put('/:deviceId/files/*', ROUTE_OPTIONS, async (request) => {
    const device = await getDevice(request);
    return settleOperation(() => device.writeBytes(getFileUrl(request), request.body));
  });

  app.get('/:deviceId/files/*', ROUTE_OPTIONS, async (request, reply) => {
    const device = await getDevice(request);
    const { result: bytes, errorMessage } = await settleOperation(() => device.readBytes(getFileUrl(request)));
    if (!bytes) return reply.code(404).send({ errorMessage });
    // Browsers recognise an image from its bytes, but show a PDF only with its type.
    return reply.type(request.url.endsWith('.pdf') ? 'application/pdf' : 'application/octet-stream').send(bytes);
  });

  app.get('/:deviceId/viewfinder', ROUTE_OPTIONS, async (request, reply) => {
    const device = await getDevice(request);
    return reply.type('image/jpeg').send(createReadStream(device.getViewfinderPath()));
  });
}
