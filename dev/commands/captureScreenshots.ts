// Usage: npm run screenshots [-- PATTERN --language es --width 320,390 --font-scale 1.5 --full-height]
// PATTERN is a regular expression for the file names and titles of the scenarios.
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@/shared/i18n/languages';

import {
  DEFAULT_SCREENSHOT_OPTIONS,
  type ScreenshotOptions,
} from '../../e2e/support/screenshotOptions';
import { runPlaywright } from '../stack/playwright';
import { runMain, SetupError } from '../stack/setupError';

runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string' },
      width: { type: 'string' },
      'font-scale': { type: 'string', default: '1' },
      'full-height': { type: 'boolean', default: false },
      workers: { type: 'string', default: '1' },
    },
  });
  const options: ScreenshotOptions = {
    languages: LANGUAGES.filter((language) => values.language?.includes(language) ?? true),
    widths: values.width?.split(',').map(Number) ?? DEFAULT_SCREENSHOT_OPTIONS.widths,
    fontScale: Number(values['font-scale']),
    isFullHeight: values['full-height'],
  };
  if (options.languages.length === 0) throw new SetupError('--language must be en or es.');
  if (![...options.widths, options.fontScale].every((value) => value > 0)) {
    throw new SetupError('--width and --font-scale must be positive numbers.');
  }

  const filter = positionals.length > 0 ? ['--grep', positionals.join('|')] : [];
  runPlaywright([...filter, '--workers', values.workers, '--project', 'screens-*'], {
    QUINCE_SCREENSHOT_OPTIONS: JSON.stringify(options),
  });
});
