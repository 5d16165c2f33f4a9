export { DueReviewBanner } from './DueReviewBanner';
export { ReviewListButton } from './ReviewListButton';
