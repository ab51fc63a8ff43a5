import * as drawings from 'country-flag-icons/string/3x2';
import { Image } from 'expo-image';
import { kitStyles } from '../styles/kit.styles';

const flags = { ...drawings };

export default function FlagImage({ country }) {
  if (!flags[country]) return null;
  return (
    <Image
      source={`data:image/svg+xml;base64,${btoa(flags[country])}`}
      accessibilityLabel={country}
      style={kitStyles.fill}
    />
  );
}
