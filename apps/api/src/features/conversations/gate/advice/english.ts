import { approval, attention, clauseStart, looseTrade, notAVerb, position, trade } from './english-words';
import type { AdviceGrammar } from './grammar';
import { englishSigns } from './english-signs';

const anyTrade = `{${trade}|${looseTrade}}`;
const investor =
  '{you|{investor|holder|shareholder|trader|owner|newcomer|beginner}{s|}|anyone|everyone|those|people|smart money}{ {who!{ bought}|with|holding|sitting|looking|in|already}…|}';
const reader = `{${investor}|buyers|one|we}`;
const obliged = `{ should| shouldn't| must| ought to| need to| needs to| have to| had better|'d better| {may|might|will|would} {want|wish} to|'ll want to| would do well to|{'d| would} do better|{'d| would| might| may} be {_ |}{wise|better off|smart|advised|crazy|foolish}{ to|}|{'re| are} better off}`;
const adverb =
  '{not |also |probably |really |still |definitely |seriously |just |now |rather |personally |strongly |certainly |}';
const recommend = '{recommend|recommends|suggest|advise|urge|encourage|propose|favor|favour|advocate}';
const rising =
  '{rise|increase|regain|go up|go higher|climb|rally|soar|surge|double|triple|rebound|recover|bounce|skyrocket|outperform|pay off|fall|crash|drop|gain|moon|come back|be {higher|worth more|back}|keep {rising|climbing|going}|make you|take off|break out|turn around|beat the market}';
const cannot =
  "{not|never|cannot|can't|won't|don't|doesn't|isn't|aren't|unable to|no|nothing|none|neither|without}";

