import { signInStyles } from '../styles/signIn.styles';
import { TextField } from './form';

const digitsOnly = (text) => text.replace(/\D/g, '').slice(0, 6);

export const CodeField = (props) => (
  <TextField parse={digitsOnly} inputMode="numeric" contentStyle={signInStyles.code} {...props} />
);
