/** Presses, follows and types by the names that a screen reader gives. */
export function handsOn({ page }) {
  return {
    press: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    follow: (name) => page.getByRole('link', { name }).first().click(),
    type: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
  };
}
