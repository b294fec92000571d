export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: MEGABYTE,
  nameLength: 80,
  notesLength: 2_000,
  storyLength: 10_000,
  commentLength: 1_000,
  dogsPerAccount: 2_000,
  dogsPerOuting: 200,
  savedPlacesPerAccount: 500,
  groupsPerAccount: 50,
  teamsPerAccount: 20,
  membersPerTeam: 200,
  mediaPerOuting: 20,
  bagRows: 50,
  bagCount: 999,
  pdfBytes: 10 * MEGABYTE,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 110_000_000,
  videoBytes: 100 * MEGABYTE,
  videoSeconds: 60,
  importBytes: 5 * MEGABYTE,
} as const;
