import {startPreviewServer} from '../../../dev/preview/startPreviewServer';
import {findChromium} from './findChromium';

/** Serves the preview on a free port, and builds it before any test's timeout starts. */
export default async function startPreview() {
  process.env.CHROMIUM_PATH = findChromium();

  const server = await startPreviewServer(0);
  const response = await fetch(
    `${server.url}/dev/preview/main.bundle?platform=web&dev=true`,
  );
  const body = await response.text();
  if (!response.ok) {
    await server.stop();
    throw new Error(
      `The preview bundle failed to build: ${JSON.parse(body).message}`,
    );
  }

  globalThis.previewServer = server;
  process.env.PREVIEW_URL = server.url;
}
