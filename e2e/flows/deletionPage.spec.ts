import { runQuery } from '../../dev/stack/database';
import { expect, test } from '../support/fixtures';

const EMAIL = 'player@example.com';

test('the web page deletes an account with the e-mailed code', async ({ page, stack }) => {
  await runQuery(stack.databaseUrl, 'INSERT INTO accounts (email) VALUES ($1)', [EMAIL]);
  await page.goto(`${stack.apiUrl}/delete-account?language=en`);

  await page.getByRole('link', { name: 'Español' }).click();
  await page.getByLabel('Correo electrónico').fill(EMAIL);
  await page.getByRole('button', { name: 'Enviarme un código' }).click();
  await page.getByLabel('Código').fill(await stack.inbox.takeSignInCode(EMAIL));
  await page.getByRole('button', { name: 'Eliminar mi cuenta' }).click();

  await expect(page.getByRole('heading', { name: 'Cuenta eliminada' })).toBeVisible();
  expect(await runQuery(stack.databaseUrl, 'SELECT FROM accounts')).toEqual([]);
});
