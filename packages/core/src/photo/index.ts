export { inReadingOrder, type PlacedText } from './order';
