import { useTranslation } from 'react-i18next';
import { Section, StatCards } from '../../../components';
import { Footnote } from '../../../components/Footnote';
import { POINT_STATS } from '@ultimate-tracker/rules/figures';

export function FigureCards({ figures, stats }) {
  const { t } = useTranslation();
  if (stats.every((stat) => figures[stat] == null)) return null;
  return (
    <StatCards stats={stats.map((stat) => ({ label: t(`history.stat.${stat}`), value: figures[stat] }))} />
  );
}

/** Points on offence and defence, where any were recorded. */
export function PointsPlayed({ figures }) {
  const { t } = useTranslation();
  if (figures?.offencePoints == null) return null;
  return (
    <Section title={t('history.figures.points')}>
      <FigureCards figures={figures} stats={POINT_STATS} />
      <Footnote>{t('history.figures.pointsNote')}</Footnote>
    </Section>
  );
}
