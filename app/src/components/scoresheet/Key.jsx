import { memo, useId } from 'react';
import { Pressable, Text, View } from 'react-native';
import { createDoubleTapFilter } from '../../helpers/doubleTap.helper';
import { touch } from '../../helpers/touch.helper';
import { KEY_TONES, keyStyles, MAX_TEXT_SCALE } from '../../styles/console.styles';
import { useAppTheme } from '../../theme';
import { Icon } from '../Icon';

const isRepeat = createDoubleTapFilter();

/** Every target on the console: big, felt, and deaf to the second half of a double tap. */
export function KeyFrame({ tone, spoken, selected, disabled, style, onPress, children }) {
  const key = useId();
  const { colors } = useAppTheme();
  const [fill, , edge] = KEY_TONES[tone];

  function press({ nativeEvent, timeStamp }) {
    // On a phone `timeStamp` is when the tap was handled, which a slow frame delays.
    const { pageX: x, pageY: y, timestamp: at = timeStamp } = nativeEvent;
    if (isRepeat({ key, x, y, at })) return;
    touch.tap();
    onPress();
  }

  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={spoken}
      aria-checked={selected}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        keyStyles.key,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        style,
        pressed && keyStyles.pressed,
      ]}
    >
      {children}
    </Pressable>
  );
}

export function KeyText({ tone, style, lines = 1, children }) {
  const color = useAppTheme().colors[KEY_TONES[tone][1]];
  return (
    <Text numberOfLines={lines} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[style, { color }]}>
      {children}
    </Text>
  );
}

/**
 * `grow` is its share of a row, and `size` is 'small' or 'large'. A `dense` key gives up height and padding
 * where the screen is short. With no `label` it is an icon alone, and needs `spoken`.
 */
export function Key({
  tone: usualTone = 'plain',
  icon,
  label,
  detail,
  spoken,
  grow,
  size,
  leading,
  dense,
  ...frame
}) {
  const tone = frame.disabled ? 'off' : usualTone;
  const align = !icon && keyStyles.centred;
  return (
    <KeyFrame
      tone={tone}
      spoken={spoken ?? (detail ? `${label}: ${detail}` : label)}
      style={[keyStyles.wide, leading && keyStyles.leading, dense && keyStyles.dense, grow && { flex: grow }]}
      {...frame}
    >
      {icon && <Icon name={icon} size={22} color={KEY_TONES[tone][1]} />}
      {label && (
        <View style={keyStyles.words}>
          <KeyText tone={tone} style={[keyStyles.label, keyStyles[size], align]} lines={detail ? 1 : 2}>
            {label}
          </KeyText>
          {detail && (
            <KeyText tone={tone} style={[keyStyles.detail, align]}>
              {detail}
            </KeyText>
          )}
        </View>
      )}
    </KeyFrame>
  );
}

/** A shirt number over a name, as one cell of a grid. `onPress` gets its `id`. */
export const ShirtKey = memo(function ShirtKey({ id, tone = 'plain', shirt, name, onPress, ...frame }) {
  return (
    <KeyFrame tone={tone} style={keyStyles.share} onPress={() => onPress(id)} {...frame}>
      {shirt != null && (
        <KeyText tone={tone} style={keyStyles.shirt}>
          {shirt}
        </KeyText>
      )}
      <KeyText tone={tone} style={keyStyles.name} lines={shirt == null ? 2 : 1}>
        {name}
      </KeyText>
    </KeyFrame>
  );
});

/** With `fills`, the row takes its share of the height that is left. */
export const KeyRow = ({ fills, children }) => (
  <View style={[keyStyles.row, fills && keyStyles.fills]}>{children}</View>
);
