import { matcher } from '../text/phrases';

// The small words that tie a figure to the names around it. A pattern that ends in `$` is tried on the text
// before something, and one that begins with `^` on the text after it. □ stands for a cue.

const whole = (words: string, most: number) => new RegExp(`^(?:[ □:=("'-]|${words}){0,${most}}$`);

const determiner = '{its |the |a |an |their |your |that |both |}{□ |}{□ |}';
const roughly = '약|대략|거의|무려|겨우|고작|불과|이미|벌써|아직|여전히|현재|지금|최근|지난';

/** Nothing but a particle or a copula lies between a name and its figure. */
export const tightLink = whole(
  `[은는이가도의을를인만)]|들|기준|동안|간|때|${roughly}|\\b(?:s|is|was|are|were|of|at|now|still|only|just|about|around|roughly|near|currently|stands|sits|reads|came in)\\b`,
  14,
);

/** Words after which an English phrase still describes the figure before it: "11.4% *over the past* 3 months". */
export const englishTail = whole(
  String.raw`\b(?:s|of|in|on|for|over|from|than|during|across|within|since|its|the|a|an|your|our|their|past|last|latest|recent|same|total|trailing|annuali[sz]ed|net|just|only|so far|alone|worth|away)\b`,
  18,
);

/** A Korean figure that describes the noun after it: 14.1%*의* 이익률, 8.8% *늘어난* 매출. */
export const koreanModifier = matcher([
  '^{대|}{의|인|라는|이라는|짜리|에 {달하는|이르는|가까운}|{이|}나 되는| {수준|규모|정도|안팎}{의|인}|{가|이|를|을|} 넘는|어치{를|}|} {□{은|는|한|난|든|진|된|간|온|}|큰|작은|_한|} {□|}$',
]);
/** A Korean figure that is the subject or object of the word after it: 38.2%*를* 차지, 12%*가* 현금. */
export const koreanArgument = matcher(['^{어치|가량| 정도|}{이|가|을|를|은|는|나|이나|만|에} {_ |}$']);
/** Between a Korean figure and the verb that gives its direction. */
export const koreanAdverbs = whole(
  '[이가을를의나도만은는)]|어치|가량|정도|쯤|넘게|이상|가까이|안팎|남짓|만큼|밖에|더|덜|크게|급|넘는|규모로?|까지(?= ?(?:빠|밀|떨))',
  6,
);

export const clauseBreak = matcher(
  [
    ',|;|—| - ',
    '{고|며|지만|는데|인데|은데|면서|으나|어서|아서|해서|라서|니까|므로|면|어도|아도|해도|에도|만큼|반면|때문에|덕에|덕분에}>',
    '{and|but|while|with|though|although|yet|so|because|whereas|despite|after|when|if|as}>',
  ],
  'g',
);

/** Names joined in a list, and figures likewise. */
export const listLink = /^(?:[와과,·/ □]|및|그리고|\b(?:and|the|its)\b){1,12}$/;

/** A name that is only compared with, its comparison being over before the figure: 업종*보다 낮은* 15배. */
export const closedComparison = matcher([
  '^{ 평균|}{보다|보다는|보다도| 대비|에 비해|을|를|과|와|에|에는|} {훨씬|조금|약간|다소|크게|살짝|모두|더|한참|} {높|낮|크|큰|작|싼|싸|비싼|비싸|저렴|웃|밑|넘|위|아래|상회|하회|비슷|가까|근처|부근|못 미|돌파|지키|지킨|강한|앞선|달리}',
]);
export const comparedWith = matcher([
  `{above|below|under|over|than|near|to|versus|vs|vs.|against|unlike|beats|trails} ${determiner}$`,
]);
/** A name that a difference is measured from. */
export const measuredFromAfter = matcher([
  '^{ 전|} {보다|대비|에서|에 비해|와 비교|과 비교|까지|이후|뒤로|후로}',
]);
export const measuredFromBefore = matcher([
  `{from|against|versus|than|since|relative to|compared {to|with}|gap to} ${determiner}$`,
]);

