/** Runs in Chromium. Returns the text of the paragraph at the top of the text mode, once it shows. */
export function readTopItemText(): string {
  const view = document.querySelector('[data-testid="reader-scroll"]');
  if (!view?.checkVisibility({ opacityProperty: true })) return '';
  const top = view.getBoundingClientRect().top + 4;
  const items = [...view.querySelectorAll('[data-testid="flow-item"]')];
  return items.find((item) => item.getBoundingClientRect().bottom > top)?.textContent ?? '';
}
