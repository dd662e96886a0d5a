import type { AppPage } from './AppPage';

/** On the Import screen, opens the file picker and picks a file with this name and content. */
export async function chooseFile(
  app: AppPage,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const chooserOpening = app.page.waitForEvent('filechooser');
  await app.tap(/^Choose (a|another) file$/);
  const chooser = await chooserOpening;
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
