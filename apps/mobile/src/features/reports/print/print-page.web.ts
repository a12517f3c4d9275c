/** Opens the browser's print dialog for a page, from a hidden frame in which no script runs. */
export function printPage(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.srcdoc = html;

  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}
