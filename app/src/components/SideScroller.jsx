import { Children, useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { kitStyles } from '../styles/kit.styles';

/** A row that scrolls sideways, and keeps the child at `selectedIndex` in the middle where it can. */
export function SideScroller({ selectedIndex, itemStyle, children, ...props }) {
  const scroller = useRef();
  const frames = useRef({});

  const centre = useCallback(() => {
    const { row, [selectedIndex]: item } = frames.current;
    if (row && item) scroller.current?.scrollTo({ x: Math.max(0, item.x + (item.width - row.width) / 2) });
  }, [selectedIndex]);
  useEffect(centre, [centre]);

  const measure = (part) => (event) => {
    frames.current[part] = event.nativeEvent.layout;
    centre();
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={measure('row')}
      style={kitStyles.strip}
      {...props}
    >
      {Children.map(children, (child, index) => (
        <View onLayout={measure(index)} style={itemStyle}>
          {child}
        </View>
      ))}
    </ScrollView>
  );
}
