import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, OptionSheet, Pills, Tappable, Text } from '../../../components';
import { sizes } from '../../../theme';

export function MenuChip({ label, text, left, active, onPress }) {
  const color = active ? 'accent' : 'ink';
  return (
    <Tappable
      label={`${label}: ${text}`}
      onPress={onPress}
      minHeight={sizes.target}
      maxWidth="100%"
      justifyContent="center"
    >
      <Box
        flexDirection="row"
        alignItems="center"
        gap="xs"
        minHeight={36}
        pl="m"
        pr="s"
        borderRadius="pill"
        borderWidth={1}
        borderColor={active ? 'accent' : 'line'}
        bg={active ? 'accentSoft' : 'surface'}
      >
        {left}
        <Text variant="label" fontSize={13} color={color} numberOfLines={1} flexShrink={1}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color={color} />
      </Box>
    </Tappable>
  );
}

/** A filter with too many choices for pills. It stays out of sight when there is nothing to choose between. */
export function FilterMenu({ label, allLabel, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  if (options.length < 2 && !value) return null;
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <MenuChip
        label={label}
        text={chosen?.label ?? allLabel}
        active={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        title={label}
        visible={open}
        onClose={() => setOpen(false)}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function StatPills({ stats, ...pills }) {
  const { t } = useTranslation();
  const options = stats.map((value) => ({ value, label: t(`history.stat.${value}`) }));
  return <Pills label={t('history.filters.stat')} options={options} {...pills} />;
}

export function SeasonPills({ seasons, ...pills }) {
  const { t } = useTranslation();
  return (
    <Pills
      label={t('history.filters.season')}
      options={seasons.map((value) => ({ value, label: value }))}
      {...pills}
    />
  );
}
