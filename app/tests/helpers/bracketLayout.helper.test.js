import { planBracket } from '@ultimate-tracker/rules/seeding';
import fc from 'fast-check';
import { i18next } from '../../src/config/i18n';
import { layOutBracket } from '../../src/helpers/bracketLayout.helper';
import { roundName } from '../../src/helpers/bracketText.helper';

function slotsFor(teamCount, placement) {
  const seeds = Array.from({ length: teamCount }, (_, index) => ({ kind: 'team', teamId: `team-${index}` }));
  return planBracket(seeds, { placement }).map((slot) => ({
    ...slot,
    sideA: { source: slot.sourceA },
    sideB: { source: slot.sourceB },
  }));
}

test('any bracket is drawn whole, with no two games overlapping and each midway between its feeders', () => {
  const anyBracket = [fc.integer({ min: 2, max: 64 }), fc.constantFrom('none', 'third', 'all')];
  fc.assert(
    fc.property(...anyBracket, (teamCount, placement) => {
      const slots = slotsFor(teamCount, placement);
      const trees = layOutBracket(slots);
      expect(trees.flatMap(({ nodes }) => nodes)).toHaveLength(slots.length);

      for (const { nodes, links } of trees) {
        expect(links).toHaveLength(nodes.length - 1);
        for (const node of nodes) {
          const near = nodes.filter(
            ({ column, row }) => column === node.column && Math.abs(row - node.row) < 1,
          );
          expect(near).toHaveLength(1);
          const feeders = links.filter(({ to }) => to === node).map(({ from }) => from);
          if (feeders.length === 0) continue;
          expect(feeders.map(({ column }) => column)).toEqual([node.column - 1, node.column - 1]);
          expect(node.row).toBe((feeders[0].row + feeders[1].row) / 2);
        }
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('rounds are named after what is at stake', () => {
  const namesFor = (teamCount, placement) =>
    layOutBracket(slotsFor(teamCount, placement)).map(({ columns }) =>
      columns.map((slot) => roundName(slot, i18next.t)),
    );
  expect(namesFor(11, 'none')).toEqual([['Round of 16', 'Quarterfinals', 'Semifinals', 'Final']]);
  expect(namesFor(8, 'all').slice(1)).toEqual([
    ['Third-place game'],
    ['Places 5–8', 'Game for place 5'],
    ['Game for place 7'],
  ]);
});
