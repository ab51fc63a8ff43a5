import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { ScrollView } from 'react-native';
import { Box, Medal, Text } from '../../../components';
import { LinkArea } from '../../../components/recordLinks';
import { editionName } from '../../../helpers/figures.helper';
import { useIsWide } from '../../../hooks/useLayout';
import { kitStyles } from '../../../styles/kit.styles';
import { shadows } from '../../../theme';

/** A row that slides on a phone. A mouse cannot turn one and a printer cuts it, so on a laptop it wraps. */
function Rail(props) {
  if (useIsWide()) return <Box flexDirection="row" flexWrap="wrap" gap="m" {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={kitStyles.cardRail}
      contentContainerStyle={kitStyles.cardRailContent}
      {...props}
    />
  );
}

/** A player's own awards: what, where and when. */
export const MedalRow = ({ awards }) => (
  <Rail testID="medal-row">
    {awards.map(({ id, title, medal, tournamentId, tournamentName, year }) => (
      <LinkArea
        key={id}
        to={SCREEN.Tournament}
        params={{ tournamentId }}
        flexDirection="column"
        width={136}
        p="m"
        bg="surface"
        borderRadius="l"
        style={shadows.card}
      >
        <Medal medal={medal} size={44} />
        <Box gap="xxs">
          <Text variant="label" lineHeight={18} textAlign="center">
            {title}
          </Text>
          <Text variant="caption" fontSize={12} lineHeight={16} textAlign="center">
            {editionName({ tournamentName, season: String(year) })}
          </Text>
        </Box>
      </LinkArea>
    ))}
  </Rail>
);
