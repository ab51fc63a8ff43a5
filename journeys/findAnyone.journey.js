import { test } from 'node:test';
import { foundOrganization } from '../server/tests/support/history.js';
import { openStage } from './support/stage.js';

const SURNAMES = Array.from(
  { length: 40 },
  (_, index) => `${'BCDFGHLMPR'[index % 10]}${'aeio'[index % 4]}r${'ntls'[Math.floor(index / 10)]}o`,
);
const GIVEN_NAMES = [
  'Maia',
  'Manu',
  'Mara',
  'María',
  'Marta',
  'Mateo',
  'Meli',
  'Mia',
  'Mila',
  'Mona',
  'Ana',
  'Zoe',
];

function rosterFile() {
  const rows = GIVEN_NAMES.flatMap((given) =>
    SURNAMES.map((surname, index) => `Team ${index},${given} ${surname},1`),
  );
  const form = new FormData();
  form.set('tournament', 'Harbour Cup');
  form.set('date', '2019');
  form.set('division', 'Mixed');
  form.set('file', new Blob([['Team,Player,Goals', ...rows].join('\n')]), 'rosters.csv');
  return form;
}

test('a fan narrows the index to one person, on a phone and a laptop, and the link keeps the place', async (t) => {
  const { server, device } = await openStage(t);
  const admin = await server.signIn('admin@example.org');
  await admin.post(`/admin/organizations/${(await foundOrganization(admin)).id}/imports`, rosterFile());

  for (const size of ['small', 'laptop']) {
    const fan = await device({ [size]: true });
    await fan.open('/app/history?tab=players');
    await fan.page.getByRole('radio', { name: 'M', exact: true }).waitFor();
    await fan.shot(`index-letters-${size}`);
    await fan.page.getByRole('radio', { name: 'M', exact: true }).click();
    const section = fan.page.getByRole('radio', { name: /^Mona .* – Mona / }).last();
    await section.waitFor();
    await fan.shot(`index-sections-${size}`);
    await section.click();
    await fan.sees('Mona Rerno');
    await fan.reload();
    await fan.shot(`index-page-${size}`);
    await fan.page.getByRole('link', { name: /Mona Rerno/ }).click();
    await fan.sees('Harbour Cup');
  }
});
