import { bundledReference, type Reference } from '@skingrade/core';

export const readReference = (): Promise<Reference> => Promise.resolve(bundledReference);

export const useReference = (): Reference => bundledReference;
