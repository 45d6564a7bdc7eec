import { asksForOrders } from '@wontak/api/features/debates/asks-for-orders';
import type { Topic } from './points/point';
import { topics } from './topics';

const asksForecast = /오를까|내릴까|떨어질까|갈까|얼마까지|will (it|the (price|stock))|forecast|predict/i;
const asksNews = /뉴스|소식|기사|이슈|호재|악재|news|headline/i;
const asksOverview = /어때|어떤|어떻|전망|요약|괜찮|overview|outlook|summar|how (is|does)|think|tell me/i;

/** What a question is after. */
export function intentOf(question: string) {
  if (asksForOrders(question)) return 'orders';
  if (asksNews.test(question)) return 'news';
  const topic = (Object.keys(topics) as Topic[]).find((name) => topics[name].asked.test(question));
  if (asksForecast.test(question) && (!topic || topic === 'trend')) return 'forecast';
  return topic ?? (asksOverview.test(question) ? 'overview' : 'other');
}
