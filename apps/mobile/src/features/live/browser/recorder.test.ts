import { recordStream } from './recorder';

test.each([
  [true, 'recording.mp4', 'video/mp4'],
  [false, 'recording.webm', 'video/webm'],
])('where H.264 and AAC can be encoded is %s, the file is %s', (canEncode, name, mediaType) => {
  URL.createObjectURL = () => 'blob:recording';
  globalThis.MediaRecorder = class {
    static isTypeSupported = () => canEncode;
    constructor(_stream, { mimeType = 'video/webm;codecs=vp8,opus' }) {
      this.stop = () => this.ondataavailable({ data: { size: 9, type: mimeType } });
    }
    start() {}
  };

  const onRecorded = jest.fn();
  recordStream({}, onRecorded)();
  expect(onRecorded).toHaveBeenCalledWith(expect.objectContaining({ name, mediaType }));
});
