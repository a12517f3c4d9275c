import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/ui/overlay-provider';
import { useAction } from './actions';
import { shareText } from './share-text';

interface Passage {
  text: string;
  /** The toast that says it is on the clipboard. */
  whenCopied: string;
}

interface TextSharing {
  copy: (passage: Passage) => void;
  /** Opens the share sheet, or copies where there is none. */
  share: (passage: Passage) => void;
}

export function useTextSharing(): TextSharing {
  const { t } = useTranslation();
  const toast = useToast();

  async function copyText({ text, whenCopied }: Passage): Promise<void> {
    toast((await setStringAsync(text)) ? whenCopied : t('platform.notCopied'));
  }

  async function offerText(passage: Passage): Promise<void> {
    if (!(await shareText(passage.text))) await copyText(passage);
  }

  const copy = useAction(copyText, { refresh: false });
  const share = useAction(offerText, { refresh: false });
  return { copy: (passage) => void copy.run(passage), share: (passage) => void share.run(passage) };
}
