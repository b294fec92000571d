export const pedigree = {};
