import type { Phrases } from '../text/phrases';

export const onceFell =
  '{밀린|빠진|떨어진|내린|하락한|급락한} {적|이력|전력|경험}|{밀렸|빠졌|떨어졌|내렸|하락했|급락했}{던|었}';
export const worstFall =
  'drawdown{|s}|peak to trough|{deepest|worst|largest|biggest|greatest|maximum|max|steepest|sharpest|most {severe|significant}|peak to trough} {one year |1 year |yearly |annual |price |historical |}{fall|drop|decline|slide|loss|dip|stretch|pullback|plunge|slump|downturn|correction}|{deep|deeper} fall|top to bottom';
export const offTheLow = "off {the|its} {52 week |year's |}{low|lows|bottom|trough}";
const profit = '이익|감익|증익|profit|profits|earnings|earned|earns|earning';
const loss = '적자|흑자|손실|loss|losses|deficit|red ink|in the black';
const priceRange =
  "52주 {범위|밴드|가격 범위|구간}|거래 범위|{52 week|year's|twelve month|12 month} {range|extremes}|{traded|ranged} {between|from}|spent the year";
/** A model may speak of the reader's account as its own, or as a third person's. */
const your = "{your|my|our|{the|this} {reader's|investor's|user's}}";
const wealth =
  'assets|portfolio|account|money|holdings|wealth|capital|savings|funds|balance|net worth|investments';
const yourHolding = `보유분|포지션|{${your}|the|this} {position|holding|stake}|position|stake`;

