import { matcher, type Phrases } from '../text/phrases';

/** The part that a figure plays, as shown by the words just before or just after it. */
export interface Role {
  before: RegExp;
  after: RegExp;
}

const role = (before: Phrases, after: Phrases): Role => ({
  before: new RegExp(`(?<=${matcher(before).source})`, 'y'),
  after: matcher(after, 'y'),
});

const determiner = '{its |the |a |an |their |your |that |both |}';

/** A line that something may cross, not a value that it has. */
export const line = role(
  [
    `{above|below|under|over|beneath|beyond|past|through|toward|towards|near|nearing|between|before|than|close to} ${determiner}{_ |}`,
    `{{short|shy|break|{a|the} loss|north|south} of|{far|away|way} from|{threshold|line|level|mark} {of|at}|between # and} ${determiner}{_ |}`,
    `{{break|hold|cross|exceed|clear|reclaim|approach|top|test}{s|es|ing|}|reach|hit|retakes|regains|loses|losing} ${determiner}`,
  ],
  [
    '{)|} {선|대|수준|}{을|를|이|가|에|에는|은|는|과|와|도|마저|} {<_ |}{선|위|아래|밑|이하|이상|미만|초과|넘|웃|상회|하회|돌파|이탈|깨|깬|뚫|지키|지켜|지킬|지지|저항|무너|회복|되찾|근처|부근|근접|가까|닿|도달|못 미|미치|사이|기준|보다|까지|유지!{할 것}|향해|거리|멀}',
  ],
);

export const about = role(
  [
    '{<약|대략|거의|얼추|~} ',
    '{about|around|roughly|approximately|approx.|nearly|almost|near|some|close to} {a |}',
  ],
  [' {가량|정도|쯤|안팎|내외|수준|선|부근|근처|언저리|전후|{에|} {가까|육박|근접}}', ' or so|-ish'],
);

export const floor = role(
  ['{over|above|more than|at least|upwards of|north of|exceeds|exceeding} {a |}'],
  ['{이|가|을|를|도|} {조금 |살짝 |훌쩍 |}{넘|이상|웃|남짓|초과|상회}', '여|+|-plus'],
);

export const ceiling = role(
  ['{under|below|less than|{short|shy} of} {a |}'],
  ['{이|가|을|를|에|도|} {조금 |살짝 |채 |}{미만|이하|아래|밑|안 되|안 돼|못 미}'],
);

/** 7만 원대 and "the 50s": anywhere up to the next round number. */
export const band = role(['{low|mid|high|upper}{ |-}'], ['대!{비}| {초반|중반|후반}', 's']);

const hedge = '{about |around |approximately |roughly |another |more than |over |up to |}';

/** A sheet holds no forecasts. */
export const forecast = role(
  [
    // "I expect the 14.1% margin to matter" forecasts no margin.
    '{expect!{ the #}|expects|expected|{forecast|project|predict}{|s|ed}|anticipate{|s|d}|guides|guided|guiding}…',
    `{{expect|forecast|project|predict}{|s|ed}|anticipate{|s|d}|likely|set|poised|on {course|track}}… to {reach|{grow|rise|increase|expand|climb|fall|decline|drop|shrink} {its _ {_ |}|}by} ${hedge}`,
    `{further|possible|potential|likely} {gain|rise|return|increase|upside} of ${hedge}`,
  ],
  [
    '{로|으로|을|를|이|가|에|} {<_ |}{것으로 |}{예상|전망|추정|기대}{해|합|돼|됩|이에|입|하고}',
    '{가량|까지| 정도| 더|이|가|을|를|} {오를|내릴|떨어질|높아질|낮아질|될|{상승|하락|증가|감소|성장|기록|유지}할} {것|전망}',
    ' {_ |}{is|are} {expected|anticipated|projected|forecast} {for|in|over|next}',
  ],
);

/** How far one thing is from another: "52.3% higher than last quarter". */
export const difference = role(
  [
    '{{increas|decreas|improv|declin|ris}{e|es|ed|ing}|{widen|narrow|expand|jump|grow|fall}{|s|ed|ing}|rose|risen|grew|grown|fell|fallen|dropped|up|down} by |{rising|rose|falling|fell|increased|decreased|grew} &{#}',
    '{is|are|stands|sits|trades|remains} &{#{%|x|} {above|below} }',
  ],
  [
    ' {higher|lower|more|less|greater|bigger|larger|smaller|cheaper|{more|less} _} than| that of',
    ' {더 |}{높|낮}|만큼 {상승|하락|증가|감소}',
  ],
);

/** How far something is from the price. A sheet's gaps are measured the other way. */
export const fromThePrice = role(
  [
    '{현재|현재가|{현재|이|은} 주가}보다 {약 |}|exceeds the {_ |}price by |average is &{{-|+|}#% {above|below} }',
  ],
  [' {above|below|higher than|lower than} the {current |share |stock |last |}price'],
);

export const onTheQuarter = role(
  [],
  [
    '{ and {-|+|}#%|}{, respectively,|{ increase| decrease| decline| drop| growth|}{ in q#{ #|}|}} {{from|on|than|since|versus|vs.|compared {to|with}} {the |}{previous|prior|preceding|last} quarter|quarter{ |-}{on|over}{ |-}quarter|qoq|sequentially}',
  ],
);

export const possibleMove = role(
  [
    `{may|might|could|will|should} {_ |}{gain|rise|grow|increase|climb|return|fall|drop|decline|decrease} {by |}${hedge}`,
  ],
  [' {더 |}{오를|상승할|증가할|성장할} {수|가능성}'],
);

/** The sheet's own index is blanked out like any proper name, so only a cue tells it from a stock. */
const index = '{the |its |}{index|market|benchmark|□□□□□{|□|□□}}';

export const indexMove = role(
  [
    `{^|, |while |and |but }${index} {is |has |was |itself |}{up|down|rose|fell|risen|fallen|gained|lost|returned} {by |}!{# points}|${index}'s {return of |}`,
  ],
  [],
);

export const againstIndex = role(
  [`{return|performance} {against|relative to} ${index} {of|is|was|at} |{지수|시장|□} 대비 `],
  [` {return |}{against|relative to} ${index}>`],
);
