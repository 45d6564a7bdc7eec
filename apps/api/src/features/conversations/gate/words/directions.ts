import { matcher, type Phrases } from '../text/phrases';
import { offTheLow, onceFell, worstFall } from './topics';

/**
 * How words give a figure its sign. A price `moves` and a quantity `grows`, so both make the figure a change;
 * `stands` tells only on which side of something it lies.
 */
export const directionWords = {
  moves: {
    up: [
      '<{올라|올랐|오른|오르|오름|올렸|뛰|뛴|치솟}|상승{|률| 폭}|급등|폭등|반등|강세|랠리',
      'up|rose|rise|rises|risen|rising|gain|gains|gained|gaining|{climb|jump|rebound|soar}{|s|ed|ing}|rally|rallied|{surge|advance|bounce}{|d}|run up|added|leapt|{leap|rocket}{|s|ed}|spiked|spike|pop|recovered',
    ],
    down: [
      '<{내려|내렸|내린|내리|내림|떨어|빠져|빠졌|빠진|빠지|빠질|밀려|밀렸|밀린|주저앉|미끄러|흘러내|고꾸라|싸졌|싸지|처졌}|반납|약보합|하락{|률| 폭}|급락|폭락|조정|약세|{최대 |}낙폭|최대 {하락|손실}{|률| 폭}|mdd|드로다운',
      'down|fell|fall|falls|fallen|falling|drop|drops|dropped|dropping|{decline|plunge|tumble}{|s|d}|declining|slid|slide|slipped|sank|halved|{slump|retreat|crash}{|ed}|lost|lose|losing|shed|dip|dipped|pullback|correction|sell off|{collapse|dive|ease}{|s|d}|{plummet|crater}{|s|ed}|sink|sinks|sunk|slip|slips|slipping|sliding|surrendered|rout|downturn|downside|{gave|given} {up|back}',
      onceFell,
      worstFall,
    ],
  },
  grows: {
    up: [
      '<{늘어|늘었|늘고|늘며|늘면|늘리|늘렸|커졌|불어}|증가{|율|세| 폭}|성장|개선|확대|급증|폭증|절상',
      'grew|grow|grows|grown|growing|{increase|improve|appreciate}{|s|d}|expanded|increasing|improving|improvement|expansion|uptick|swelled|strengthen{|s|ed}|firmed|appreciation|lift|boost',
    ],
    down: [
      '<{줄어|줄었|줄고|줄며|줄면|줄 수|줄였|깎|꺾|사라|날아|날렸|잃|쪼그라}|감소{|율| 폭}|역성장|증발|급감|위축|축소|악화|후퇴|뒷걸음|타격|충격|절하',
      'shrank|shrink|shrinks|shrunk|shrinking|{decrease|reduce|erase}{|s|d}|contracted|contraction|cut|cost|cost you|wipe|shave|knock|hit to|weakened|eroded|dwindled|decreasing|reduction|erosion|falloff|softened|deteriorated|depreciat{es|ed|ion}|weaken{|s}|dent|blow|poorer',
    ],
  },
  stands: {
    up: [
      '<{위>|위에|위로|위예|위입|위라|위이|위고|위지|높|많은|많아|많습|웃|앞서|앞섰|앞선|앞질|이겼|이긴|강했|강해}|상회|능가|순{매수|유입}{|세|액}|유입|매수{|세}|사들{|였|이}|샀|담{았|는|은}|흑자|플러스|수익|{평가|미실현} {이익|수익|익}|초과 수익|아웃퍼폼|매집|프리미엄',
      offTheLow,
      'above|clear of|better|higher|ahead|beat|beaten|beating|beats|{outperform|outpac}{ed|ing|s|es|ance}|led|leads|leading|accumulated|poured|purchased|premium|bought|buying|net {buying|buyers|purchases}|inflow|inflows|positive|{unrealized|unrealised|paper|your} {gain|gains|profit}',
    ],
    down: [
      '<{아래|밑|낮|적은|적어요|적습|뒤처|뒤졌|뒤지|뒤진|약했|약해|못했|못 미|물려|뒤져|모자라|미치지 못}|하회|미달|열세|열위|할인|언더퍼폼|처분|회수|부진|순{매도|유출}{|세|액}|유출|매도{|세}|팔았|팔아|<{팔고|파는}|내다 {판|팔}|덜어|{영업 |운영 |}적자|마이너스|손해|{영업 |운영 |최종 |순|당기 순|평가 |미실현 |주당 순|주당 |{총|전체 |내 |}자산 |}손실{|률}',
      'below|worse|lower|under|beneath|off|behind|{lag|trail|underperform}{|s|ed|ing|ged|ging|ance}|{short|shy} of|discount|sold|selling|net {selling|sellers|sale|sales|sell}|shortfall|adrift|red ink|outflow|outflows|pulled|dumped|unloaded|offloaded|withdrew|withdrawn|let go of|{took|taken} out|negative|underwater|in the red|deficit',
      '{operating |net |unrealized |unrealised |paper |your |}{loss|losses}|loss per share|operating {loss margin|deficit|shortfall}|net deficit',
    ],
  },
} satisfies Record<string, Record<'up' | 'down', Phrases>>;

/** These set one thing against another without saying which is the higher. */
export const comparison = matcher([
  '대비|보다|비해|비교|견주|상대|초과|차이|격차|간극|간격|이격|괴리|거리|앞|뒤|넘|이기|이겼|<졌|밀|따돌|{선|평균}{과|에서}',
  'against|relative|versus|vs|than|compar_|excess|exceed_|{out|under}_|lead|edge|gap{|s|ped}|distance{|s}|cushion|stretched|extended|alpha|on top of|in front|less|more|from|over!{ {the |a |}{past |last |}{_ |}{year|month|months|quarter}}|within|by',
]);

export interface Direction {
  manner: keyof typeof directionWords;
  sign: 1 | -1;
}
