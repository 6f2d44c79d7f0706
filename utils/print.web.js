let printFrame = null;

/** Opens the browser's print dialog for `html`. The dialog also offers saving as a PDF. */
export async function printHtml(html) {
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { title: 'Print', srcdoc: html });
  // Firefox prints a blank page for a frame with `display: none`.
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, visibility: 'hidden' });
  frame.addEventListener('load', () => frame.contentWindow.print());
  printFrame = document.body.appendChild(frame);
}
