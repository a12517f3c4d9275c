'use dom';

import type { DOMProps } from 'expo/dom';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { Look } from '../../viewer-frame';
import { openPdf, type PdfSource } from './open-pdf';
import { PdfPage } from './pdf-page';
import { GUTTER, pdfStyles } from './pdf-styles';

const WIDEST_PAGE = 900;

interface Props extends PdfSource, Look {
  label: string;
  onPage: (page: number, pages: number) => void;
  dom?: DOMProps;
}

/** A PDF's pages, one under the other. On a phone this runs in a web view. */
export default function PdfDocument(props: Props): ReactNode {
  const { label, sizeBytes, zoom, degrees } = props;
  const [opened, setOpened] = useState<{ pdf: PDFDocumentProxy; ratio: number }>();
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const [frameWidth, setFrameWidth] = useState(0);
  const [shownPage, setShownPage] = useState(1);
  const shareAbove = useRef(0);
  const readRange = useEffectEvent(props.readRange);
  const fail = useEffectEvent(props.onFailure);

  useEffect(() => {
    const task = openPdf({
      sizeBytes,
      readRange,
      onFailure,
    });
    function onFailure(): void {
      if (!task.destroyed) fail();
    }
    task.promise
      .then(async (pdf) => {
        const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
        setOpened({ pdf, ratio: width / height });
      })
      .catch(onFailure);
    return () => void task.destroy();
  }, [sizeBytes]);

  useEffect(() => {
    if (!scroller) return;
    const observer = new ResizeObserver(() => setFrameWidth(scroller.clientWidth));
    observer.observe(scroller);
    return () => observer.disconnect();
  }, [scroller]);

  const width = Math.min(WIDEST_PAGE, frameWidth - 2 * GUTTER) * zoom;
  const pages = opened?.pdf.numPages ?? 0;
  const report = useEffectEvent(props.onPage);
  useEffect(() => {
    if (pages > 0) report(shownPage, pages);
  }, [shownPage, pages]);

  // Zooming and rotating change every page's height, and must not lose the reader's place.
  useLayoutEffect(() => {
    scroller?.scrollTo({ top: shareAbove.current * scroller.scrollHeight });
  }, [scroller, width, degrees]);

  function notePlace({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    shareAbove.current = scrollTop / scrollHeight;
    const shareScrolled = scrollTop / Math.max(1, scrollHeight - clientHeight);
    setShownPage(Math.max(1, Math.min(pages, Math.ceil(shareScrolled * pages))));
  }

  return (
    <div
      ref={setScroller}
      className="pdf-document"
      role="document"
      aria-label={label}
      tabIndex={0}
      onScroll={({ currentTarget }) => notePlace(currentTarget)}
    >
      <style>{pdfStyles}</style>
      {opened &&
        scroller &&
        width > 0 &&
        Array.from({ length: pages }, (_, index) => (
          <PdfPage
            key={index}
            pdf={opened.pdf}
            number={index + 1}
            likelyRatio={opened.ratio}
            scroller={scroller}
            width={width}
            degrees={degrees}
            onFailure={props.onFailure}
          />
        ))}
    </div>
  );
}
