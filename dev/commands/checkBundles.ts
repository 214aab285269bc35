// Exports the production bundles, and fails if one holds development or test code.
import { exportPhoneBundles } from '../stack/expo';
import { runMain, SetupError } from '../stack/setupError';

const DEVELOPMENT_PATH = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

runMain(async () => {
  for (const { platform, sizeBytes, sourcePaths } of await exportPhoneBundles()) {
    // Without this, a change in the source map's path format would make the check pass unseen.
    if (!sourcePaths.includes('/src/App.tsx')) {
      throw new SetupError(`The ${platform} source map does not list /src/App.tsx.`);
    }
    const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_PATH.test(source));
    if (developmentPaths.length > 0) {
      throw new SetupError(`The ${platform} bundle holds ${developmentPaths.join(', ')}.`);
    }
    console.log(`${platform}: ${sizeBytes} bytes, ${sourcePaths.length} modules, no dev code`);
  }
});
