import type { Material } from '@lectern/core/contract/materials';
import { isImage, isPdf } from '@lectern/core/rules/files';
import { fileIcon, fileSize } from '@/features/assets/labels';
import { i18n } from '@/platform/i18n';
import type { IconName } from '@/ui/icon';
import { joinDetails } from '@/ui/join-details';

export function materialIcon({ kind, mediaType }: Pick<Material, 'kind' | 'mediaType'>): IconName {
  if (kind === 'link') return 'link-outline';
  if (kind === 'page') return 'reader-outline';
  return kind === 'video' ? 'play-circle-outline' : fileIcon(mediaType ?? '');
}

function kindName({ kind, mediaType }: Material): string {
  if (mediaType && isPdf(mediaType)) return 'PDF';
  return i18n.t(mediaType && isImage(mediaType) ? 'materials.image' : `materials.kind.${kind}`);
}

/** "PDF · 2.4 MB", "Video · vimeo.com" or "Page". */
export function materialDetail(material: Material): string {
  const { sizeBytes, url } = material;
  // Some links that pass as https, such as one with broken punycode, are no URL to a parser.
  const site = url && URL.canParse(url) && new URL(url).hostname.replace(/^www\./, '');
  return joinDetails(kindName(material), sizeBytes ? fileSize(sizeBytes) : site);
}
