import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Box, Text } from '..';
import { layOutBracket } from '../../helpers/bracketLayout.helper';
import { roundName } from '../../helpers/bracketText.helper';
import { useAppTheme } from '../../theme';
import { BracketMatch } from './BracketMatch';

const MATCH = { minWidth: 150, maxWidth: 200, height: 96 };
const GAP = { across: 20, down: 12 };
const STROKE = 1;
// Beside two rounds: the page's margin, and a glimpse of the lines that lead on to the third.
const MARGINS = 34;

/** Pixel positions for a laid-out tree. Matches grow with the phone's text size. */
function useGeometry({ columns, rowCount }) {
  const { fontScale, width: screenWidth } = useWindowDimensions();
  const halfScreen = (screenWidth - MARGINS - GAP.across) / 2;
  const width = Math.min(Math.max(halfScreen, MATCH.minWidth), MATCH.maxWidth) * Math.max(1, fontScale);
  const height = MATCH.height * Math.max(1, fontScale);
  const cornerOf = ({ column, row }) => ({
    left: column * (width + GAP.across),
    top: row * (height + GAP.down),
  });

  /** The three strokes from a match to the one that its winner goes on to: out, along and in. */
  function connector({ from, to }) {
    const [start, end] = [cornerOf(from), cornerOf(to)];
    const [exit, bend] = [start.left + width, end.left - GAP.across / 2];
    const [fromY, toY] = [start.top + height / 2, end.top + height / 2];
    return [
      { left: exit, top: fromY, width: bend - exit, height: STROKE },
      { left: bend, top: Math.min(fromY, toY), width: STROKE, height: Math.abs(toY - fromY) + STROKE },
      { left: bend, top: toY, width: end.left - bend, height: STROKE },
    ];
  }

  const canvas = {
    width: columns.length * (width + GAP.across) - GAP.across,
    height: rowCount * (height + GAP.down) - GAP.down,
  };
  return { match: { width, height }, canvas, cornerOf, connector };
}

function BracketTree({ tree, timeZone, actionOf }) {
  const { t } = useTranslation();
  const { spacing } = useAppTheme();
  const { match, canvas, cornerOf, connector } = useGeometry(tree);

  return (
    <Box style={{ marginHorizontal: -spacing.l }}>
      <ScrollView horizontal tabIndex={0}>
        <Box px="l" pb="m" gap="s">
          <Box flexDirection="row" style={{ gap: GAP.across }}>
            {tree.columns.map((slot) => (
              <Box key={slot.id} width={match.width}>
                <Text variant="subheading" role="heading" aria-level={2}>
                  {roundName(slot, t)}
                </Text>
              </Box>
            ))}
          </Box>
          <Box {...canvas}>
            {tree.links.flatMap(connector).map((stroke, index) => (
              <Box key={index} position="absolute" bg="outline" {...stroke} />
            ))}
            {tree.nodes.map((node) => (
              <Box key={node.slot.id} position="absolute" {...cornerOf(node)} {...match}>
                <BracketMatch
                  slot={node.slot}
                  timeZone={timeZone}
                  action={node.slot.game && actionOf?.(node.slot)}
                />
              </Box>
            ))}
          </Box>
        </Box>
      </ScrollView>
    </Box>
  );
}

/** The title tree, then one for each other place that is played for. `actionOf(slot)` makes a game pressable. */
export const BracketTrees = ({ slots, ...shared }) =>
  layOutBracket(slots).map((tree) => <BracketTree key={tree.place} tree={tree} {...shared} />);
