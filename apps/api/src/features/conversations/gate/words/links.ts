import { matcher } from '../text/phrases';

// The small words that may lie between a figure and a cue that speaks of it. □ stands for another cue.

const whole = (words: string, most: number) => new RegExp(`^(?:[ □:=("'-]|${words}){0,${most}}$`);

const roughly = '약|대략|거의|무려|겨우|고작|불과|이미|벌써|아직|여전히|현재|지금|최근|지난';

/** Nothing but a particle or a copula lies between a name and its figure. */
export const tightLink = whole(
  `[은는이가도의을를인만)]|들|기준|동안|간|때|${roughly}|\\b(?:s|an?|is|was|are|were|has|have|of|at|now|still|only|just|about|around|roughly|near|currently|stands?|sits?|reads|came in)\\b`,
  14,
);

/** Words after which an English phrase still describes the figure before it: "11.4% *over the past* 3 months". */
export const englishTail = whole(
  String.raw`\b(?:s|of|in|on|for|over|from|than|during|across|within|since|its|the|a|an|your|our|their|past|last|latest|recent|same|total|trailing|annuali[sz]ed|net|just|only|so far|alone|worth|away|more|less|one|all|average|normal|usual)\b`,
  18,
);

export const newPhrase = /\b(?:on|for) (?:an? |the |its |□ ){0,3}$/;

/** A Korean figure that describes the noun after it: 14.1%*의* 이익률, 8.8% *늘어난* 매출. */
export const koreanModifier = matcher([
  '^!{{에|로|보다|}{은|는}>}{대|}{의|인|라는|이라는|짜리|에|나|이나|가|이|를|을|어치|어치를| {수준|규모|정도|안팎}{의|인}|} <{_|}{은|는|한|난|든|진|된|간|온|른|린|뛴|큰|선|운} $',
  '^{대|}{의|인|라는|이라는|짜리|어치|였던|이던| {수준|규모|정도|안팎}{의|인}| {넘게|가까이|이상}|} $',
]);
/** A Korean figure that is the subject or object of the word after it: 38.2%*를* 차지, 12%*가* 현금. */
export const koreanArgument = matcher(['^{어치|가량| 정도|}{이|가|을|를|은|는|나|이나|만|에|까지}> {_ |}$']);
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
export const listLink = /^(?![ □]*(?:the |its )?$)(?:[와과,·/ □]|및|그리고|\b(?:and|the|its)\b){1,12}$/;

/** A name that is only compared with, its comparison being over before the figure: 업종*보다 낮은* 15배. */
export const closedComparison = matcher([
  '^{ 평균|}{보다|보다는|보다도| 대비|에 비해|을|를|과|와|에|에는|} {훨씬|조금|약간|다소|크게|살짝|모두|더|한참|} {높|낮|크|큰|작|싼|싸|비싼|비싸|저렴|웃|밑|넘|위|아래|상회|하회|비슷|가까|근처|부근|못 미|돌파|지키|지킨|강한|앞선|달리}',
]);

export const seriesGoesOn = matcher([
  '^{,|로,|{을|를} 거쳐| →} {다시|이제|지금은|} #',
  '^{,|} {and |}{then |now |}{to |}#',
]);

/** Between a verb and the amount that it moved by. */
export const adjacent = /^ ?(?:by |about |around |roughly |nearly |another |an? ){0,3}$/;

export const supposition = matcher([
  '{면|는지|을지|할지|킬지|될지|경우|여부}{>|가|를|에|는}',
  '{would|should}>',
]);
/** These make a supposition only of what follows them. */
export const condition = matcher(['{if|unless|whether|once|until|as long as}>']);

/** After the one whom a clause is about: 코스피*는*, the index *rose*. */
export const subjectEnding = matcher([
  '^{ 지수|}{은|는|이|가|도}',
  "^{ index|}{'s| is| was| has| rose| fell| gained| lost| returned}",
]);

/** A word with no particle or ending that is no adverb, and so describes the noun after it. */
export const bareKoreanNoun = new RegExp(
  ` (?!(?:${roughly}|전체|회사|주식|연결|실제|이번|올해|동안|대신|대비|기준|기간|반면|물론|결국|우선|먼저|일단|사실|역시|이제|바로|분명|오히려|그래|당장|한편|이후|현재가) )` +
    '[가-힣]{1,8}(?![은는이가을를의도에고며만서면로와과데한된인진난든른운던런할될게히큼나다까지터럼님요해어아니데록뿐듯린낸온간준긴친])[가-힣] $',
);

/** A clause whose subject, just before the figure, is no name that the gate knows: "*급여가* 4% 올랐어요". */
export const unknownKoreanSubject = matcher([
  '<!{회사|기업|사이|지금|현재|최근|이번|올해|실제|아직|그래도|그것|이것|수치|숫자|값이|값은|차이|격차|거리|폭이|폭은|규모|슬기|너울|새움|님이|님은|가까이|많이|같이|넘는|도는|미치는|{_|}{에|로|서|지|다|과|와|하|되|있|없|아|어|해|라|안|간}{는|도|은}}_{이|가|은|는|도} {□{_|} |}{동안 |새 |}{약 |}$',
]);
export const unknownEnglishSubject = matcher([
  '<!{{and|but|both|which|that|they|then|still|now|also|already|only|yet|is|are|was|were|has|have|had|after|before|while|could|would|may|a|an|the|_ly|_ing}>}_ {is |are |was |were |has |have |}□ {by |about |}$',
]);
