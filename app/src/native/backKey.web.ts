/** Escape stands in for Android's back key. Dialogs close on its release, so this does too. */
export function captureBackKey(handle: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') handle();
  };
  // On the window, so that an open dialog gets the key first and keeps it.
  window.addEventListener('keyup', listener);
  return () => window.removeEventListener('keyup', listener);
}
