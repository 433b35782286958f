import { convertToRgba, findValueRange, type SampleLayout } from './sampleColors';

const GREY: SampleLayout = {
  colorModel: 'grey',
  samplesPerPixel: 1,
  alphaIndex: null,
  bitsPerSample: 8,
  noDataValue: null,
  palette: [],
};

test('draws a set bit of a white-is-zero scan in black', () => {
  const layout: SampleLayout = { ...GREY, colorModel: 'invertedGrey', bitsPerSample: 1 };

  expect([...convertToRgba([1, 0], layout, [0, 1])]).toEqual([0, 0, 0, 255, 255, 255, 255, 255]);
});

test('hides a pixel only when all its colours have the no-data value', () => {
  const layout: SampleLayout = { ...GREY, colorModel: 'rgb', samplesPerPixel: 3, noDataValue: 0 };

  expect([...convertToRgba([0, 0, 0, 0, 9, 0], layout, [0, 255])]).toEqual([
    0, 0, 0, 0, 0, 9, 0, 255,
  ]);
});

test('ignores a fourth band that is not alpha', () => {
  const layout: SampleLayout = { ...GREY, colorModel: 'rgb', samplesPerPixel: 4 };

  expect([...convertToRgba([1, 2, 3, 4], layout, [0, 255])]).toEqual([1, 2, 3, 255]);
});

test('excludes the no-data value from the range of a 16-bit image', async () => {
  const layout = { ...GREY, bitsPerSample: 16, noDataValue: -9999 };
  const blocks = [
    [-9999, 120],
    [480, 300],
  ];

  expect(await findValueRange(layout, blocks, async (samples) => samples)).toEqual([120, 480]);
});
