import sirv from 'sirv';

import { WEB_EXPORT_DIRECTORY } from '../../dev/stack/expo';
import { startHttpService, type HttpService } from '../../dev/stack/http';

/** Serves the export that `exportWebPreview` made. */
export function startWebServer(): Promise<HttpService> {
  return startHttpService(sirv(WEB_EXPORT_DIRECTORY, { etag: true }));
}
