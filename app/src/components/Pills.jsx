import { touch } from '../helpers/touch.helper';
import { useIsLaptop } from '../hooks/useLayout';
import { kitStyles } from '../styles/kit.styles';
import { sizes } from '../theme';
import { Box, Text } from './primitives';
import { SideScroller } from './SideScroller';
import { Tappable } from './Tappable';

export function Pill({ label, selected, onPress, role = 'radio' }) {
  function press() {
    touch.tap();
    onPress();
  }
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={press}
      minHeight={sizes.target}
      maxWidth="100%"
      justifyContent="center"
      borderRadius="pill"
    >
      <Box
        minHeight={36}
        minWidth={sizes.target}
        px="l"
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        borderWidth={1}
        borderColor={selected ? 'primary' : 'line'}
        bg={selected ? 'primary' : 'surface'}
      >
        <Text variant="label" color={selected ? 'onPrimary' : 'ink'} numberOfLines={1}>
          {label}
        </Text>
      </Box>
    </Tappable>
  );
}

export function Pills({ options, value, onChange, label }) {
  const pills = options.map((option) => (
    <Pill
      key={String(option.value)}
      label={option.label}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  // A mouse's wheel does not turn sideways.
  if (useIsLaptop()) {
    return (
      <Box role="radiogroup" aria-label={label} flexDirection="row" flexWrap="wrap" columnGap="s">
        {pills}
      </Box>
    );
  }
  return (
    <SideScroller
      role="radiogroup"
      aria-label={label}
      selectedIndex={options.findIndex((option) => option.value === value)}
      contentContainerStyle={kitStyles.pills}
    >
      {pills}{' '}
    </SideScroller>
  );
}
