export const GROWING_INPUT_STYLE = { fieldSizing: 'content' };
