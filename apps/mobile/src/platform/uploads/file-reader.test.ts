import { fileReader } from './file-reader';

const mockReads = [];
let mockOpenHandles = 0;

jest.mock('expo-file-system', () => ({
  File: class {
    size = 10;
    open() {
      mockOpenHandles += 1;
      return {
        offset: 0,
        readBytes(length) {
          mockReads.push(length);
          return Uint8Array.from({ length }, (_, index) => this.offset + index);
        },
        close: () => (mockOpenHandles -= 1),
      };
    }
  },
}));

test('reads only the chunk asked for, from any offset, and leaves no handle open', async () => {
  const source = await fileReader.openFile({ uri: 'file:///lesson.mp4' }, 4);

  const middle = await source.slice(4, 8);
  const last = await source.slice(8, 12);

  expect(source.size).toBe(10);
  expect([[...middle.value], middle.value.size, middle.done]).toEqual([[4, 5, 6, 7], 4, false]);
  expect([[...last.value], last.value.size, last.done]).toEqual([[8, 9], 2, true]);
  expect(mockReads).toEqual([4, 2]);
  expect(mockOpenHandles).toBe(0);
});
