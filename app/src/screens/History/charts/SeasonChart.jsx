import { useTranslation } from 'react-i18next';
import { G, Line, Rect } from 'react-native-svg';
import { marked } from '../../../components/Footnote';
import { Text } from '../../../components';
import { thinTo } from '../../../helpers/chart.helper';
import { dotted, hasFigures } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { useAppTheme } from '../../../theme';
import { AXIS_BASELINE, CHART_HEIGHT, ChartCard, ChartLabel } from './ChartCard';

const [TOP, FLOOR] = [20, CHART_HEIGHT - 22];
const WIDEST_BAR = 40;
const NARROWEST_LABELLED_SLOT = 22;
const CHARACTER_WIDTH = 7;

function Bar({ x, slot, season, stat, most, picked }) {
  const { colors } = useAppTheme();
  const { whole } = useFigures();
  const value = season[stat];
  const width = Math.min(WIDEST_BAR, slot * 0.68);
  // A zero keeps a sliver, which tells it from an unknown.
  const height = value == null ? 0 : Math.max(2, (value / most) * (FLOOR - TOP));
  return (
    <G>
      {value != null && (
        <Rect
          testID="season-bar"
          x={x - width / 2}
          y={FLOOR - height}
          width={width}
          height={height}
          rx={Math.min(4, width / 3)}
          fill={picked ? colors.ink : colors.sky}
        />
      )}
      {(picked || slot >= NARROWEST_LABELLED_SLOT) && (
        <ChartLabel x={x} y={FLOOR - height - 6} strong={picked} color={picked ? 'ink' : 'muted'}>
          {value == null ? whole(value) : marked(whole(value), season)}
        </ChartLabel>
      )}
    </G>
  );
}

/** One of a player's stats, season by season. A season in which nobody recorded it has no bar. */
export function SeasonChart({ seasons, stat }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { statPhrases } = useFigures();
  const best = seasons.reduce((top, season) => ((season[stat] ?? -1) > (top[stat] ?? -1) ? season : top));
  const labelWidth = (Math.max(...seasons.map(({ season }) => season.length)) + 2) * CHARACTER_WIDTH;

  function draw(width, picked) {
    const slot = width / seasons.length;
    const slots = seasons.map((season, index) => ({ season, x: slot * (index + 0.5) }));
    const inside = (x) =>
      Math.min(Math.max(x, labelWidth / 2 - CHARACTER_WIDTH), width - labelWidth / 2 + CHARACTER_WIDTH);
    return {
      positions: slots.map(({ x }) => x),
      drawing: (
        <>
          <Line x1={0} x2={width} y1={FLOOR} y2={FLOOR} stroke={colors.line} />
          {slots.map(({ season, x }, index) => (
            <Bar
              key={season.season}
              x={x}
              slot={slot}
              season={season}
              stat={stat}
              most={best[stat] || 1}
              picked={index === picked}
            />
          ))}
          {thinTo(slots, Math.floor(width / labelWidth)).map(({ season, x }) => (
            <ChartLabel key={season.season} x={inside(x)} y={AXIS_BASELINE}>
              {season.season}
            </ChartLabel>
          ))}
        </>
      ),
    };
  }

  return (
    <ChartCard
      testID="season-chart"
      items={seasons}
      draw={draw}
      summary={t('history.chart.seasons', {
        stat: t(`stats.${stat}`),
        best: best[stat],
        season: best.season,
      })}
      readout={(season) => (
        <>
          <Text variant="label">
            {dotted(
              season.season,
              t('history.count.tournaments', { count: season.tournaments }),
              season.imported && t('history.imported'),
            )}
          </Text>
          <Text variant="caption" fontSize={12} lineHeight={16}>
            {hasFigures(season) ? dotted(...statPhrases(season)) : t('history.player.noStatsKept')}
          </Text>
        </>
      )}
    />
  );
}
