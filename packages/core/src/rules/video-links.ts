/** The only sites that the app frames. The server's Content-Security-Policy names the same. */
export const embedOrigins = {
  YouTube: 'https://www.youtube-nocookie.com',
  Vimeo: 'https://player.vimeo.com',
} as const;

/** How a link is shown: in our own player, in its site's player, or in the browser. */
type Playback =
  | { kind: 'file' | 'browser'; site: string; url: string }
  | { kind: 'embed'; site: keyof typeof embedOrigins; url: string };

const VIDEO_FILE = /\.(mp4|m4v|mov|webm)$/i;
const YOUTUBE_HOST = /^((www|m|music)\.)?(youtube|youtube-nocookie)\.com$/;
const YOUTUBE_PATH = /^\/(?:embed|shorts|live|v)\/([^/]+)/;
const VIMEO_HOST = /^((www|player)\.)?vimeo\.com$/;
const VIMEO_PATH =
  /^(?:\/channels\/[^/]+|(?:\/(?:groups|showcase|album)\/[^/]+|\/manage)?\/videos?)?\/(\d+)(?:\/([\da-f]+))?\/?$/;

/** A start time such as `90`, `90s` or `1h2m3s`. */
function secondsIn(time: string | null): number {
  const [, hours, minutes, seconds] = /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?$/.exec(time ?? '') ?? [];
  return Number(hours ?? 0) * 3600 + Number(minutes ?? 0) * 60 + Number(seconds ?? 0);
}

function youTubeId({ hostname, pathname, searchParams }: URL): string | null | undefined {
  if (hostname === 'youtu.be') return pathname.split('/')[1];
  if (!YOUTUBE_HOST.test(hostname)) return null;
  return pathname === '/watch' ? searchParams.get('v') : YOUTUBE_PATH.exec(pathname)?.[1];
}

function youTubePlayer(link: URL): Playback | null {
  const id = youTubeId(link);
  // `videoseries` has the length of an id, but stands for a playlist.
  if (!id || !/^[\w-]{11}$/.test(id) || id === 'videoseries') return null;
  const start = secondsIn(link.searchParams.get('t') ?? link.searchParams.get('start'));
  const query = `autoplay=1&playsinline=1&rel=0${start > 0 ? `&start=${start}` : ''}`;
  return { kind: 'embed', site: 'YouTube', url: `${embedOrigins.YouTube}/embed/${id}?${query}` };
}

function vimeoPlayer({ hostname, pathname, searchParams }: URL): Playback | null {
  const [, id, keyInPath] = (VIMEO_HOST.test(hostname) && VIMEO_PATH.exec(pathname)) || [];
  if (!id) return null;
  // An unlisted video plays only with its key.
  const key = keyInPath ?? searchParams.get('h');
  const query = `autoplay=1&dnt=1${key ? `&h=${encodeURIComponent(key)}` : ''}`;
  return { kind: 'embed', site: 'Vimeo', url: `${embedOrigins.Vimeo}/video/${id}?${query}` };
}

export function playbackOf(url: string): Playback {
  // Some links that pass as https, such as one with broken punycode, are no URL to a parser.
  if (!URL.canParse(url)) return { kind: 'browser', site: url, url };
  const link = new URL(url);
  const kind = VIDEO_FILE.test(link.pathname) ? 'file' : 'browser';
  return youTubePlayer(link) ?? vimeoPlayer(link) ?? { kind, site: link.hostname, url };
}
