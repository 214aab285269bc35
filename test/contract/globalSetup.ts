import { buildServer } from '../../dev/stack/serverBinary';

export default function setUpContractSuite(): void {
  buildServer();
}
