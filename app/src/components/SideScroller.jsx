import { Children, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { kitStyles } from '../styles/kit.styles';
import { SideScrollView } from './SideScrollView';

const SLACK = 8;

/**
 * A row that scrolls sideways, and keeps the child at `selectedIndex` in the middle where it can.
 * `onMore` hears whether part of the row lies beyond the right edge.
 */
export function SideScroller({ selectedIndex, itemStyle, onMore, children, ...props }) {
  const scroller = useRef();
  const frames = useRef({});

  const centre = useCallback(() => {
    const { row, [selectedIndex]: item } = frames.current;
    if (row && item) scroller.current?.scrollTo({ x: Math.max(0, item.x + (item.width - row.width) / 2) });
  }, [selectedIndex]);
  useEffect(centre, [centre]);

  function reportMore() {
    const { row, offset = 0, [Children.count(children) - 1]: last } = frames.current;
    if (row && last) onMore?.(last.x + last.width - offset - row.width > SLACK);
  }

  function follow({ nativeEvent }) {
    frames.current.offset = nativeEvent.contentOffset.x;
    reportMore();
  }

  const measure = (part) => (event) => {
    frames.current[part] = event.nativeEvent.layout;
    centre();
    reportMore();
  };

  return (
    <SideScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={measure('row')}
      onScroll={follow}
      scrollEventThrottle={50}
      style={kitStyles.strip}
      {...props}
    >
      {Children.map(children, (child, index) => (
        <View onLayout={measure(index)} style={itemStyle}>
          {child}
        </View>
      ))}
    </SideScrollView>
  );
}
