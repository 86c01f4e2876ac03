/** A phone runs one copy of the app, so there is nobody to hear or tell. */
export const joinOtherTabs: <News>(
  onNews: (news: News) => void,
) => { tell(news: News): void } | null = () => null;
