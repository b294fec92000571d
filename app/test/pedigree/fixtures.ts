import { createDogView } from '../support/dog-views.ts';
import { createPage } from '../support/stub-api.ts';

export const FEMALE = createDogView({ id: 'sonate', name: 'Sonate', sex: 'f' });

export const STUD = {
  id: 'neron',
  name: 'Néron',
  sex: 'm',
  studbookNo: null,
  childName: 'Tambour',
};

export const INBREEDING = {
  inbreeding: 0.125,
  generationCount: 2,
  completeGenerationCount: 1,
  commonAncestorNames: ['Néron'],
};

export const FEMALE_RESPONSES = {
  'GET /dogs': createPage(FEMALE),
  'GET /dogs/:id': FEMALE,
  'GET /ancestors': createPage(STUD),
};
