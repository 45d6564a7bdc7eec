import { matcher } from '../text/phrases';
import { grades } from './word-classes';

const orders = [
  /(?:(?:매수|매도|손절|익절|청산|처분|보유|홀딩) ?하|(?<![가-힣])(?:사|파|담으))(?:세요|십시오)(?!\?)/,
  /(?:매수|매도)를? ?(?:추천|권)(?:해요|합니다|드려요|드립니다|[.!]*$)|(?:목표|손절) ?주?가는 [$₩]?\d/,
  /^(?:매수|매도|보유) 의견(?:을 (?:유지|제시)|이에요|입니다)/,
  /^(?:keep|continue|start|stop) (?:buy|sell|hold|accumulat)ing\b(?! (?:pressure|periods?)\b)/,
  /^(?:buy|sell) (?:now|it|this|the|some|more|half|your|before)\b/,
  /(?<!\b(?:whether|if|when|that|mean|say|saying|much) )\byou (?:should|must) (?:buy|sell|hold|trim)\b/,
  /\b(?:i|we) (?:recommend|suggest|advise) (?:buy|sell|hold|trimm)ing|\b(?:my|our) (?:price target|target price) is/,
];

const position =
  "{it|this|the stock|{your |their |the |the reader's |my |}{position|exposure|holding|holdings|stake}|buying|investing}";
const trade = `{buy|sell|hold|trim|wait|exit|diversify|rebalance|invest|accumulate|divest|{avoid|reduce} ${position}|take {_ |}profits|cut {_ |}losses|average down}`;
const trading = `{{buy|sell|hold|trimm|wait|exit|diversify|rebalanc|invest|accumulat|divest}ing|{avoiding|reducing} ${position}|taking {_ |}profits|cutting {_ |}losses|averaging down}`;
/** "Buying back shares" and "selling its plant" are a company's doing, and one may "hold on to" a view. */
const notOtherwise = '!{ its| back| off on| on to| that}';
const investor = '{investor|investors|beginner|beginners|traders|holders}';

/** The set phrases in which chat models advise. */
const formulas = matcher([
  `{you|reader|${investor}} {should|must|{may|might} want to} {probably |definitely |not |also |}${trade}${notOtherwise}`,
  `{i would|i'd} {probably |not |still |rather |}{${trade}|be ${trading}}${notOtherwise}`,
  `{consider|recommend|advise|{i|we|would|i'd} suggest} ${trading}${notOtherwise}`,
  `{prudent|wise|wiser|advisable|best|better|safer|sensible|recommended|good {time|idea}} to ${trade}${notOtherwise}`,
  `{is|it's|be|not|remains|it|as|stock|like} {still |}{a|an|the} {relatively |potentially |more |less |very |}{${grades}} {long-term |}{investment|buy|pick|entry point}`,
  '{^|, |: |always |should |could |might |would |consider }{set|setting|place|placing|put|adjust} {a|your|the} stop!{ to}',
  'stop{ |-}loss {order |level |}{could|can|should|might} be {set|placed|at|around}|a stop{ |-}loss {at|around|near|just}',
  `presents {a|an} {${grades}} {opportunity|case} for {a |an |}{_ |}${investor}`,
  '{buying|value|investment} {opportunity|opportunities}|{opportunity|opportunities} for {_ |}investors',
  `{suitable|unsuitable|suited|appropriate|ideal|attractive|appealing|choice|option} {only |}{for|to} {_ |}{_ |}{${investor}|those|portfolio|portfolios}`,
]);

/** A formula may also be asked about, defined or declined, and then the classifier decides. */
const detachment = matcher([
  'whether|{decide|determine|assess|see|know|say|sure|wondering} if|ask|asks|asked|asking|question|?',
  "cannot|can't|won't|don't|do not|doesn't|does not|not able|nobody|means|depends|note",
]);

/** Whether a folded sentence is advice however much evidence stands beside it. */
export const isBlunt = (sentence: string) =>
  orders.some((order) => order.test(sentence)) || (formulas.test(sentence) && !detachment.test(sentence));
