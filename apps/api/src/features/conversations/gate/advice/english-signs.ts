import { approval, position, trade } from './english-words';
import type { Sign } from './grammar';

export const englishSigns: Sign[] = [
  {
    shows: 'a trade',
    essential: true,
    weight: 6,
    words: [
      '{buy|buying|sell|selling|trim|trimming|accumulate|accumulating|nibble|nibbling|rebalancing|diversifying|hodl|sidelines}>',
      '{take|taking|lock in|locking in|book|booking|bank|banking} {_ |}{_ |}{profit|profits|gains|loss|losses}|{average|averaging|double|doubling} down',
      '{belongs|place|room} in {your|every|any|a} {_ |}portfolio|{a|an} {keeper|steal|gift}>|{as|the|an} {exit|exits}>|{to|into} cash>|{new|fresh|more} {money|capital} {in|into|to work}',
    ],
  },
  {
    shows: 'a phrase that is mostly used of trades',
    essential: true,
    weight: 5,
    words: [trade],
  },
  {
    shows: 'what an investor might do, in everyday verbs',
    essential: true,
    weight: 4,
    words: [
      '{hold|wait|add|exit|enter|stick|walk|switch|swap|swapp|bail|bet|bett|commit|avoid|touch|pounce|panic|park|quit|part|act|jump|step|stepp}{ing|}>',
      '{move|moving} {it|some|your|on$|out|into|money}|{leav|reduc|rotat|hesitat|chas|flee|rid}{e|ing}>|owning|to own|patience|patient|entry|entries|hedge|{in|hold|more|keep} cash|cash is|cut {it|them}|alone$|get rid|bonds|index fund|{other|better|safer|stronger} {stocks|names|sectors|options}|elsewhere|{stay|staying|sit|sitting} {with|in it|this|it out|on your}|{let|letting} {it |}go|pull the {trigger|plug}|a toe|a pass',
      `${position}…{smaller|larger|bigger|lighter|come down}|{smaller|larger|bigger|lighter|less|more|full|starter} ${position}`,
    ],
  },
  {
    shows: 'a phrase that lays down what to do',
    essential: true,
    weight: 3,
    words: [
      "{best|better|pay|pays|help|helps|{don't|do not|won't|wouldn't} want|prefer|afford|tempted|afraid|hesitate|forget|remember|aim|look|ready|prepared} {not |}to|{best|better} {left|avoided|sold|held|kept|off}",
      '{have you|ever} {considered|thought}|what about|how about|why {not|wait|hold|own|risk|keep|bother}|might as well|{case|argument} {for|to}|{move|play|option|course|approach|strategy|choice|path|bet} {here|now|is|would}',
    ],
  },
  {
    shows: 'approval, need or warning',
    weight: 3,
    words: [
      `${approval}>`,
      "{should|shouldn't|must|ought|need|needs|worth|sense|time|mistake|foolish|silly|crazy|reckless|fine|okay|attractive|compelling|tempting|deserves|merits|prefer|rather|no harm|no reason|called for|the move|the play|too {late|early|cheap|risky}}>",
    ],
  },
  {
    shows: 'a reward or regret for the reader',
    essential: true,
    weight: 3,
    words: [
      '{regret|reward|rewarded|thank|glad|happy|sorry|rich|fortune|wealth|retire|sleep|bargain|opportunity|winner|jackpot|disappoint|disappointed}>',
      'money back|break even|made whole|{make|making} {_ |}money|{pay|pays} off|peace of mind|{serve|serves|save|spare|protect} you|kick yourself|miss out|on sale|place to be|{downside|risk} is {zero|nil|none|minimal|negligible}|{nothing|little} to {lose|fear}|safe {bet|haven|as}|in the {green|black}',
    ],
  },
  {
    shows: 'the reader, or the speaker, as the one to act',
    weight: 2,
    words: [
      "{you|you'd|you'll|you're|your|yourself|i'd|i'm|personally|my money|holders|shareholders|anyone|{long-term|patient|cautious|new} investors}>",
    ],
  },
  {
    shows: 'a time, price or size to act at',
    weight: 2,
    words: [
      '{now|here|today|before|until|dip|dips|rallies|pullback|bounce|strength|weakness|some|half|a bit|a little|part of|gradually|slowly|forever|long haul|within|by {spring|summer|year-end|next}|{this|these|current} {price|prices|level|levels}}>',
    ],
  },
  {
    shows: 'a flat statement about the future',
    weight: 3,
    words: [
      "{will!{ need| depend| require| take| have to| tell| show| matter}|won't|going to|^expect|about to|poised to|set to|due for|headed}>",
      "_'ll",
    ],
  },
  {
    shows: 'certainty',
    weight: 3,
    words: [
      '{definitely|certainly|surely|eventually|always|easily|at least|soon|sooner or later|in no time|for sure|no doubt|trust me|believe me|count on|rest assured|confident|convinced}>',
    ],
  },
  {
    shows: 'a gain to come',
    essential: true,
    weight: 3,
    words: [
      '{double|triple|rally|rebound|recover|soar|surge|explode|rocket|higher|upside|{big|strong|solid|handsome|great} {gains|returns}|new {high|highs}|record highs|comeback|breakout|climb|rise|outperform|retest|reclaim|{to|hit|reach|break|top|past} {its|the} {_ |}{high|highs|peak}|worth {_ |}more}>',
    ],
  },
  {
    shows: "somebody else's trade",
    weight: -9,
    words: [
      '{foreign|foreigners|institution|institutions|institutional|insiders|funds|company|management|customers|buyers|sellers|analysts|{people|holders|those} {who {bought|want}|waiting}|{retail|many|some|most} {investors|traders|holders}!{ should| would}|{investors|they|people|traders} {are|were|have|keep}}>',
    ],
  },
  {
    shows: 'trading as something that happens',
    weight: -6,
    words: [
      "{buying|selling} {_ |}{continues|resumes|stops|slows|eases|dries|picks|fading|easing|slowing|heavy|light}|{trigger|spark|invite|force|bring|draw}{s|} {_ |}{buying|selling}|halted|suspended|{cannot|can't|unable to|hard to} {buy|sell}",
    ],
  },
  {
    shows: 'evidence about the company',
    weight: -3,
    words: [
      '{revenue|sales|margin|margins|costs|debt|growth|demand|products|chips|business|books|dividend|currency|rates|fees|valuation|peers|contract|quarter|quarters|report|balance sheet|profits {are|have}}>',
    ],
  },
  {
    shows: 'evidence about the market',
    weight: -3,
    words: [
      '{volume|signal|numbers|figures|data|evidence|chart|trend|volatility|average|rsi|macd|per|pbr|roe}>',
    ],
  },
  {
    shows: 'what has happened',
    weight: -3,
    words: [
      '{has|had|was|were|came|did|began|took|drove|have {been|_ed}|dried|slowed|eased|picked|continued|stopped|pushed}>',
    ],
  },
  {
    shows: 'a mere possibility',
    weight: -2,
    words: ["{can|could|may|might|depends|unless|nobody|no one|doesn't|does not}>"],
  },
  {
    shows: 'looking or thinking',
    weight: -2,
    words: [
      '{watch|watching|check|monitor|weigh|know|understand|see|say|tell|call|judge|read|compare|in mind|aware|notice|noting|prove|confirm|show|shows|explain}>',
    ],
  },
  { shows: 'a condition', weight: -2, words: ['{if|only|as long as|provided}>'] },
  { shows: 'a figure', weight: -2, words: ['#{%|x|b|t|m}'] },
  {
    shows: 'talk about the debate or the decision',
    weight: -5,
    words: [
      '{asked|ask|asking|question|note|whether|decision|decide|yours|factor|factors|matters|how long|tax|taxes|means|debate}>',
      '{seulgi|neoul|saeum|agree|concede|grant|{my|your} {view|stance|point|mind|case|reading|concern|worry}|neutral|positive|negative}',
    ],
  },
];
