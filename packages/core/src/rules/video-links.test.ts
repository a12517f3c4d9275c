import { expect, test } from 'vitest';
import { playbackOf } from './video-links.ts';

const YOUTUBE = 'https://www.youtube-nocookie.com/embed/abcDEF_12-3?autoplay=1&playsinline=1&rel=0';
const VIMEO = 'https://player.vimeo.com/video/123456?autoplay=1&dnt=1';

test.each([
  ['https://www.youtube.com/watch?v=abcDEF_12-3', YOUTUBE],
  ['https://m.YouTube.com/watch?list=PL1&v=abcDEF_12-3', YOUTUBE],
  ['https://youtu.be/abcDEF_12-3?si=share', YOUTUBE],
  ['https://youtube.com/shorts/abcDEF_12-3', YOUTUBE],
  ['https://www.youtube.com/live/abcDEF_12-3', YOUTUBE],
  ['https://www.youtube.com/embed/abcDEF_12-3?start=90', `${YOUTUBE}&start=90`],
  ['https://youtu.be/abcDEF_12-3?t=1h2m3s', `${YOUTUBE}&start=3723`],
  ['https://vimeo.com/123456?share=copy', VIMEO],
  ['https://vimeo.com/channels/staffpicks/123456', VIMEO],
  ['https://vimeo.com/showcase/99/video/123456', VIMEO],
  ['https://vimeo.com/123456/9f8e7d', `${VIMEO}&h=9f8e7d`],
  ['https://player.vimeo.com/video/123456?h=9f8e7d', `${VIMEO}&h=9f8e7d`],
])('%s is embedded', (link, url) => {
  expect(playbackOf(link)).toMatchObject({ kind: 'embed', url });
});

test.each([
  ['https://cdn.example.com/week%201/Lesson.MP4?token=1', 'file'],
  ['https://example.com/?file=lesson.mp4', 'browser'],
  ['https://www.youtube.com/playlist?list=PL1', 'browser'],
  ['https://www.youtube.com/embed/videoseries?list=PL1', 'browser'],
  ['https://www.youtube.com/watch?v=../../signin', 'browser'],
  ['https://youtube.com.example.com/watch?v=abcDEF_12-3', 'browser'],
  ['https://vimeo.com/showcase/99', 'browser'],
  ['https://', 'browser'],
])('%s goes unchanged to the %s', (url, kind) => {
  expect(playbackOf(url)).toMatchObject({ kind, url });
});
