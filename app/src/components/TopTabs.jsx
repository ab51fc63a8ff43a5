import { useState } from 'react';
import { touch } from '../helpers/touch.helper';
import { kitStyles } from '../styles/kit.styles';
import { shadows, sizes, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { Box, Text } from './primitives';
import { SideScroller } from './SideScroller';
import { Tappable } from './Tappable';

function Segment({ label, selected, onPress }) {
  const raised = useAppTheme().dark ? 'charcoalRaised' : 'surface';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      flexGrow={1}
      minHeight={sizes.target}
      p="xs"
      borderRadius="m"
    >
      <Box
        flex={1}
        px="s"
        alignItems="center"
        justifyContent="center"
        borderRadius="s"
        bg={selected ? raised : 'transparent'}
        style={selected && shadows.card}
      >
        <Text variant="label" color={selected ? 'ink' : 'muted'} numberOfLines={1}>
          {label}
        </Text>
      </Box>
    </Tappable>
  );
}

/** Shares the width between its tabs, and scrolls when they do not fit. */
export function TopTabs({ options, value, onChange }) {
  const [hasMore, setHasMore] = useState(false);
  function choose(chosen) {
    touch.tap();
    onChange(chosen);
  }
  return (
    <Box bg="sunken" borderRadius="m" overflow="hidden">
      <SideScroller
        role="tablist"
        onMore={setHasMore}
        selectedIndex={options.findIndex((option) => option.value === value)}
        itemStyle={kitStyles.grow}
        contentContainerStyle={kitStyles.grow}
      >
        {options.map((option) => (
          <Segment
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => choose(option.value)}
          />
        ))}
      </SideScroller>
      {hasMore && (
        <Box
          position="absolute"
          top={0}
          right={0}
          bottom={0}
          justifyContent="center"
          bg="sunken"
          style={kitStyles.untouchable}
        >
          <Icon name="chevron-right" size={18} />
        </Box>
      )}
    </Box>
  );
}
