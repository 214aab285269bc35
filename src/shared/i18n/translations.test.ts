import { createI18n } from './createI18n';
import { en } from './en';
import { es } from './es';
import { getDefaultLanguage } from './languages';

function listPlaceholders(value) {
  if (typeof value === 'string') return [...new Set(value.match(/(?<=\{\{)\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, listPlaceholders(child)]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

it('chooses plural forms without Intl.PluralRules', () => {
  const { t } = createI18n('es');

  expect([0, 1, 12].map((count) => t('bets', { count }))).toEqual([
    '0 apuestas',
    '1 apuesta',
    '12 apuestas',
  ]);
});

it("does not evaluate translation syntax in a user's text", () => {
  const name = '$t(common:appName) {{count}} $&';

  expect(createI18n('en').t('coupons:actions.deleteNamed', { name })).toBe(`Delete ${name}`);
});

it.each([
  ['es-MX', 'es'],
  ['ca-ES', 'es'],
  ['en-US', 'en'],
  ['de-DE', 'en'],
])('starts a %s phone in %s', (deviceLocale, expectedLanguage) => {
  expect(getDefaultLanguage(deviceLocale)).toBe(expectedLanguage);
});
