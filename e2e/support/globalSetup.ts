import { exportWebPreview } from '../../dev/stack/expo';
import { buildServer } from '../../dev/stack/serverBinary';

export default async function buildServerAndApp(): Promise<void> {
  buildServer();
  await exportWebPreview();
}
