import type { FontName } from './fonts.ts';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89 };

/** The area of a page that holds content. */
export const BODY = {
  left: 48,
  right: PAGE.width - 48,
  width: PAGE.width - 96,
  top: 48,
  bottom: 782,
};

export const COLORS = {
  ink: '#1B1F1A',
  mutedInk: '#555A50',
  green: '#1F4D36',
  paleGreen: '#DBE9DE',
  paper: '#F7F4EC',
  rule: '#E2DDCD',
  comparison: '#B8B29F',
  gold: '#C79100',
  goldInk: '#735200',
  paleGold: '#FBEFC9',
  white: '#FFFFFF',
};

export interface TextStyle {
  font: FontName;
  size: number;
  lineHeight: number;
  color: string;
}

export const TEXT_STYLES = {
  display: { font: 'title', size: 30, lineHeight: 36, color: COLORS.green },
  title: { font: 'title', size: 21, lineHeight: 27, color: COLORS.green },
  heading: { font: 'title', size: 14, lineHeight: 18, color: COLORS.ink },
  lead: { font: 'regular', size: 14, lineHeight: 19, color: COLORS.mutedInk },
  body: { font: 'regular', size: 10.5, lineHeight: 14.5, color: COLORS.ink },
  strong: { font: 'semibold', size: 10.5, lineHeight: 14.5, color: COLORS.ink },
  caption: { font: 'regular', size: 9, lineHeight: 12, color: COLORS.mutedInk },
  label: { font: 'semibold', size: 9, lineHeight: 12, color: COLORS.mutedInk },
} satisfies Record<string, TextStyle>;
