/** Opens the browser's print dialog, which can save a PDF, on a hidden copy of the page. */
export async function sharePdf(html: string, name: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: name,
    tabIndex: -1,
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
