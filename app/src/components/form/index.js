export { useSchemaForm } from '../../hooks/useSchemaForm';
export { FieldFrame } from '../FieldFrame';
export { Input } from '../Input';
export { ChoiceField, CountryField, SelectField, SwitchField, SwitchRow } from './choiceFields';
export { FormPage, FormSheet, SubmitButton } from './FormPage';
export { LogoField } from './LogoField';
export { DateField, EmailField, NumberField, TextField, TimeField } from './textFields';
export { useField } from './useField';
