/** A phone's browser reads the page after `print` has returned, and again when the paper is changed. */
const KEPT_FOR_DIALOG_MS = 5 * 60_000;

let latest: HTMLIFrameElement | undefined;

/** From a frame, as expo-print would print the app itself here, and a new window may be blocked. */
export async function printPage(html: string): Promise<void> {
  latest?.remove();
  const frame = (latest = document.createElement('iframe'));
  frame.name = 'printed';
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.style.cssText = 'position: fixed; top: 0; left: -100vw; width: 100vw; height: 100vh; border: 0';
  // It inherits the page's policy, under which no inline script runs.
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  setTimeout(() => frame.remove(), KEPT_FOR_DIALOG_MS);
}
