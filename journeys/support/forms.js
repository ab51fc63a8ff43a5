/** What a person does with the controls of the screen in front. Names match whole, or by a pattern. */
export function handsOn({ page }) {
  const control = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const startingWith = (text) => new RegExp(`^${text}`);
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  return {
    field,
    tap: (name) => control('button', name).click(),
    /** Rows and cards are named by all of their text. */
    tapRow: (text) => page.getByRole('button').filter({ hasText: text }).first().click(),
    tab: (name) => control('tab', name).click(),
    choose: (name) => control('radio', name).click(),
    tick: (name) => control('checkbox', name).click(),
    flip: (name) => control('switch', name).click(),
    type: (label, text) => field(label).fill(String(text)),
    async select(label, option) {
      await control('button', startingWith(label)).click();
      await page.getByRole('dialog').getByRole('radio', { name: option }).click();
    },
    /** Waits for a control that holds all of these texts, in order. */
    seesRow: (...texts) =>
      page
        .getByRole('button')
        .filter({ hasText: new RegExp(texts.join('.*')) })
        .first()
        .waitFor(),
  };
}