/** The figure is where something went to, so the verb's direction is not its sign. */
export const destinationAfter = matcher(['^{대|}{로|으로|에|에서|까지}']);
export const destinationBefore = matcher(['{to|from|at} {about |around |roughly |just |only |}$']);
export const originAfter = matcher(['^{대|}{에서|였|이었|보다| 대비|에 비해| →| ->}']);
export const originBefore = matcher([
  '{from|versus|vs|vs.|against|than|compared {with|to}} {about |around |just |only |a |the |}$',
]);

/** The figure is a line that something may cross, not a value that it has. */
export const lineAfter = matcher([
  '^{)|} {선|대|수준|}{을|를|이|가|에|에는|은|는|과|와|도|마저|} {_ |}{선|위|아래|밑|이하|이상|미만|초과|넘|웃|상회|하회|돌파|이탈|깨|깬|뚫|지키|지켜|지킬|지지|저항|무너|회복|근처|부근|근접|가까|닿|도달|못 미|미치|사이|기준|보다|까지|유지|향해}',
]);
export const lineBefore = matcher([
  '{above|below|under|over|beneath|beyond|past|through|toward|towards|near|nearing|between|than|{short|shy|break|loss|north|south} of|{break|hold|cross|exceed|clear|reclaim|approach|top|reach|test|hit}{|s|es|ing}|loses|losing|{threshold|line|level|mark} {of|at}} {the |that |its |}{_ |}$',
]);
export const supposition = matcher([
  '{면|는지|을지|할지|킬지|될지|경우|때|여부}{>|가|를|에|는}',
  '{if|unless|whether|would|should|were|once|until|as long as}>',
]);

/** The figure is pointed at as something already said: "*새움이 말한* 14.1%는", "*that* 14.1% is". */
export const pointerBefore = matcher([
  `{^|,|<그|<이|<저|다만|하지만|그래도|물론|그런데|결국|특히|${roughly}|지금은|{말|말씀|언급|강조|지적|제시|인용}{한|하신}|{짚은|짚으신|짚어 준|<든|드신|내세운|꺼낸}|{슬기|너울|새움|가온|님}의|지만|만큼|는데|해도} $`,
  "{^|,|that|this|the|your|_'s|but|and|yet|even|^at|^at about} {□ |}$|^$",
]);
export const pointerAfter = matcher([
  '^!{ _}!{의 }|^ {is|was|looks|sounds|seems|may|might|does|means|tells|shows|says|figure|number|reading|level|line|mark|you|that|alone|still|only|in one}>',
  '^ {수치|숫자|하나|자체|정도|수준|선|위|아래|밑|부근|근처}',
]);

export const aboutBefore = matcher([
  '{<약|대략|거의|얼추|~} $',
  '{about|around|roughly|approximately|approx.|nearly|almost|near|some|close to} {a |}$',
]);
export const aboutAfter = matcher([
  '^ {가량|정도|쯤|안팎|내외|수준|선|부근|근처|언저리|전후|{에|} {가까|육박|근접}}',
  '^{ or so|-ish}',
]);
export const moreBefore = matcher([
  '{over|above|more than|at least|upwards of|north of|exceeds|exceeding} {a |}$',
]);
export const moreAfter = matcher([
  '^{이|가|을|를|도|} {조금 |살짝 |훌쩍 |}{넘|이상|웃|남짓|초과|상회}|^{여|+|-plus}',
]);
export const lessBefore = matcher(['{under|below|less than|{short|shy} of} {a |}$']);
export const lessAfter = matcher([
  '^{이|가|을|를|에|도|} {조금 |살짝 |채 |}{미만|이하|아래|밑|안 되|안 돼|못 미}',
]);
/** 7만 원*대*: anywhere from 70,000 to 79,999. */
export const bandAfter = matcher(['^{대!{비}| {초반|중반|후반}|s>}']);
