import { printToFileAsync } from 'expo-print';
import { printer } from '../../src/platform/printer.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const html = '<!doctype html><p>Report</p>';
const uri = 'file:///cache/Print/report.pdf';

beforeEach(() => {
  jest.useFakeTimers();
  printToFileAsync.mockResolvedValue({ uri, numberOfPages: 1 });
});

afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

function printAfterHungCall() {
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  return Promise.allSettled([printer.printToFile(html), printer.printToFile(html)]);
}

it('prints A4 without margins or font scaling', async () => {
  await printer.printToFile(html);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html,
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

it('rejects a result without a uri', async () => {
  printToFileAsync.mockResolvedValue({ numberOfPages: 1 });

  await expect(printer.printToFile(html)).rejects.toThrow('without a uri');
});

it('starts no second call while one is running', async () => {
  printAfterHungCall();

  await jest.advanceTimersByTimeAsync(89_000);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

it('continues with the next call after a timeout', async () => {
  const results = printAfterHungCall();

  await jest.advanceTimersByTimeAsync(90_000);

  expect(await results).toMatchObject([{ reason: { name: 'TimeoutError' } }, { value: { uri } }]);
});
