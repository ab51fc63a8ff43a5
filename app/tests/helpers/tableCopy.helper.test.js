import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { toTabbedText } from '../../src/helpers/tableCopy.helper.web';

const asSpreadsheet = (rows) => parse(toTabbedText(rows), { delimiter: '\t' });

test('figures paste as numbers, an unknown as a blank, and a second line in a column of its own', () => {
  const rows = [
    [['Team'], ['+/−'], ['Spirit']],
    [['Condors', 'By head-to-head'], ['+12'], ['–']],
    [['Otters'], ['−7'], ['9.5']],
  ];
  expect(asSpreadsheet(rows)).toEqual([
    ['Team', '', "'+/−", 'Spirit'],
    ['Condors', 'By head-to-head', '12', ''],
    ['Otters', '', '-7', '9.5'],
  ]);
});

test('no name becomes a formula, or spills into another cell', () => {
  const names = fc.string({ unit: fc.constantFrom(...'=+-@"\t\n A1(') });
  fc.assert(
    fc.property(names, (name) => {
      const [[pasted, next], ...more] = asSpreadsheet([[[name], ['3']]]);
      expect([next, more]).toEqual(['3', []]);
      expect(pasted).not.toMatch(/^[=+@]|^-(?!\d+$)/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
