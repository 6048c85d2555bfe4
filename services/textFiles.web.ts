import { download } from './download.web';

export async function shareTextFile(name: string, mimeType: string, text: string): Promise<void> {
  download(name, new Blob([text], { type: mimeType }));
}
