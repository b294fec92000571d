export const meets = {};
