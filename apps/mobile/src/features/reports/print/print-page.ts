import { printToFileAsync } from 'expo-print';
import { shareFile } from '@/platform/share-file';

/** In points. iOS takes no margins from the page's own styles. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 34, bottom: 45, left: 34 } };

/** Makes a PDF of a page, and opens the share sheet, from which it is printed or sent on. */
export async function printPage(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4 });
  await shareFile(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
