/** Takes a device that shows the sign-in screen through the email and the code. */
export async function signInOnScreen({ page, sees }, server, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await sees('Check your inbox');
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(server.lastCode(email));
  await page.getByRole('button', { name: 'Continue' }).click();
}
