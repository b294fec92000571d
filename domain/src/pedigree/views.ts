import type { Sex } from '../dogs/schemas.ts';
import type { Slot } from './slots.ts';

/** An ancestor that is not one of the owner's dogs. */
export interface AncestorView {
  id: string;
  name: string;
  sex: Sex;
  studbookNo: string | null;
  /** One of its offspring, to tell namesakes apart. */
  childName: string | null;
}

export interface InbreedingView {
  /** Wright's coefficient over all known ancestors, from 0 to 1. */
  inbreeding: number;
  /** How far back the most distant known ancestor is. */
  generationCount: number;
  /** How far back every ancestor is known. */
  completeGenerationCount: number;
  commonAncestorNames: string[];
}

export interface SlotView {
  slot: Slot;
  name: string;
  studbookNo: string | null;
}

export interface OwnSlotView extends SlotView {
  ancestorId: string;
  /** Equal to `ancestorId` for one of the owner's dogs, else null. */
  dogId: string | null;
  isRepeated: boolean;
}

export interface OwnPedigreeView extends InbreedingView {
  isOwn: true;
  /** The filled slots, in order. */
  slots: OwnSlotView[];
}

interface SharedPedigreeView {
  isOwn: false;
  slots: SlotView[];
  inbreeding: null;
}

export type PedigreeView = OwnPedigreeView | SharedPedigreeView;
