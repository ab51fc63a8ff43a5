import { useState } from 'react';
import { Switch } from 'react-native-paper';
import { useCountries } from '../../hooks/useCountries';
import { sizes } from '../../theme';
import { CountrySheet } from '../CountrySheet';
import { FieldFrame } from '../FieldFrame';
import { Flag } from '../Flag';
import { OptionSheet } from '../OptionSheet';
import { Pill } from '../Pills';
import { Box, Text } from '../primitives';
import { PickerButton } from './PickerButton';
import { useField } from './useField';

const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

export function ChoiceField({ form, name, label, hint, options, multiple }) {
  const { value, onChange, error } = useField(form, name);
  const chosen = multiple ? (value ?? []) : [value];
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Box
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        flexDirection="row"
        flexWrap="wrap"
        columnGap="s"
      >
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            selected={chosen.includes(option.value)}
            onPress={() => onChange(multiple ? toggled(chosen, option.value) : option.value)}
          />
        ))}
      </Box>
    </FieldFrame>
  );
}

function SheetField({ form, name, label, hint, placeholder, describe, Picker, ...picker }) {
  const { value, onChange, error } = useField(form, name);
  const [open, setOpen] = useState(false);
  const shown = describe(value);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={shown?.label}
        left={shown?.left}
        placeholder={placeholder}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <Picker
        title={label}
        visible={open}
        onClose={() => setOpen(false)}
        value={value}
        onChange={onChange}
        {...picker}
      />
    </FieldFrame>
  );
}

export function SelectField(props) {
  const describe = (value) => props.options.find((option) => option.value === value);
  return <SheetField Picker={OptionSheet} describe={describe} {...props} />;
}

export function CountryField(props) {
  const { nameOf } = useCountries();
  const describe = (code) => (code ? { label: nameOf(code), left: <Flag country={code} /> } : null);
  return <SheetField Picker={CountrySheet} describe={describe} {...props} />;
}

export function SwitchRow({ label, hint, value, onChange, disabled }) {
  return (
    <Box flexDirection="row" alignItems="center" gap="l" minHeight={sizes.target}>
      <Box flex={1}>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Box>
      <Switch aria-label={label} value={Boolean(value)} onValueChange={onChange} disabled={disabled} />
    </Box>
  );
}

export function SwitchField({ form, name, ...props }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldFrame error={error}>
      <SwitchRow value={value} onChange={onChange} {...props} />
    </FieldFrame>
  );
}