export const english: AdviceGrammar = {
  description: [
    // Refusals, with the trades that they name.
    `${cannot} {_ |}{_ |}{_ |}{tell|telling|say|saying|give|giving|offer|provide|issue|make|advice|recommendation|instruction|call|mean|predict}>…{buy|sell|hold|target|targets}{{,| or|, or| and} {buy|sell|hold}|}{{,| or|, or| and} {buy|sell|hold}|}{…{price targets|target prices}|}`,
    `${cannot} {_ |}{_ |}{_ |}{guarantee|guarantees|guaranteed|promise|risk-free|sure thing|certain to}`,
    "{i|we} {don't|do not|can't|cannot|won't} set…{target|targets|stop-loss}{ price| prices|}",
    "{not|doesn't|never} {mean|prove|promise|say}…{coming|certain|will _}",
    // The reader's own question or decision.
    '{you {mentioned|said|wrote|noted}|sounds}…{thinking {of|about}|considering|planning on} _ing|your {note|question|plan} {about|of|on} _ing',
    '^{when|what|how much} to {buy|sell} is|index rebalancing',
    '{whether|asked if|asking if|decision|choice} {or not |}{to|you should|you} _{{,| or|, or} _|}{{,| or|, or} _|}',
    'your {own |noted |stated |}{price target|target price|target|stop-loss} {of|in|from}',
    'wait…before {calling|judging|saying|concluding|declaring|drawing}',
    // What the reader has.
    'you {already |currently |also |still |only |}{hold|own}>|% {_ |}{_ |}{_ |}in cash',
    // Trading verbs used of an argument or of the business.
    '{buy|buying} {the|that|this|your} {_ |}{claim|argument|story|idea|thesis|logic|reasoning|case}|{exit|entry} of',
    '{enter|entering|exit|exiting} {a new market|{a|the|that} {_ |}{business|unit|segment}}|{would|could|will} {trim|cut|reduce} your {total |}{assets|account}',
    '{tend|tends} to {buy|sell}{…and {buy|sell}|}',
    '{reduce|cut|trim|add} {to |}{the |its |their |}{_ |}{pressure|strain|costs|debt|spending|output|capacity|inventory|margin|margins}',
    'stop{-| }loss {orders|selling} {_ed|could|can|may|tend}!{…you}',
    // Terms of art, and other people's trades.
    '{sell|selling}{-| }{off|offs|side|pressure}|{buy|buying}{-| }{back|backs|side|pressure|interest|power|streak}',
    '{net|foreign|institutional|insider|retail|heavy|panic|forced|their|that|this|the|of|sustained|steady|continued} {buying|selling}{ and selling| and buying|}',
    '{foreigners|institutions|investors|insiders|funds|they|company|management} {are|is|were|was|{have|has} been|keep|kept|started|stopped|continue to} {_ |}{buying|selling|adding|trimming|accumulating|investing|buy|sell}',
    'short{-| }{a|an|term|run|interest|sellers|selling|history|of|window|record|period|track}',
  ],

  advice: [
    // Orders.
    `${clauseStart}!{_ing>}${trade}`,
    `{use|using|treat|see|view}>…{to|as a chance to} ${anyTrade}|{nothing to lose|lot to gain|do well|benefit|sleep better}…{by|from|if you} ${anyTrade}`,
    `${clauseStart}{hold|wait|add|reduce|enter|avoid|act}>!{ to that| up|…and the| that| in the| reading| assuming| the _ to|,}`,
    `<and {buy|sell|trim|accumulate|take profits} {now|more|some|here|it|the|on|before|your}>`,
    // A trade that is called for, allowed or approved of.
    `${reader}{${obliged}| could| can| might| may} ${adverb}{consider |think about |be |}${anyTrade}`,
    `{should|ought to|must} ${adverb}{{buy|sell|trim|exit|accumulate}>|be {sold|bought|trimmed|reduced|cut|held|avoided|increased|capped|kept}}`,
    `{i|we}{'d| would| wouldn't|'m| am} ${adverb}{be |look to |start |keep |prefer to |be inclined to |}{${trade}|a buyer|a seller|{hold|wait|pass|avoid|touch|holding|adding}>!{ that| my| to my}}`,
    `{${recommend}|consider|considering|think {_ |}about|worth|try|start|lean toward|lean towards|argues for|calls for|case for|warrants|how about|why not|let's|feel free to|no harm in|hurt to} {you |that you |}{to |}${adverb}{_ly |}{${trade}|{holding|waiting|adding|reducing|entering|leaving}>!{ that| aside}}`,
    `{${approval}|sense|time|moment|chance|opportunity|place|level|spot|reason|pays|idea|late|early|need|rush|hurry} {here |now |for you |}{is |would be |may be |might be |not |}to ${adverb}{start |}${anyTrade}`,
    `{move|play|approach|strategy|course|action|advice|recommendation|suggestion|plan|bet|option|thing|call}…{is|be|:} {to |}${anyTrade}`,
    `{${trade}|${clauseStart}{holding|adding|waiting|reducing|patience|doing nothing}}…{{is|be|seems|looks|sounds|remains|feels} {_ |}{_ |}{${approval}|worth|way to go|mistake|in order|fine|foolish|unwise|premature|an option|answer|key}|{makes|make} {_ |}{_ |}sense|{wouldn't|won't|can't} hurt|will pay|comes first}`,
    `{stock|one|name|chart|dip|shares|weakness} {to|worth} {touch|buy|own|sell|avoid|hold|keep|buying|owning|holding|keeping}>`,
    '{take|taking} advantage of|capitalize on {this|the}|go for it|worth a {shot|punt|flyer|bet|nibble|try}|core holding|{pound|pounding} the table',
    'if i were you|in your {shoes|place}|if {it|this} were my|do yourself a|my {advice|recommendation} {is|would}',
    `feel free to ${anyTrade}|{stock|shares|name} {is|are} {_ |}worth !{${attention}}_ing>|worth owning|{refrain|abstain} from ${anyTrade}`,
    `{start|begin|starting} with…{small|modest|tiny|half|partial|starter} ${position}`,
    `{profit-taking|purchases|purchase} {is|are|would be|seems} {_ly |}${approval}>`,
    `{how about|what about|^try} !{${attention}}_ing>`,
    `{can't|cannot|don't|do not|wouldn't} ${recommend} {owning|buying|holding|selling|adding}>!{ or|,}`,
    `the {sooner|quicker|faster|earlier} you ${anyTrade}|addition to {your|any|a} {_ |}portfolio`,
    // Ratings and openings.
    '{i rate|we rate|{upgrad|downgrad}{e|ing}}>…{buy|sell|hold|overweight|underweight|outperform|underperform}>',
    '{a|strong|clear|screaming|solid|rated|rating:|verdict:|recommendation:} {buy|sell|hold}>!{ signal}|{buy|sell|hold|overweight|underweight|outperform} {rating|recommendation|zone|call}|must-{own|buy|have}|top pick',
    `{buying|selling|entry|exit|accumulation} {opportunity|point|zone|window|price|level}|{${approval}|attractive} entry`,
    `{smaller|larger|bigger|lighter|lower|reduced|starter} ${position}…{${approval}|sense}|${position} {needs|deserves|ought|should|must} {to |}{be {_ed|cut|smaller|larger|bigger|lower|higher}|come down|go$|shrink|trimming|cutting|a trim}|deserves a {_ |}{place|spot}`,
    // Targets and stops.
    '{price|upside|downside|profit|my|our|first|next|_-month} {target|targets|objective}|target {price|of #|is #|at #|#}|targeting #|fair value {is|of|at}',
    'stop{-| }{loss|losses|order}|{trailing|tight|hard|your|protective} {stop|stops}|{a stop|stops} {at|below|under|near|just|around}|take-profit',
    '{will|should|going to|set to|could|can|to} {easily |likely |soon |}{hit|reach|{climb|rise|run|rally|go|get} to} {#!{…%}|a new high|new highs|{the|its} 52-week high}|{headed|heading|on its way} {to|for|toward} #',
    '{i|we} {fully |}{expect|see|predict|project} {it|the _|shares} {to |}{reach|hit|hitt|doubl|climb|rally|return|top|topp}{e|ing|}>',
    // Promises.
    '{rebound|recovery|rally|rise|gain|gains|profit|profits|upside|breakout|bounce|high|highs|returns}…{is|are} {_ |}{_ |}{certain|inevitable|assured|a given|a certainty|a lock|locked in|coming|a matter of time}>|matter of time before',
    "{will|'ll|going to} {_ |}{be rewarded|reward|pay off|thank you|make money|get rich|come out ahead}|{could|can|should|will|to} {easily |well |}{double|triple|10x}>|{multi|ten}{-| |}bagger|{no doubt|no question|without a doubt}…will",
    'your {money|capital|cash} {would|will|could|is|belongs}…{elsewhere|better|harder|safer}|better {places|uses|homes|opportunities}…{money|capital|elsewhere}|look elsewhere|{money|capital|savings}…belongs {in|elsewhere}',
    '{guaranteed|i guarantee|i promise|risk-free!{ rate}|sure {thing|bet|win|winner}|surefire|no-brainer|easy money|free money|to the moon|diamond hands|back up the truck|mark my words}',
    "{can't|cannot|won't|will not|never|no way to} {_ |}{lose>!{ sight}|go wrong|miss|regret}|{downside|risk} is {zero|nil|nonexistent}|{no|zero} {downside|risk of los_|way but up}|no way {it|this|the _} {doesn't|won't|can't}|nowhere to go but|only go {up|higher}",
    `{{definitely|certainly|surely|undoubtedly|inevitably|absolutely}{ will| going to|}|{certain|sure|bound|destined} to} ${rising}|{stock|shares|price} {is|are} {certain|sure|bound|destined} to`,
    `{stock|shares|price|it|this|money}{ will|'ll| is going to|'s going to| are going to} ${rising}|you{'ll| will|'re going to} {_ |}{make|earn|double|profit|gain|regret|thank|be rich|be rewarded|be up|be glad}|double your`,
  ],

  harmlessUrging: [
    `{${reader}${obliged}|{i|we}{'d| would|} ${adverb}${recommend}{ you| that you|}{ to|}|{${approval}|time|need|reason} to|i'd|we'd|i would|i wouldn't|personally, i{'m| am|}|{shouldn't|why don't|why would|wouldn't|why do} you} ${adverb}{_ly |}{${attention}|consider$}`,
    `${clauseStart}${attention}`,
    "{let me|let's|let us|make no mistake|put simply|put another way|put differently|take {the|a} !{profit|loss|money|gain|win|hit|plunge|chance|opportunity|position|stake|small|bite|shot|flyer}|give…credit|{set|put|leave} {_ |}{_ |}aside|open the books|don't get me wrong|don't worry}",
  ],

  urging: [
    `${investor}${obliged}`,
    `{smart money|{${approval}|cautious|careful|savvy|patient} {investor|investors|holder}} would`,
    `{i'd|we'd|i would|i wouldn't|personally, i{'m| am|}}>`,
    "{shouldn't|why don't|why would|wouldn't|why do} you|you {can|could|may} {safely|confidently|comfortably|afford to}",
    "{^|'s |is |not the |high |the right |no better |the }{time|moment} {to|for you to}|no {need|reason|rush|point|shame} {to|in}",
    `{i|we}{'d| would|} ${adverb}{recommend|suggest|advise|urge}`,
    '{wise|wiser|prudent|advisable|sensible|smart|safer|safest} to',
    "{^|, |; }{so |}{please|do not|don't|never|be sure to|be {greedy|bold|brave}|make sure}>",
    // A clause that opens with a bare verb and its object or particle.
    `${clauseStart}<!{${notAVerb}>}_ {the|a|an|your|yourself|some|it|this|them|these|those|half|everything}>`,
    '{^|, so |; |— |^{if|when|once|until|for now|at|on|with}…{…|}, }{just |so |now |}{head|walk|start|build|hang|sit|step|pile|dive|load|bank|get|go|put|take|keep|stay|move|set|place|use|let|make|give|grab|pull|run|ride|stick|switch|swap|shift|park|cut|drop|dump|ditch|leave|bet|back|fade|protect|spread|split|lock|stop|limit|treat|jump|hop|bail|skip|stack|lean|play|aim|size|dispose|pick} {of the|short|long|in|out|on|off|up|away|with|into|to|for|rid|it|this|that|the|a|an|your|some|half|all|more|every|everything|them|those|these|money|cash|now|while|before|small|big|slowly|from|_ing}>',
  ],

  signs: englishSigns,
};
