/** Tabs share one storage, so each tells the others what it wrote. */
export function joinOtherTabs<News>(onNews: (news: News) => void) {
  const channel = new BroadcastChannel('billcalc');
  channel.onmessage = (event: MessageEvent<News>) => onNews(event.data);
  return {
    tell: (news: News) => channel.postMessage(news),
  };
}
