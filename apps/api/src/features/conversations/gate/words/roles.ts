import { matcher, type Phrases } from '../text/phrases';

/** The part that a figure or a name plays, as shown by the words just before or just after it. */
export interface Role {
  before: RegExp;
  after: RegExp;
}

const role = (before: Phrases, after: Phrases): Role => ({
  before: new RegExp(`(?<=${matcher(before).source})`, 'y'),
  after: matcher(after, 'y'),
});

const determiner = '{its |the |a |an |their |your |that |both |}';
const hedge = '{about |around |roughly |just |only |}';

/** A name that a difference is measured from. */
export const base = role(
  [`{from|against|versus|than|since|relative to|compared {to|with}|gap to} ${determiner}`],
  ['{ 전| 때|} {보다|대비|에서|에 비해|와 비교|과 비교|까지|이후|뒤로|후로}'],
);

/** An English name that is only compared with. */
export const yardstick = role(
  [`{above|below|under|over|than|near|to|versus|vs|vs.|against|unlike|beats|trails} ${determiner}`],
  [],
);

/** Where something went to, so that the verb's direction is not the figure's sign. */
export const destination = role([`{to|from} ${hedge}`], ['{대|}{로|으로|에|까지}']);

/** Where something came from, and so an older value. */
export const origin = role(
  [`{from|versus|vs|vs.|against|than|compared {with|to}} ${hedge}${determiner}`],
  ['{대|}{에서|였던|이던|이었던|보다| 대비|에 비해| →| ->}'],
);

/** A line that something may cross, not a value that it has. */
export const line = role(
  [
    `{above|below|under|over|beneath|beyond|past|through|toward|towards|near|nearing|between|before|than|close to} ${determiner}{_ |}`,
    `{{short|shy|break|{a|the} loss|north|south} of|{far|away|way} from|{threshold|line|level|mark} {of|at}|between # and} ${determiner}{_ |}`,
    `{{break|hold|cross|exceed|clear|reclaim|approach|top|test}{s|es|ing|}|reach|hit|loses|losing} ${determiner}`,
  ],
  [
    '{)|} {선|대|수준|}{을|를|이|가|에|에는|은|는|과|와|도|마저|} {<_ |}{선|위|아래|밑|이하|이상|미만|초과|넘|웃|상회|하회|돌파|이탈|깨|깬|뚫|지키|지켜|지킬|지지|저항|무너|회복|근처|부근|근접|가까|닿|도달|못 미|미치|사이|기준|보다|까지|유지|향해|거리|멀}',
  ],
);

/** It stands alone, describing no noun: "새움이 말한 14.1%는", "that 14.1% is". */
export const standalone = role(
  [
    '{^|,|<그|<이|<저|다만|물론|결국|현재|지금|지금은|이미|벌써|사실|일단|우선|역시|무려|겨우|히|만|만큼|데|도|고|면|서} ',
    '{{말|말씀|언급|강조|지적|제시|인용|걱정|우려|자랑}{한|하신|하는}|짚은|짚으신|짚어 {준|주신}|<든|드신|내세운|꺼낸|{슬기|너울|새움|가온|님}의} ',
    "^|{,|that|this|the|your|_'s|but|and|yet|even|^at|^an|^a|cites|cited|points to} ",
  ],
  [
    '$|,|;|{은|는|이|가|을|를|도|만|에|예|입|라|로|으로|면}',
    ' {is|was|looks|sounds|seems|may|might|does|means|tells|shows|says|figure|number|reading|level|line|mark|you|that|alone|still|only|in one|as|but}>',
    ' {수치|숫자|하나|자체|정도|수준|선|위|아래|밑|부근|근처}',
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

/** Given as a value, so that a minus left out makes it a gain. Beside an unknown verb it is only a size. */
export const value = role(
  [`{is|are|was|were|of|at|to|a|an|the|its|:|=|returned|earned|made|posted|reported} ${hedge}{_ |}`, '('],
  [
    '$|,|)|{이에|이었|이고|이며|이라|이지|이니|이죠|이다|이네|예|입|였|인|로|으로|라|고|며|죠|지만|다|의|에}',
    '{을|를|} {기록|거뒀|거두|냈|내|달성|벌었|남겼|보였|수준}',
  ],
);

/** A sheet holds no forecasts. */
export const forecast = role(
  ['{expect|expects|expected|forecast|forecasts|project|projects|projected|guides|guided|guiding}…'],
  ['{로|으로|을|를|이|가|에|} {<_ |}{것으로 |}{예상|전망|추정|기대}{해|합|돼|됩|이에|입|하고}'],
);
