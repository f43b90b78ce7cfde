const DISPLAY_MS = 4000;

/** Shows what a phone would hand to another app. */
export async function showSystemToast(text: string): Promise<void> {
  const toast = document.createElement('output');
  toast.textContent = text;
  toast.style.cssText = `
    position: fixed; inset: 12px 12px auto; z-index: 10000; padding: 12px 16px; border-radius: 10px;
    background: #2b2f34; color: #fff; font: 14px system-ui; overflow-wrap: anywhere; pointer-events: none`;
  document.body.append(toast);
  setTimeout(() => toast.remove(), DISPLAY_MS);
}
