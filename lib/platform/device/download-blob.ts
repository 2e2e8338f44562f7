/** Safari reads the object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** The browser's counterpart of the share sheet. Import it only from `.web.ts` modules. */
export function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
