import { colors, space } from '@/ui/theme';

export const GUTTER = space.sm;

/** The rules for `[data-main-rotation]` place the text layer that pdf.js writes. */
export const pdfStyles = `
  .pdf-document {
    position: absolute; inset: 0; overflow: auto scroll;
    padding: 0 ${GUTTER}px; background: ${colors.track}; outline-offset: -2px;
  }
  .pdf-page { position: relative; margin: ${GUTTER}px auto; overflow: hidden; background: ${colors.page}; }
  .pdf-page canvas { width: 100%; height: 100%; }
  .pdf-page [data-main-rotation] { position: absolute; top: 0; left: 0; line-height: 1; transform-origin: 0 0; text-size-adjust: none; }
  .pdf-page [data-main-rotation="90"] { transform: rotate(90deg) translateY(-100%); }
  .pdf-page [data-main-rotation="180"] { transform: rotate(180deg) translate(-100%, -100%); }
  .pdf-page [data-main-rotation="270"] { transform: rotate(270deg) translateX(-100%); }
  .pdf-page span, .pdf-page br { position: absolute; color: transparent; white-space: pre; transform-origin: 0 0; }
  .hiddenCanvasElement { display: none; }
`;
