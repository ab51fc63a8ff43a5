import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Box, Text } from '../components/primitives';
import { Tappable } from '../components/Tappable';
import { MAIN_TABS } from '../constants/tabs.constants';
import { touch } from '../helpers/touch.helper';
import { kitStyles } from '../styles/kit.styles';
import { shadows, sizes, spacing } from '../theme';
import { useTabLabels } from './useTabLabels';

function Highlight({ index, width }) {
  const [position] = useState(() => new Animated.Value(index));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.spring(position, { toValue: index, speed: 18, bounciness: 4, useNativeDriver }).start();
  }, [index, position]);

  const slide = { width, transform: [{ translateX: Animated.multiply(position, width) }] };
  return (
    <Animated.View style={[kitStyles.tabHighlight, slide]}>
      <Box flex={1} bg="charcoalRaised" borderRadius="pill" />
    </Animated.View>
  );
}

function TabButton({ name, selected, label, spoken, unsynced, onPress }) {
  const { icon, activeIcon } = MAIN_TABS[name];
  const color = selected ? 'sky' : 'onCharcoalMuted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      label={spoken}
      onPress={onPress}
      flex={1}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
    >
      <Box>
        <Icon name={selected ? activeIcon : icon} color={color} size={22} />
        <CountBadge count={unsynced} top={-4} left={16} />
      </Box>
      <Text
        weight="semibold"
        fontSize={11}
        lineHeight={15}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export function FloatingTabs({ state, navigation, insets }) {
  const [width, setWidth] = useState(0);
  const labelsOf = useTabLabels();

  function open({ key, name }) {
    touch.tap();
    const { defaultPrevented } = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!defaultPrevented) navigation.navigate(name);
  }

  return (
    <Box
      role="navigation"
      position="absolute"
      left={0}
      right={0}
      bottom={Math.max(insets.bottom, spacing.m)}
      px="l"
      alignItems="center"
      style={kitStyles.passThrough}
    >
      <Box
        width="100%"
        maxWidth={420}
        height={sizes.tabBar}
        p="xs"
        bg="charcoal"
        borderRadius="pill"
        style={shadows.floating}
      >
        <Box
          role="tablist"
          flex={1}
          flexDirection="row"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Highlight index={state.index} width={width / state.routes.length} />
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name}
              selected={index === state.index}
              {...labelsOf(route.name)}
              onPress={() => open(route)}
            />
          ))}
        </Box>
      </Box>
    </Box>
  );
}