/** What a figure can be a figure of. A phrase that stands in several lists can mean any of them. */
export const topicWords = {
  stock: [
    '{이|해당|한|단일} {종목|주식|회사|기업|etf|상품}',
    "stock|shares|etf|fund|company|it|it's|they|they've|the share|{this|one|single} name",
  ],
  price: [
    '<주가|현재가|종가|가격|시세|<거래{되|돼|됐| 중}|마감{했|한}|마쳤|한 주에',
    '{share |stock |closing |}price|priced|quote|quoted|close|closes|closed|last trade|{change|changes} hands|{trade|trades|trading|traded} at',
  ],
  return: [
    '수익률|등락률|등락|변동률|상승률|하락률|상승 폭|하락 폭|오름 폭|내림 폭|낙폭|성과|랠리|반등|모멘텀|초과 수익{|률}|상대 {수익률|성과}',
    '{excess |relative |}{return|performance}|returns|returned|momentum|rally|run|run up|rebound|gain|gains|move|change|advance|slide|plunge|crash|lost|loss',
  ],
  level: [
    '지지선|저항선|지지|저항|지지대|기준선|방어선|추세선|박스권',
    'support|resistance|floor|ceiling|trend line',
  ],
  average: [
    '이동 평균{| 선}|이평{|선}|일 선|일 평균{|선|가| 가격| 주가}|{단기|중기|장기} {선|평균}|이격{|도|률}|괴리{|율}',
    '평균 {가격|주가|종가}',
    '{moving|day|session|term} {average|averages|line|lines|ma|mean}|{sma|ma}{|20|60|120}|dma|averages|{20|60|120} day {at|is|sits}|average {price|close}',
  ],
  high: [
    '{|최|신}고가|{|최|전}고점|최고치|52주 최고|꼭대기|정점|피크|{가장|제일} {{높았던|비쌌던}{| 값| 가격}|높은 {값|가격}}',
    priceRange,
    "{week|year|yearly|year's|its|the|that|recent|old|their|time|record} {high|highs}|peak|peaked|peaking|a high of|as high as|{at|from|off|of} {the|its|their} top|{highest|best} {price|point|level}|at the highest|topp{ed|ing} out",
  ],
  low: [
    '{|최|신}저가|{|최|전}저점|최저치|52주 최저|바닥|{가장|제일} {{낮았던|쌌던}{| 값| 가격}|낮은 {값|가격}}',
    offTheLow,
    priceRange,
    "{week|year|yearly|year's|its|the|that|recent|their} {low|lows}|trough|bottom|bottomed|bottoming|a low of|as low as|at the lowest|{lowest|cheapest|weakest} {price|point|level}",
  ],
  rsi: [
    'rsi{|14}|상대 강도{| 지수}|과열 지표|과매수|과매도',
    'relative strength{| index}|overbought|oversold',
  ],
  macd: ['이동 평균 수렴{| 확산| 발산}', 'macd{| line}|moving average convergence divergence'],
  signal: ['{macd |}{시그널|신호선}{|선}', 'macd signal{| line}|signal line|{its |the |a |}signal{| line}'],
  volume: [
    '거래량|거래{가|는|도}|{거래|매매} {활동|강도|규모}|볼륨|손바뀜',
    'volume|volumes|turnover|{trading |}activity|participation|trading {interest|is}',
  ],
  flow: [
    '{순|}{매수|매도}{|세|액}|수급|{순|}{유입|유출}|사들{|였|이}|샀|팔았|팔아|담았|자금|매집|처분',
    'net {buying|selling|buyers|sellers|purchase|purchases|sale|sales|buy|sell}|bought|sold|accumulated|purchased|dumped|unloaded|offloaded|buying|selling|{in|out|}{flow|flows}',
  ],
  volatility: [
    '변동성|변동 폭|출렁임|흔들림|진폭|{흔들리는|흔들린} {정도|폭}|표준 편차',
    'volatility|volatile|vol|swings|standard deviation|variability|fluctuat{es|ion|ions}',
  ],
  drawdown: [
    '{최대 |}낙폭|최대 {하락|손실}{|률| 폭}|mdd|드로다운|{고점|정점|꼭대기}{에서| 대비} {저점까지|바닥까지|최대}|{가장|제일} {깊|크|큰|많이|심}|{가장|제일} {깊은|큰|심한} {하락|낙폭|손실|폭락|감소}|최{저|악의} {낙폭|하락}|한때',
    onceFell,
    worstFall,
    'at {its |the |}worst|at one {point|stage}|as much as|plunge|crash',
  ],
  beta: [
    '베타{| 계수| 값}|민감{도|성|하게}|반응도|연동성|체계적 위험|{시장|지수}{보다|의}',
    'beta|sensitivity|sensitive|systematic risk|the market',
  ],
  debt: [
    '부채{| 비율|율}|부채{ 대 |/}{자본|자기 자본|지분} 비율|<빚|레버리지|차입|타인 자본',
    'debt{| ratio| to equity| to equity ratio}|d/e|leverage|gearing|liabilities|of {its |}equity|owe|owes|debts|geared|{leveraged|levered}|indebted{|ness}|borrow{s|ed|ing}|ratio of {debt|liabilities}',
  ],
  exchangeRate: [
    '환율|원{·|/| }달러|달러{당|에|가|는| 가치| 값}',
    '{usd/krw|krw/usd}{| rate}|{exchange|dollar|won|fx} rate|{the|per|each|one|stronger|weaker|firmer} dollar|greenback|currency move',
  ],
  revenue: [
    '매출{|액}|외형|판매{액| 수익}|총{수익|수입}|탑라인',
    '{of |of its |}{revenue|sales}|revenues|top line|turnover|{takes|took|brings|brought} in',
  ],
  growth: [
    '성장{|률|세}|증가{율|세| 폭}|증감률|감소{율| 폭}|역성장',
    'growth{| rate}|growing|at a rate|{annual|year over year} rate',
  ],
  operatingProfit: [
    '{영업|운영} {이익|익|손실|적자|손익|흑자|소득|수익}|본업|영업{으로|에서}',
    'operating {profit|profits|income|earnings|loss|losses|deficit|shortfall|result|level|line|basis}|{from|on} operations|ebit|core business',
    profit,
    loss,
  ],
  margin: [
    '{영업 |운영 |}{이익률|이익율|마진|마진율|이익 마진}|{영업|운영} {손실률|수익률}|적자율|수익성|opm|매출{의| 대비}',
    '{operating |operating {profit|loss} |profit |}{margin|margins}|profitability|of {its |}{revenue|sales}|operating profit {ratio|rate}',
  ],
  netIncome: [
    '{당기 |}순 {이익|익|손실|손익|소득|수익}|세후|최종 {이익|손실}|세금{을|까지}|법인세|바텀라인',
    'net {income|profit|profits|earnings|loss|losses|deficit|result|level|basis}|bottom line|after {tax|taxes|everything|all {costs|expenses}}',
    profit,
    loss,
  ],
  eps: [
    'eps|{한 |1|}주당{| {순|}{이익|손실|수익}}|한 주{가|마다}|주식 하나',
    '{earnings |loss |profit |}per share|earnings|{each|a} share',
  ],
  roe: [
    'roe|자기 자본 {이익률|수익률}|자본 {효율|효율성|수익률}|{자기 |}자본{으로|에 대해|의| 대비|에 대한}|{자기 |}자본{| 대비|에 대한} {수익|수익률|수익성|이익|이익률}|주주 {돈|지분 수익률}',
    "{return |returns |}on {its |their |the |shareholders' |}equity",
  ],
  marketCap: [
    '시가 총액|시총|몸값|{기업|시장|총} 가치|시장 {자본|자본화|총액}|덩치|값어치',
    '{the |}market {cap|capitalization|capitalisation|value}|capitali{s|z}ation|valued|valuation|worth|on the market|price tag',
  ],
  per: [
    'per|{주가|가격}{| 대| 대비} {수익|이익} {비율|배수}|밸류에이션|멀티플|이익{의| 대비| 배수}',
    '{p/e|p/e)|pe|per|per)|price to earnings|price earnings}{| ratio| multiple}|pers|multiple|multiples|valuation|valued|earnings|{trade|trades|trading} {at|on}',
  ],
  pbr: [
    'pbr|주가 순자산 {비율|배수}|순자산{| 가치}|장부{가|가치|상 가치| 가치| 비율}',
    '{p/b|p/b)|pb|pbr|pbr)|price to book}{| ratio| multiple}|pbrs|book{| value| multiple}|net {assets|worth}',
  ],
  dividend: [
    '{시가 |}배당{|률| 수익률| 수익|금|금 수익률| 소득}|분배{금|율|금 수익률}',
    '{dividend|distribution}{|s| yield}|yield|yields|yielding|pays',
  ],
  weight: [
    '비중|쏠림|쏠려|쏠린|몰려|몰린|집중{|도}|편중|차지{|하는 비율}|노출{|도}|익스포저|할당|{현금|보유|자산|투자} 비율|{{총|전체 |내 |}자산|계좌|포트폴리오|전체|돈|투자금}{의| 중| 가운데|에서| 대비}',
    `{weight|weighting|share} {in|of} {${your}|their|the} {total |}{assets|portfolio|account}|{account|portfolio} weight`,
    'weight|weighting|concentration|concentrated|exposure|exposed|allocation|allocated|invested|{makes|make|making|takes} up|{accounts|account|accounting} for|you {hold|own|have}|the reader {holds|owns}',
    `of {${your}|the|total|all|their} {total |whole |entire |overall |}{${wealth}}|of assets|of {what|all|everything} you {own|have|hold}`,
    yourHolding,
  ],
  topThree: ['상위 {세|3|3개|세 개} 종목', 'top {three|3}|three {largest|biggest}'],
  funds: ['펀드|etf|etfs|fund'],
  spread: [
    '{실질|유효} 종목 수|사실상',
    'effective {number{| of holdings| of stocks}|count|holdings}|effectively',
  ],
  assets: [
    '<{총|전체 |내 |}자산{| 손실}|계좌|포트폴리오|재산|{{총|전체 |내 |}자산|계좌|포트폴리오}{의|에서}',
    `{of |}{${your}|their} {total |whole |entire |overall |}{${wealth}}|poorer|stress {loss|case|scenario|test}`,
    `{of |}{${your} |the |}{total |}{assets|portfolio|account}|cost {you|the reader}|of {what|all|everything} you {own|have|hold}`,
    '{deepest |worst |}{fall|drawdown} {recurred|recurs|repeats|repeated|to recur}|your {total|whole account}',
  ],
  profit: [
    '{내|보유|평가|계좌|현재|님의|님} 수익률|{평가|미실현} {손익|이익|수익|손실|익|손}{|률}|손익{|률}|손실{|률}|수익|이익|손해|벌고|잃고|물려|평단{|가}|{매수|매입}{가| 가격| 단가}|평균 단가|원금|{산|사신} 가격|넣은 돈|버셨',
    `p/l|p&l|{unrealized|unrealised|paper|${your}} {gain|gains|loss|profit|return}|you're|you are|you have|you've|cost basis|{average|${your}} {cost|purchase price|entry}|gain|loss|profit|underwater|cushion|profit and loss|you {paid|got in}|${your} investment`,
    yourHolding,
  ],
  /** What no sheet measures, so that a true value cannot pass under one of these names. */
  other: [
    '<비율|율|률|점유율|지분{|율}|{매출 총|순|총|ebitda }{이익률|마진}|매출 {총이익|원가|채권}|{총|}자산 {이익률|수익률}|배당 성향|의존도|현금 흐름|순현금|현금성 자산',
    '금리|물가|유가|관세|수출|수주|재고|출하량|판매량|생산량|비용|원가|판관비|연구 개발비|설비 투자|확률|가능성|공매도|신용 잔고|거래 대금|자사주|스토캐스틱|비트코인|채권|볼린저|히스토그램|가입자|수요|보수',
    '{d램|디램|낸드|메모리|반도체|제품|판매|원자재} 가격|{부문|사업부|해외|hbm|메모리|서비스} {매출|영업 이익|비중}|매출 비중',
    'roa|roic|roi|psr|peg|bps|dps|ebitda|fcf|capex|cagr|adx|atr|p/s|sharpe|stochastic|bollinger|{macd |}histogram|dividend per share|correlation',
    'rate|rates|ratio|market share|ownership|{gross|net|net profit|net income|ebitda|cash flow} {margin|margins}|gross profit|return on {assets|capital|invested capital}|payout|cash flow|net cash|price to sales',
    'inflation|tariff|tariffs|exports|orders|backlog|inventory|inventories|shipments|costs|expenses|spending|r&d|probability|chance|odds|short interest|buyback|buybacks|subscribers|demand|fee|bonds|yen|euro|{outstanding {shares|stock}}|share capital|free float',
    "{company's|firm's|its} cash{| share| position| reserves}|of {the company's|the firm's|its} {total |}assets",
    '{dram|nand|memory|chip|oil|selling} {price|prices}|{bond|treasury|earnings|cash flow} {yield|yields}|{segment|services|cloud|iphone|hbm|memory|overseas|data center} {revenue|sales}',
  ],
} satisfies Record<string, Phrases>;

