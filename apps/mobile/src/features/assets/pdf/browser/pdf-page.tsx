import {
  TextLayer,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

/** iOS draws nothing on a larger canvas. */
const LONGEST_CANVAS_SIDE = 4096;
const WITHIN_A_SCREEN = '100%';

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  /** Width over height, which keeps the page's place until it has been read. */
  likelyRatio: number;
  scroller: HTMLElement;
  width: number;
  degrees: number;
  onFailure: () => void;
}

/** Drawn only while it is near the window, so that a long document takes no more memory. */
export function PdfPage({ pdf, number, scroller, width, degrees, ...props }: Props): ReactNode {
  const sheet = useRef<HTMLDivElement>(null);
  const [isNear, setIsNear] = useState(false);
  const [ratio, setRatio] = useState(props.likelyRatio);
  const fail = useEffectEvent(props.onFailure);

  useEffect(() => {
    const observer = new IntersectionObserver(
      (changes) => changes.forEach(({ isIntersecting }) => setIsNear(isIntersecting)),
      { root: scroller, rootMargin: WITHIN_A_SCREEN },
    );
    if (sheet.current) observer.observe(sheet.current);
    return () => observer.disconnect();
  }, [scroller]);

  useEffect(() => {
    const element = sheet.current;
    if (!element) return;
    if (!isNear) return element.replaceChildren();
    const drawing = new AbortController();
    pdf
      .getPage(number)
      .then(async (page) => {
        const natural = page.getViewport({ scale: 1 });
        setRatio(natural.width / natural.height);
        const layers = await draw(page, width, degrees, drawing.signal);
        if (!drawing.signal.aborted) element.replaceChildren(...layers);
      })
      .catch(() => drawing.signal.aborted || fail());
    return () => drawing.abort();
  }, [pdf, number, isNear, width, degrees]);

  const height = degrees % 180 === 0 ? width / ratio : width * ratio;
  return <div ref={sheet} className="pdf-page" style={{ width, height }} />;
}

/** Gives the page's picture, and the unseen text over it that is selected and read aloud. */
async function draw(
  page: PDFPageProxy,
  width: number,
  degrees: number,
  signal: AbortSignal,
): Promise<HTMLElement[]> {
  if (signal.aborted) return [];
  const rotation = (page.rotate + degrees) % 360;
  const scale = width / page.getViewport({ scale: 1, rotation }).width;
  const shown = page.getViewport({ scale, rotation });
  const density = Math.min(devicePixelRatio, LONGEST_CANVAS_SIDE / Math.max(width, shown.height));
  const viewport = shown.clone({ scale: scale * density });

  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
  const painting = page.render({ canvasContext, viewport });
  signal.addEventListener('abort', () => painting.cancel());
  await painting.promise;

  const container = document.createElement('div');
  container.style.setProperty('--scale-factor', String(scale));
  await new TextLayer({
    container,
    viewport: shown,
    textContentSource: page.streamTextContent(),
  }).render();
  page.cleanup();
  return [canvas, container];
}
