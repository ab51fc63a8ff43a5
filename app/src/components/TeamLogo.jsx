import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';
import { initialsOf, pickFor } from '@ultimate-tracker/rules/crests';
import { serverUrl } from '../services/http';
import { onComeback } from '../services/live/connection';
import { kitStyles } from '../styles/kit.styles';
import { crestColors } from '../theme';
import { Icon } from './Icon';
import { Box, Text } from './primitives';

// A weak signal comes and goes with no word from the system.
const RETRY_MS = 60_000;

/** The address that would not load, which is forgotten when trying again may help. */
function useFailedUrl() {
  const [failedUrl, setFailedUrl] = useState();
  useEffect(() => {
    if (!failedUrl) return undefined;
    const forget = () => setFailedUrl(undefined);
    const timer = setTimeout(forget, RETRY_MS);
    const stopWatching = onComeback(forget);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [failedUrl]);
  return [failedUrl, setFailedUrl];
}

/** Decorative, since the team's name is always beside it. A team not yet known gets an empty shield. */
export const TeamLogo = memo(function TeamLogo({ team, size = 32 }) {
  const [failedUrl, setFailedUrl] = useFailedUrl();
  const frame = { 'aria-hidden': true, width: size, height: size, borderRadius: 'pill', overflow: 'hidden' };
  const centred = { ...frame, alignItems: 'center', justifyContent: 'center' };

  if (team?.logoUrl && team.logoUrl !== failedUrl) {
    return (
      <Box
        {...frame}
        bg="plate"
        borderWidth={1}
        borderColor="line"
        style={{ padding: size * 0.07 }}
        testID="team-logo"
      >
        <Image
          source={serverUrl(team.logoUrl)}
          accessibilityLabel={team.name}
          contentFit="contain"
          cachePolicy="memory-disk"
          style={kitStyles.fill}
          onError={() => setFailedUrl(team.logoUrl)}
        />
      </Box>
    );
  }
  if (!team?.name) {
    return (
      <Box {...centred} bg="sunken">
        <Icon name="shield-outline" size={size * 0.55} />
      </Box>
    );
  }
  return (
    <Box {...centred} style={{ backgroundColor: pickFor(team.name, crestColors) }}>
      <Text
        weight="bold"
        color="onCharcoal"
        fontSize={size * 0.38}
        lineHeight={size}
        allowFontScaling={false}
      >
        {initialsOf(team.name)}
      </Text>
    </Box>
  );
});
