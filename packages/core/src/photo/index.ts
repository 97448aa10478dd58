export { isLegible, readingScore } from './compare';
export { joinPhotos } from './join';
export type { PlacedText } from './order';
export { listInPhoto, rereadDoubts } from './reading';
