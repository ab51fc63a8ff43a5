import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { Box, Card, IconAction } from '../../../components';
import { indexOfNearest } from '../../../helpers/chart.helper';
import { typefaces, useAppTheme } from '../../../theme';

export const CHART_HEIGHT = 176;
export const AXIS_BASELINE = CHART_HEIGHT - 4;

export function ChartLabel({ color = 'muted', strong, ...props }) {
  const { colors } = useAppTheme();
  const fontFamily = strong ? typefaces.bold : typefaces.regular;
  return (
    <SvgText fontSize={11} fontFamily={fontFamily} textAnchor="middle" fill={colors[color]} {...props} />
  );
}

/**
 * A chart with one of its `items` picked out and spelled out beneath. A tap picks the nearest; the arrows
 * step through them all, which is also how a screen reader or a keyboard reads it.
 * `draw(width, picked)` gives `{positions, drawing}`: each item's x, and the SVG.
 */
export function ChartCard({ items, summary, draw, readout, testID }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState(Infinity);
  const last = items.length - 1;
  const picked = Math.min(chosen, last);
  const { positions, drawing } = draw(width, picked);
  // The web's press event is a mouse event.
  const pick = ({ nativeEvent }) =>
    setChosen(indexOfNearest(positions, nativeEvent.locationX ?? nativeEvent.offsetX));

  return (
    <Card flush testID={testID}>
      <Box
        m="m"
        mb="s"
        height={CHART_HEIGHT}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Pressable role="img" aria-label={summary} tabIndex={-1} onPress={pick}>
          <Box aria-hidden pointerEvents="none" height={CHART_HEIGHT}>
            {width > 0 && (
              <Svg width={width} height={CHART_HEIGHT}>
                {drawing}
              </Svg>
            )}
          </Box>
        </Pressable>
      </Box>
      <Box
        flexDirection="row"
        alignItems="center"
        minHeight={64}
        borderTopWidth={1}
        borderColor="line"
        pl="l"
        pr="xs"
        py="xs"
      >
        <Box flex={1} aria-live="polite">
          {readout(items[picked])}
        </Box>
        <IconAction
          icon="chevron-left"
          label={t('history.chart.earlier')}
          disabled={picked === 0}
          onPress={() => setChosen(picked - 1)}
        />
        <IconAction
          icon="chevron-right"
          label={t('history.chart.later')}
          disabled={picked === last}
          onPress={() => setChosen(picked + 1)}
        />
      </Box>
    </Card>
  );
}
