export { DogEditor as default } from '@/features/dogs/dog-editor.tsx';
