import type { ReactElement } from 'react';
import { createDogView } from '../support/dog-views.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createPage, type StubResponses } from '../support/stub-api.ts';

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

const FEMALE_RESPONSES = {
  'GET /dogs': createPage(FEMALE),
  'GET /dogs/:id': FEMALE,
  'GET /ancestors': createPage(STUD),
};

/** Returns a `renderScreen` for a screen of `FEMALE`, whose API answers with `defaultResponses`. */
export function createFemaleRenderer(defaultResponses: StubResponses = {}) {
  return (element: ReactElement, params: object = {}, responses: StubResponses = {}) =>
    renderScreen(element, {
      params: { id: FEMALE.id, ...params },
      api: { ...FEMALE_RESPONSES, ...defaultResponses, ...responses },
    });
}
