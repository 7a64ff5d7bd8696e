jest.mock('expo-constants', () => ({ deviceName: 'Sam’s iPhone', expoConfig: { version: '1.2.3' } }));

function loadDevice(modelName) {
  jest.resetModules();
  jest.doMock('expo-device', () => ({ modelName }));
  return require('../../src/platform/device.js').device;
}

it('reports the hardware model and the app version', () => {
  expect(loadDevice('iPhone 15')).toMatchObject({ model: 'iPhone 15', appVersion: '1.2.3' });
});

it('reports the operating system when the model is unknown', () => {
  expect(loadDevice(null).model).toBe('ios');
});
