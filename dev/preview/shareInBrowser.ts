/** Saves a file as a browser download, and copies text to the clipboard. */
export async function shareInBrowser(content: File | string): Promise<void> {
  if (typeof content === 'string') {
    await navigator.clipboard.writeText(content);
    return;
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = content.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
