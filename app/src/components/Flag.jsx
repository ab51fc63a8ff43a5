import { lazy, Suspense } from 'react';
import { Icon } from './Icon';
import { Box } from './primitives';

// The drawings load apart from the app, and a page is whole without them.
const FlagImage = lazy(() => import('./FlagImage').catch(() => ({ default: () => null })));

/** `size` is the width. No country gives a globe. */
export function Flag({ country, size = 24 }) {
  if (!country) return <Icon name="earth" size={size} color="accent" />;
  return (
    <Box
      aria-hidden
      width={size}
      height={Math.round((size * 2) / 3)}
      borderRadius="xs"
      overflow="hidden"
      bg="sunken"
      borderWidth={0.5}
      borderColor="line"
    >
      <Suspense>
        <FlagImage country={country} />
      </Suspense>
    </Box>
  );
}
