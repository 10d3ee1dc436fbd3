import { servePreview } from '../support/serve-preview';

export default async function serve() {
  const { url, close } = await servePreview();
  process.env.PREVIEW_URL = url;
  return close;
}
