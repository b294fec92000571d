import { StyleSheet, type TextStyle } from 'react-native';

type ColorProperty = 'color' | 'backgroundColor' | 'borderColor';
type ColorStyle = Pick<TextStyle, ColorProperty>;

const colorStyles = new Map<string, ColorStyle>();

/**
 * Returns one shared style for each colour, for the parts that every list row has. An inline style is
 * compared again at each render, and a browser also parses it again.
 */
export function getColorStyle(property: ColorProperty, color: string): ColorStyle {
  const cacheKey = `${property} ${color}`;
  const style =
    colorStyles.get(cacheKey) ?? StyleSheet.create({ style: { [property]: color } }).style;
  colorStyles.set(cacheKey, style);
  return style;
}
