import { parseRunRequest } from './parseRunRequest';

test('a stress test defaults to 60 s on every core', () => {
  expect(parseRunRequest(['stress'], 8)).toEqual({ kind: 'stress', durationS: 60, threadCount: 8 });
});

test('a stress test takes its duration and thread count from the options', () => {
  expect(parseRunRequest(['stress', '--seconds', '5', '--threads', '2'], 8)).toEqual({
    kind: 'stress',
    durationS: 5,
    threadCount: 2,
  });
});

test.each(['cpu', 'storage'])('%s needs no option', (kind) => {
  expect(parseRunRequest([kind], 8)).toEqual({ kind });
});

test.each([
  [[], 'Expected cpu, storage or stress, got ""'],
  [['gpu'], 'Expected cpu, storage or stress, got "gpu"'],
  [['stress', '--seconds', '1.5'], '--seconds must be an integer from 1 to 1800, got "1.5"'],
  [['stress', '--threads', '9'], '--threads must be an integer from 1 to 8, got "9"'],
  [['cpu', '--seconds', '5'], '--seconds and --threads apply to stress, not to cpu'],
])('%j is refused', (args, message) => {
  expect(() => parseRunRequest(args, 8)).toThrow(message);
});
