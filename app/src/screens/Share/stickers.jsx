import { createContext, useContext } from 'react';
import { Box, Text } from '../../components';
import { APP_NAME } from '../../constants/tabs.constants';
import { storyColors } from '../../theme';

/** `unit` is the size of one design point on screen, and `palette` the template's colours. */
const CanvasContext = createContext(null);

function Line({ size, tone = 'ink', caps, children, ...props }) {
  const { unit, palette } = useContext(CanvasContext);
  if (children == null || children === '') return null;
  return (
    <Text
      weight="semibold"
      fontSize={size * unit}
      lineHeight={size * unit * 1.22}
      textTransform={caps ? 'uppercase' : 'none'}
      allowFontScaling={false}
      style={{ color: palette[tone] }}
      {...props}
    >
      {children}
    </Text>
  );
}

function Stack({ space = 0, style, ...props }) {
  const { unit } = useContext(CanvasContext);
  return <Box style={[{ gap: space * unit }, style]} {...props} />;
}

const Rule = () => <Box height={1} style={{ backgroundColor: storyColors.rule }} />;

// A long name gets smaller type rather than a taller card.
const fitted = (size, text, roomy) => size * Math.max(0.5, Math.min(1, Math.sqrt(roomy / text.length)));

function Heading({ story, nameSize, textAlign }) {
  return (
    <Stack space={4}>
      <Line size={11} tone="accent" caps textAlign={textAlign}>
        {story.kicker}
      </Line>
      <Line size={fitted(nameSize, story.name, 16)} weight="bold" textAlign={textAlign}>
        {story.name}
      </Line>
      <Line size={fitted(15, story.title, 60)} textAlign={textAlign}>
        {story.title}
      </Line>
      <Line size={13} tone="muted" weight="regular" textAlign={textAlign}>
        {story.subtitle}
      </Line>
    </Stack>
  );
}

function Figure({ stat, size, tone, ...props }) {
  return (
    <Box {...props}>
      <Line size={size} tone={tone} weight="bold">
        {stat.value}
      </Line>
      <Line size={size > 60 ? 16 : 11} tone="muted" caps>
        {stat.label}
      </Line>
    </Box>
  );
}

function Spotlight({ story }) {
  const others = story.stats.filter((stat) => stat !== story.best);
  return (
    <>
      <Heading story={story} nameSize={24} textAlign="center" />
      <Figure stat={story.best} size={92} tone="accent" alignItems="center" />
      <Rule />
      <Box flexDirection="row" justifyContent="space-around">
        {others.map((stat) => (
          <Figure key={stat.stat} stat={stat} size={26} alignItems="center" />
        ))}
      </Box>
    </>
  );
}

function Scorecard({ story }) {
  return (
    <>
      <Heading story={story} nameSize={26} />
      {story.stats.map(({ stat, label, value }) => (
        <Stack key={stat} space={12}>
          <Rule />
          <Box flexDirection="row" alignItems="center" justifyContent="space-between">
            <Line size={14} caps>
              {label}
            </Line>
            <Line size={28} tone="accent" weight="bold">
              {value}
            </Line>
          </Box>
        </Stack>
      ))}
    </>
  );
}

function Headline({ story }) {
  return (
    <>
      <Heading story={story} nameSize={34} />
      <Stack flexDirection="row" flexWrap="wrap" space={12}>
        {story.stats.map((stat) => (
          <Figure key={stat.stat} stat={stat} size={48} width="47%" />
        ))}
      </Stack>
    </>
  );
}

const LAYOUTS = { spotlight: Spotlight, scorecard: Scorecard, headline: Headline };

export const TEMPLATES = Object.keys(LAYOUTS);

/** The stats alone, with a clear margin around them. */
export function Sticker({ story, template, unit, ref }) {
  const Layout = LAYOUTS[template];
  const palette = storyColors[template];
  return (
    <CanvasContext value={{ unit, palette }}>
      <Box ref={ref} collapsable={false} width={Math.round(312 * unit)} style={{ padding: 6 * unit }}>
        <Stack
          space={14}
          style={{ backgroundColor: palette.panel, borderRadius: 24 * unit, padding: 22 * unit }}
        >
          <Layout story={story} />
          <Line
            size={10}
            tone="muted"
            weight="regular"
            textAlign={template === 'spotlight' ? 'center' : 'left'}
          >
            {[APP_NAME, story.note].filter(Boolean).join(' · ')}
          </Line>
        </Stack>
      </Box>
    </CanvasContext>
  );
}