export type Topic = keyof typeof topicWords;

/** Whose figure it is, when not simply the debated stock's. */
export const ownerWords = {
  peers: [
    '{같은 |동일 |}{업종|업계|섹터}{| 평균| 중간값| 중앙값}|{같은|동일} 산업|산업{|의} {평균|중간값}|{동종|비교|유사|유사한|경쟁|비슷한|다른|이웃|동료} {기업|업체|업계|업종|회사|대상|집단}{|들}|비교군|남들|동종|경쟁{사|자}{|들}|비교할 만한|피어|또래|중간값|중앙값',
    '{peer|peers|sector|industry|competitors|rivals|comparables|group}{| median| average| group}|median|comparable|rival|competitor|counterparts|competition|{comparable|similar|other|established} {companies|firms|businesses|chipmakers}',
  ],
  index: [
    '<지수|<시장|벤치마크|초과 수익{|률}|상대 {수익률|성과}|{시장|지수}{보다|의}',
    'index|the market|{broader|wider|overall} market|benchmark|{excess|relative} {return|performance}|in relative terms|{out|under}performance|alpha',
  ],
  foreigners: [
    '외국인|외인|해외 {투자자|자금}',
    'foreign|foreigners|{overseas|offshore} {investors|holders|buyers|accounts|funds|money}|overseas|abroad|{international|global} investors',
  ],
  institutions: ['기관', 'institution|institutions|institutional|{local|domestic} funds'],
  cash: ['현금|예수금', 'cash|dry powder'],
  dollars: [
    '{달러|외화|미국|해외} {자산|주식|노출}|달러{|에}|환 노출',
    '{the |}dollar|dollar assets|dollars|usd|currency|fx',
  ],
  lastDebate: [
    '{지난|이전|직전|저번|지난번} 토론|지난번|그때|당시',
    '{last|previous|earlier|prior} {debate|discussion|talk|verdict|review}|last time|back then|we last {spoke|met|debated|looked}',
  ],
  /** Nobody whom a sheet describes. It holds no forecasts either. */
  nobody: [
    '<개인|연기금|예상|전망치|추정|선행|컨센서스|가이던스|역사적',
    // The sheet's own index is a proper name, so these are some other.
    '코스피|코스닥|나스닥|다우|kospi|kosdaq|nasdaq|s&p{| 500|500}|dow jones|nikkei',
    'retail investors|individuals|insiders|forward|expected|forecast|projected|estimated|consensus|guidance|historical average',
  ],
} satisfies Record<string, Phrases>;

export type Owner = keyof typeof ownerWords;
