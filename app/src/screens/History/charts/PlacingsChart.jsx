import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Polyline } from 'react-native-svg';
import { NameCell } from '../../../components/recordLinks';
import { linearScale, placeAxis, thinTo, unbrokenRuns, yearOf } from '../../../helpers/chart.helper';
import { dotted, medalFor } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { useAppTheme } from '../../../theme';
import { PlaceBadge } from '../parts/badges';
import { AXIS_BASELINE, CHART_HEIGHT, ChartCard, ChartLabel } from './ChartCard';
import { editionName } from '@ultimate-tracker/rules/tables/phrases';

const [LEFT, RIGHT, TOP, BOTTOM] = [46, 16, 14, CHART_HEIGHT - 32];
const YEAR_LABEL_WIDTH = 52;

function Axes({ width, axis, years }) {
  const { colors } = useAppTheme();
  const { place } = useFigures();
  return (
    <G>
      {axis.marks.map((mark) => (
        <G key={mark}>
          <Line x1={LEFT - 10} x2={width} y1={axis.y(mark)} y2={axis.y(mark)} stroke={colors.line} />
          <ChartLabel x={LEFT - 15} y={axis.y(mark) + 4} textAnchor="end">
            {place(mark)}
          </ChartLabel>
        </G>
      ))}
      {years.map(({ year, x }) => (
        <ChartLabel key={year} x={x} y={AXIS_BASELINE}>
          {year}
        </ChartLabel>
      ))}
    </G>
  );
}

function Placings({ points, picked }) {
  const { colors } = useAppTheme();
  const radius = points.length > 40 ? 3.5 : 5;
  const { x, y } = points[picked];
  return (
    <G>
      <Line x1={x} x2={x} y1={0} y2={BOTTOM + 12} stroke={colors.outline} strokeDasharray="2 4" />
      {unbrokenRuns(points).map((run) => (
        <Polyline
          key={run[0].year}
          points={run.map((point) => `${point.x},${point.y}`).join(' ')}
          fill="none"
          stroke={colors.sky}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
      <Circle cx={x} cy={y} r={radius + 4} fill={colors.surface} stroke={colors.ink} strokeWidth={1.5} />
      {points.map((point, index) => {
        const medal = medalFor(point.place);
        return (
          <Circle
            key={index}
            testID={`placing-${medal ?? 'other'}`}
            cx={point.x}
            cy={point.y}
            r={medal ? radius : radius - 1}
            fill={colors[medal ?? 'accent']}
            stroke={colors[medal ? 'charcoal' : 'surface']}
            strokeWidth={0.8}
          />
        );
      })}
    </G>
  );
}

/** A team's final places over the years, oldest first, with medals in their colours. */
export function PlacingsChart({ teamId, placings }) {
  const { t } = useTranslation();
  const { place } = useFigures();
  const places = placings.map((placing) => placing.place);
  const times = placings.map(({ startDate }) => yearOf(startDate));
  const [from, to] = [Math.floor(Math.min(...times)), Math.floor(Math.max(...times))];

  function draw(width, picked) {
    const x = linearScale([from, to + 1], [LEFT - 6, width - RIGHT + 6]);
    const axis = placeAxis(places, [TOP, BOTTOM]);
    const points = times.map((year, index) => ({
      year,
      place: places[index],
      x: x(year),
      y: axis.y(places[index]),
    }));
    const years = Array.from({ length: to - from + 1 }, (_, index) => ({
      year: from + index,
      x: x(from + index + 0.5),
    }));
    return {
      positions: points.map((point) => point.x),
      drawing: (
        <>
          <Axes
            width={width}
            axis={axis}
            years={thinTo(years, Math.floor((width - LEFT) / YEAR_LABEL_WIDTH))}
          />
          <Placings points={points} picked={picked} />
        </>
      ),
    };
  }

  return (
    <ChartCard
      testID="placings-chart"
      items={placings}
      draw={draw}
      summary={t('history.chart.placings', {
        total: placings.length,
        from,
        to,
        best: place(Math.min(...places)),
        titles: places.filter((at) => at === 1).length,
      })}
      readout={(placing) => (
        <NameCell
          to={SCREEN.TeamTournament}
          params={{ teamId, tournamentId: placing.tournamentId }}
          gap="m"
          left={<PlaceBadge place={placing.place} />}
          name={editionName(placing)}
          detail={dotted(placing.name, placing.divisionName)}
        />
      )}
    />
  );
}
