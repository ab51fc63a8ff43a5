import { Platform } from 'react-native';
import { FieldFrame } from '../FieldFrame';
import { Input } from '../Input';
import { MomentInput } from './MomentInput';
import { useField } from './useField';

export function TextField({ form, name, parse = (text) => text, ...props }) {
  const { value, onChange, onBlur, ref, error } = useField(form, name);
  // In a browser, Enter sends a form. On a phone that key puts the keyboard away.
  const sendsOnEnter = Platform.OS === 'web' && !props.multiline;
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => onChange(parse(text))}
      onBlur={onBlur}
      error={error}
      {...(sendsOnEnter && { onSubmitEditing: form.submit, blurOnSubmit: false })}
      {...props}
    />
  );
}

// Anything but a whole number stays text, for the schema to refuse beside the field.
const wholeNumber = (text) => (/^\d{1,15}$/.test(text) ? Number(text) : text);

export const NumberField = (props) => <TextField inputMode="numeric" parse={wholeNumber} {...props} />;

export const EmailField = (props) => (
  <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
);

function MomentField({ form, name, label, hint, mode }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <MomentInput
        mode={mode}
        label={label}
        value={value ?? ''}
        onChange={onChange}
        invalid={Boolean(error)}
      />
    </FieldFrame>
  );
}

export const DateField = (props) => <MomentField mode="date" {...props} />;
export const TimeField = (props) => <MomentField mode="time" {...props} />;
