/** What a person does with the controls of the screen in front. Names match whole, or by a pattern. */
export function handsOn({ page }) {
  const control = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const rows = page.getByRole('button').or(page.getByRole('link')).or(page.getByRole('row'));
  const opener = page.getByRole('button').or(page.getByRole('link'));
  const startingWith = (text) => new RegExp(`^${text}`);
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  return {
    field,
    tap: (name) => control('button', name).or(control('link', name)).last().click(),
    /** Rows and cards are named by all of their text. */
    tapRow: (text) => opener.filter({ hasText: text }).first().click(),
    tab: (name) => control('tab', name).click(),
    choose: (name) => control('radio', name).click(),
    tick: (name) => control('checkbox', name).click(),
    flip: (name) => control('switch', name).click(),
    type: (label, text) => field(label).fill(String(text)),
    async select(label, option) {
      await control('button', startingWith(label)).click();
      await page.getByRole('dialog').getByRole('radio', { name: option }).click();
    },
    /** Waits for a control or a table's row that holds all of these texts, in order. */
    seesRow: (...texts) =>
      rows
        .filter({ hasText: new RegExp(texts.join('.*')) })
        .first()
        .waitFor(),
  };
}
