/** A browser follows a tap with mouse events, which would take the focus from a dialog that the tap has opened. */
export function preventEmulatedClicks(): void {
  const preventDefault = (event: Event) => event.cancelable && event.preventDefault();
  document.addEventListener('touchstart', ({ target }) => {
    // The listener goes on the target, because the tap may remove it from the document before `touchend`.
    if (!(target instanceof HTMLInputElement)) target?.addEventListener('touchend', preventDefault, { once: true });
  });
}
