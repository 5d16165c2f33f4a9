export function DueReviewBanner(): null {
  return null;
}

export function ReviewListButton(_props: { runeId: string }): null {
  return null;
}
