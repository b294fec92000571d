import type { TextStyle } from 'react-native';

/** Makes a multiline input grow with its text, which a phone's does by default. */
export const GROWING_INPUT_STYLE: TextStyle = {};
