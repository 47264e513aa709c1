import { createReadConfirmation } from './readConfirmation';

const FIRST = '2000000000015';
const SECOND = '2000000000022';
const INVALID = '2000000000016';

function confirmFrames(...frames: string[][]) {
  const confirmReads = createReadConfirmation();
  return frames.map(
    values => confirmReads(values.map(value => ({ value, symbology: 'ean-13' })))?.digits,
  );
}

test('confirms a barcode on its second read', () => {
  expect(confirmFrames([FIRST], [FIRST])).toEqual([undefined, FIRST]);
});

test('a different barcode restarts the count', () => {
  expect(confirmFrames([FIRST], [SECOND], [FIRST])).toEqual([undefined, undefined, undefined]);
});

test('frames without a valid read do not restart the count', () => {
  expect(confirmFrames([FIRST], [], [INVALID], [FIRST]).at(-1)).toBe(FIRST);
});

test('two equal reads in one frame count once', () => {
  expect(confirmFrames([FIRST, FIRST])).toEqual([undefined]);
});

test('confirms one of two barcodes that stay in view', () => {
  expect(confirmFrames([FIRST, SECOND], [FIRST, SECOND]).at(-1)).toBe(FIRST);
});
