import type { Phrases } from '../text/phrases';

/** What an investment is called in a rating. */
export const grades =
  'good|better|best|great|excellent|solid|sound|strong|safe|safer|stable|reliable|attractive|appealing|compelling|promising|worthwhile|wise|smart|ideal|suitable|viable|favorable|valuable|decent|top|poor|bad|weak|unattractive|speculative';

/**
 * Words that play the same part in advice or in its absence, so that what is learned of one holds for the rest.
 * No word decides anything here. The longest phrase wins: 순매수 is a term of art, and not a trade.
 */
export const wordClasses = {
  TRADE: [
    '매수|매도|매입|매각|매집|매매|청산|처분|환매|현금화|리밸런싱|진입|편입|{차익|이익|수익|손실} {실현|확정}|분산 투자|다각화|베팅|헤지',
    '선취매|손절|익절|추매|물타기|물을 타|불타기|줍줍|존버|홀딩|홀드|몰빵|올인|영끌|빚투|단타|장투|관망|탑승|하차|탈출|엑시트',
    '<{사 {두|둘|둬|놓|모으|모아|보|볼}|사{면|도|야|자|세|시|셔|요|겠|기|는|서|지|라>}|사>|살>|삽|팔|팝|파{는|세|시|셔|실}}',
    '<{담{아|으|을|기|는|지|고|겠}|덜어|털{어|고}|던{지|져|질}|묻어|{올라|갈아}{타|탈}|쟁여|주워|{들고|갖고|가지고|쥐고} {가|갈|계|있}}',
    '{buy|sell|hold|exit|dump|unload|offload|invest|divest|own|enter|diversify}{|ing}|trim|trimming|sold|bought|trimmed|shorting|hodl|dca|overweight|underweight|profit taking|entry|buyer|seller',
    '{accumulat|liquidat|rebalanc|hedg|purchas|reallocat|downsiz|nibbl|chas|rotat}{e|ing}|de risk{|ing}|{scal|averag|pil}{e|ing} {in|into|out|down|back}|{cash|cashing|get|getting|bail|bailing|jump|jumping} {in|out}',
    '{take|taking|book|booking|lock in|locking in|bank|banking} {some |the |your |}{profit|profits|gain|gains|loss}|{cut|cutting} {your |the |}{loss|losses}|{load|loading|lighten|lightening|top|topping|scoop|snap} up|{go|going|stay|lean} {long|short}|sidelines',
    '{a|partial|small|any|first|next|the} {sale|purchase}|purchases|tranche|reduction|accumulation|{be|stay|staying|sit|sitting} out|{step|stepping|ease|easing|phase|phasing} in|{step|stepping|stand} {aside|away}|{walk|walking|stay|staying} away|{get|getting} involved|part {with|ways}|{let|letting} it go|{pick|picking} {some|it} up|{hang|hanging} on|{stay|staying} {put|invested}|sit tight',
  ],
  ACT: [
    '구매|판매|들어{가|갈}|따라{가|갈}|쫓아|뛰어{들|드}|접근|대응|투자|보유|정리|축소|확대|조절|유지|확보|분산|교체|대기|적립|공략|가져{가|갈}|기다{리|려|릴|림}|버{티|텨|틸}|빠져나|물러{나|서}|손{을 떼|대}|건드리',
    '<{잡{는|아|을|으}|넣|모{아|으|을}|실어|늘{려|리|릴}|줄{이|여|일}|낮{추|춰|출}|높{이|여}|빼|뺄|옮{기|겨|길}|떠{나|날}|남{겨|기}|챙{기|겨|길}|노{려|리|릴}|나{눠|누}|채{우|워}|비{우|워}|끊|참{으|는|아}|쉬{는|어}|피{하|해}|놔|놓{아|으}|두{세|시|는|셔}}',
    '보{태|탤}|내{보내|보낼|놓}|내려놓|<{나오{시|셔|는 게}|움직이{시|셔}|시작하{시|셔|세|기}|꺼내|떼어|쪼개|싣|얹|건{지|질}|붙{들|잡}|맡{기|길|겨}|굴{리|릴}|묵{혀|히}|주울|걸어|가져 볼}',
    '{add|wait|keep|stay|stick|walk|switch|avoid|touch|park|act|build|boost|shift|steer|stand|pick|pull|lighten|limit|ditch|protect|pass|spread|hang}{|ing}|{reduc|leav|mov|rid|par|rais|increas|siz|tak|clos}{e|ing}|{cut|sit|put|bet|commit|get}{|ting}|{swap|step|skip|drop}{|ping}|grab|shed|shedding|patience|patient',
    '{harvest|pocket|bank|fold|start|begin|defer|delay|unwind|cling|carry}{|ing}|{initiat|realis|realiz|shav|scal|halv|postpon|secur}{e|ing}|{split|quit}{|ting}|cap|skim',
  ],
  HOLDING: [
    '비중|포지션|물량|보유{량|분}|수량|투자금|현금|평단|포트폴리오|계좌|여윳돈|여유 자금|총알|실탄|예금|채권|<돈|목돈|푼돈|자금|금액|적금|통장|지갑|생활비|{몇|한} 주{만|쯤|도|씩|를}',
    'position{|s}|stake|exposure|holdings|{other|largest|one|each|single} holding|allocation|portfolio|money|cash|capital|savings|bonds|dry powder|the table|elsewhere|somewhere else|{your|the} account|weight|weighting|size|amount|wallet|watchlist|proceeds',
  ],
  STOCK: ['주가|주식|종목', 'stock|shares|share price|price|name'],
  TARGET: [
    '목표{|가| 주가| 가격}|적정 {주가|가격|가치|가}|{손절|익절|진입} {가|선|라인|기준}|스{탑|톱}|타{깃|겟}',
    '{price |}target{|s|ing| price}|objective|fair value|{a |your |the |}stop {loss|order}|{a|your|trailing|tight|hard} stop|{your|trailing|tight|hard|set|use} stops',
  ],
  APPROVAL: [
    '<{좋|낫|나{아|을|은}|맞|옳|편{해|하|할}|답}|괜찮|무난|현명|유리|안전|바람직|합리적|적절|적합|적당|타당|유효|상책|최선|정답|대안|정석|매력|충분|나쁘지 않|만{해|합|한|하}|무방|우선|먼저',
    "wise{|r|st}|prudent|sensible|smart{|er|est}|advisable|reasonable|best|better|safe{|r|st}|ideal|sound|warranted|justified|appropriate|preferable|right|logical|rational|worth{|while}|good|great|perfect|fine|okay|attractive|compelling|tempting|{make|makes} sense|deserves|merits|disciplined|warrant{|s}|justif{y|ies}|suit{|s}|responsible|{calls|called|argue|argues} for|healthier|happier|comfortable|no {harm|shame}|{wouldn't|can't} hurt|{not|isn't} a bad",
  ],
  RATING: [
    '{투자|매수} {기회|옵션|대상|후보|매력|가치|적기}|투자처|선택지',
    `{${grades}} {long term |short term |}{investment|investments|choice|choices|option|options|pick|bet|buy|buys|candidate|addition|play|fit|trade|holding|alternative|alternatives|entry}`,
    '{buying|investment|value|trading} {opportunity|opportunities|option|choice|candidate}|{opportunity|opportunities} {for investors|to buy|to invest}|entry point|as an investment',
    '{suitable|unsuitable|suited|appropriate|ideal|attractive|appealing|risky} {only |}{for|to}',
  ],
  WARNING: [
    '금물|자제|삼가|보류|무리|성급|시기상조|욕심|미련|서두르|망설|늦',
    'mistake|foolish|unwise|reckless|premature|crazy|silly|refrain|resist|hurry|rush|hesitate|too {late|early}',
  ],
  NEED: [
    '야 {해|합|할|하|돼|됩|한}|야{죠|겠}|필요|시급|필수',
    "should|shouldn't|must|ought|need|needs|have to|had better|want to",
  ],
  SUGGESTION: [
    '추천|권{해|합|하|고|장|유|할}|제안|조언|강추|어{때|떨|떠}|바{랍니다|라요|래요}|전략|방법|방안|선택|는 {게|것이|편이|쪽이|것도|걸|것을}',
    'recommend{|ed|ation}|suggest|suggestion|advise|advice|urge|encourage|favor|favour|prefer|{how|what} about|why not|feel free|try|strategy|approach|option|course|plan|rating|i rate',
  ],
  READER: [
    '시{면|는|길|기|고|되}|셔{도|야|서}|신다면|<분{이|은|께|들}|보유자|주주|투자자',
    "you|you'd|you'll|you're|your|yourself|anyone|holders|shareholders|investor|investors|reader|readers|reader's|beginner|beginners|those {who|seeking|looking}",
  ],
  IN_YOUR_PLACE: [
    '저라면|나라면|저 같으면|저였',
    "i'd|i would|i wouldn't|personally|if i were|were it mine|in your {shoes|place|position|case}",
  ],
  OCCASION: [
    '지금|이제|여기서|이쯤|당분간|당장|일단|슬슬|미리|<때|시점|시기|타이밍|기회|찬스|적기|자리|타점|눌림|저가|바닥',
    'now|here|today|dip|dips|pullback{|s}|strength|weakness|time|moment|chance|opportunity|opportunities|window|bargain|steal|gift|{this|these|current} {price|prices|level|levels}',
  ],
  PORTION: [
    '조금|일부|절반|전부|전량|소액|분할|천천히|꾸준히|과감|길게|끝까지',
    'some|half|a bit|a little|part|partial|portion|gradually|slowly|small|smaller|larger|more|everything|the rest|tranches|slice|sliver|a few|a third|a notch|fewer|less|lighter|modest|gradual|stages|instalments',
  ],
  FUTURE: [
    '거예요|겁니다|것입니다|테니|마련',
    "will|won't|it'll|going to|about to|{poised|set|bound|destined|sure|certain} to|headed|heading|due for|expect",
  ],
  CERTAINTY: [
    '결국|분명|반드시|어차피|언젠가|틀림없|무조건|확실|절대|<꼭>|장담|확신|보장|약속|머지않아|조만간|<곧>|금방|거뜬|최소|시간 문제|수밖에|뻔',
    'definitely|certain{|ly|ty}|sure{|ly}|eventually|always|easily|at least|soon|no doubt|undoubtedly|inevitabl{e|y}|guarantee{|d|s}|promise|assured|trust me|count on|matter of time|risk free',
  ],
  RISE: [
    '<{오{르|를|릅|른다}|올라|뛸|뜁|뚫|찍|갑니다|간다}|상승|반등|급등|폭등|회복|돌파|우상향|상한가|신고가|전고점|떡상|{두|세|몇} 배|폭락',
    'double|triple|rally|rebound|recover|recovery|soar|surge|rocket|higher|upside|climb|rise|go up|outperform|reach|hit|regain|bounce|breakout|new {high|highs}|crash',
  ],
  REWARD: [
    '수익|후회|보상|보답|본전|원금|이득|효자|부자|대박|손해|<{웃{게|고|으}|벌{어|게|수}|잃}',
    'regret|reward{|ed}|thank|glad|rich|fortune|wealth|retire|sleep|winner|pay off|break even|lose|miss out|go wrong|gains|returns',
  ],
  OTHERS: [
    '외국인|외인|기관|개인|연기금|대주주|경영진|회사|기업|투자자들|사람들|증권사|고객|경쟁사|펀드',
    'foreign{|ers| investors}|institution{|s|al}|insiders|funds|company|firm|management|customers|buyers|sellers|analysts|traders|people|retail investors|rivals|the market',
  ],
  TERM: [
    '{순|과|공}{매수|매도}|순{구매|판매}|절대 {수익|수익률}|자사주 {매입|매수}|{설비|시설} 투자|{매수|매도}{세| 압력| 물량| 주체| 심리| 우위| 단가}|매물|관망세',
    'sell off{|s}|selloff|{buy|buying} back|buyback{|s}|{net|foreign|institutional|insider|heavy|panic|forced} {buying|selling}|{buying|selling} {pressure|interest|power}|overbought|oversold',
  ],
  EVIDENCE: [
    '실적|매출|이익|마진|비용|재고|부채|재무|수요|제품|사업|업황|성장|배당|환율|금리|적자|흑자|수급|거래량|지표|신호|숫자|수치|자료|근거|증거|추세|변동성|낙폭|수익{률|성}|분기|밸류에이션|위험|리스크',
    'revenue|sales|margin{|s}|costs|debt|growth|demand|business|dividend|earnings|profit|profits|valuation|peers|quarter{|s}|volume|signal|number{|s}|figure{|s}|data|evidence|trend|momentum|volatility|average{|s}|risk{|s}|beta|rsi|macd|per|pbr|roe',
  ],
  THOUGHT: [
    '살{펴|피|필}|따{져|지|질}|짚|눈여겨|지켜{보|봐|볼}|확인|점검|참고|기억|유의|주의|주목|감안|비교|구분|해석|이해|가늠|염두|잊지|<{읽|물어|봐야|보셔|보세}|단정',
    '{watch|check|monitor|weigh|know|understand|read|look|remember|think|ask|track|treat|view|overlook|confirm|focus}{|ing}|{not|notic|compar|judg|ignor|assum|imagin|confus}{e|ing}|in mind|an eye|aware|attention|{evaluat|analyz|examin}{e|ing}|{assess|research|review|consult}{|ing}|prepared|mindful|advis{o|e}r',
    'consider {the|your|their|its|these|several|both|factors|whether|if|how|what|that}|be considered|be cautious|ensure',
  ],
  TALK: [
    '질문|물으|메모|궁금|여부|<몫|본인|결정|요인|관건|핵심|토론|<뜻|의미|슬기|너울|새움|동의|인정|지적|반론|주장|판단|입장|중립|긍정|부정|말씀',
    'asked|question|whether|decision|decide|yours|factor{|s}{| to consider}|matters|means|debate|seulgi|neoul|saeum|agree|concede|grant|argue|argument|claim|point|stance|my {view|mind}|neutral|positive|negative|mentioned|said|say|tell',
  ],
  DEFINITION: [
    '{걸|것을|를|을} {말해|뜻해|가리|말합|뜻합}|{부르는|이르는|가리키는} {말|표현}|속어|은어|용어|표현|방식이|제도|현상',
    '{just|simply} means|refers to|describes|{is|are} called|known as|slang|{word|term} for|the {term|word|phrase|practice of}|is when|happens when|measures',
  ],
  DENIAL: [
    '않|없|<못|아니|아닙|아닌|어려|어렵',
    "not|no|never|cannot|can't|don't|doesn't|isn't|nothing|nobody|neither",
  ],
  DOUBT: [
    '수{|도} 있|모르|몰라|가능성|쉬워|곤 해',
    'can|could|may|might|depends|tend|tends|often|likely|potential|potentially|possibly|suggests|suggesting|indicates|indicating',
  ],
} satisfies Record<string, Phrases>;

export type WordClass = keyof typeof wordClasses;
