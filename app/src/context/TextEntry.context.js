import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The native input to draw. A bottom sheet supplies its own, which lifts it above the keyboard. */
export const TextEntryContext = createContext(TextInput);
