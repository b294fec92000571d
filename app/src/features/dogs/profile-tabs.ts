import type { DogView } from '@kennel/domain/dogs/views';
import type { ComponentType } from 'react';
import { DogCareTab } from '@/features/care/dog-care-tab.tsx';
import { BreedingTab } from '@/features/breeding/breeding-tab.tsx';
import { PedigreeTab } from '@/features/pedigree/pedigree-tab.tsx';
import { ResultsTab } from '@/features/results/results-tab.tsx';
import { DogOutingsTab } from '@/features/seasons/dog/dog-outings-tab.tsx';
import { AptitudesTab } from './aptitudes-tab.tsx';
import { DetailsTab } from './details-tab.tsx';

interface ProfileTab {
  /** The value of `?tab=`, and the key of the label under `dogs.tabs`. */
  name: 'details' | 'outings' | 'aptitudes' | 'pedigree' | 'results' | 'care' | 'breeding';
  /** Renders its own `ScrollBody` or list, and its own `FloatingAction`. */
  Content: ComponentType<{ dog: DogView }>;
  isShown?: (dog: DogView) => boolean;
}

export const PROFILE_TABS: [ProfileTab, ...ProfileTab[]] = [
  { name: 'details', Content: DetailsTab },
  { name: 'outings', Content: DogOutingsTab },
  { name: 'aptitudes', Content: AptitudesTab },
  { name: 'pedigree', Content: PedigreeTab },
  { name: 'results', Content: ResultsTab, isShown: (dog) => dog.isOwn },
  { name: 'care', Content: DogCareTab, isShown: (dog) => dog.isOwn },
  { name: 'breeding', Content: BreedingTab, isShown: (dog) => dog.isOwn && dog.sex === 'f' },
];
