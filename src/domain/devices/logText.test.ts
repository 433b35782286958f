import { formatLogLines } from './logText';

test('puts each JSON message on its own line', () => {
  const logBytes = new TextEncoder().encode('{"hrms":0.5}{"hrms":0.02}');

  expect(formatLogLines(logBytes)).toEqual(['{"hrms":0.5}', '{"hrms":0.02}']);
});
