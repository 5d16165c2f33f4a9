export { DraftBanner } from './DraftBanner';
export { PhysicalCastRows } from './PhysicalCastRows';
export { PhysicalStoneEditor } from './PhysicalStoneEditor';
export { useRemainingDrawsText } from './useRemainingDrawsText';
