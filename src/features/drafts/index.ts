export { type DraftItem, useDraftCount, useDraftItems } from './model/draft-items';
