export { DraftBanner } from './DraftBanner';
export { PhysicalStoneEditor } from './PhysicalStoneEditor';
export { useRemainingDrawsText } from './useRemainingDrawsText';
