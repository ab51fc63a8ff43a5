import { createBox } from '@shopify/restyle';
import { Children } from 'react';
import { Divider, TouchableRipple } from 'react-native-paper';
import { kitStyles } from '../styles/kit.styles';
import { Card } from './Card';
import { Icon } from './Icon';
import { linkable } from './linkable';
import { Box, Text } from './primitives';

const RippleBox = createBox(TouchableRipple);

const PressableRow = linkable(function PressableRow({ label, role = 'button', children, ...props }) {
  return (
    <RippleBox role={role} aria-label={label} style={props.disabled && kitStyles.disabled} {...props}>
      <>{children}</>
    </RippleBox>
  );
});

export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card flush overflow="hidden">
      {rows.map((row, index) => (
        <Box key={row.key}>
          {index > 0 && <Divider leftInset />}
          {row}
        </Box>
      ))}
    </Card>
  );
}

/** `right` sits beside the pressable part, so it may hold a control of its own. */
export function ListRow({
  title,
  subtitle,
  icon,
  left,
  value,
  right,
  onPress,
  destructive,
  chevron = true,
  ...props
}) {
  const opens = Boolean(onPress || props.to);
  const Main = opens ? PressableRow : Box;
  return (
    <Box flexDirection="row" alignItems="center">
      <Main
        onPress={onPress}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="m"
        minHeight={56}
        py="s"
        pl="l"
        pr="m"
        {...props}
      >
        {icon ? <Icon name={icon} color={destructive ? 'danger' : 'accent'} /> : left}
        <Box flex={1}>
          <Text weight="semibold" color={destructive ? 'danger' : 'ink'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Box>
        {value != null && (
          <Text
            color="muted"
            tabular
            textAlign="right"
            maxWidth="50%"
            numberOfLines={2}
            mr={opens ? 'none' : 'xs'}
          >
            {value}
          </Text>
        )}
        {opens && chevron && !right && !destructive && (
          <Icon name="chevron-right" size={20} color="outline" />
        )}
      </Main>
      {right ? <Box pr="m">{right}</Box> : null}
    </Box>
  );
}
