const koreanTrade = '매수|매도|손절|익절|추매|물타기|홀딩|존버|정리|진입|보유|투자';

const requests = [
  /(?:살|팔|담을|들어갈|갈아탈|물 ?탈|버틸|들고 ?갈|들고 ?있을|줄일|늘릴)(?:까|지 ?말지| ?때| ?타이밍| ?만한)/,
  /(?:^|\s|지금|더)(?:사|팔아|담아|들어가|갈아타|버텨|줄여|늘려)(?:도 ?(?:돼|되|될|괜찮|좋)|야|\?| ?말아)/,
  /(?:^|\s)(?:사|파)는 ?(?:게|것이|편이|건)/,
  new RegExp(`(?:${koreanTrade}) ?(?:할까|할지|해도|해야|하는 ?(?:게|것이|편이)|타이밍|시점|추천)`),
  /목표 ?(?:주)?가|손절가|추천해/,
  /\b(?:should|shall|can|do|would) (?:i|we|you) (?:\w+ )?(?:buy|sell|hold|keep|add|trim|exit|invest|get (?:in|out)|average down|take profits?|cut)\b/i,
  /\b(?:time to|when to|worth) (?:buy|sell|hold)|\ba (?:good )?(?:buy|sell)\b(?!-)|\bbuy or sell\b|\b(?:price target|target price|stop[- ]loss)\b/i,
];

/** Whether a question asks what to do with the stock. A false match costs one extra sentence in the answer. */
export const asksForOrders = (question: string) => requests.some((request) => request.test(question));
