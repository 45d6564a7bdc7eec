import type { UsRow } from './rows';

// Keyed by KIS's sector codes.

export const nasdaqBySector: Record<string, UsRow[]> = {
  '710': [
    ['NVDA', '엔비디아', 'NVIDIA Corp', 184.83, 'fading', 4490, 48, 60, 45, 0.02],
    ['AVGO', '브로드컴', 'Broadcom Inc', 331.42, 'rising', 1560, 74, 42, 24, 0.7],
    ['AMD', 'AMD', 'Advanced Micro Devices Inc', 162.75, 'sideways', 264, 85, 13, 26, 0],
    ['MU', '마이크론 테크놀로지', 'Micron Technology Inc', 166.9, 'rising', 187, 22, 28, 38, 0.3],
    ['INTC', '인텔', 'Intel Corp', 24.18, 'falling', 106, -18, -14, -4, 0],
  ],
  '720': [
    ['MSFT', '마이크로소프트', 'Microsoft Corp', 516.37, 'rising', 3840, 37, 45, 15, 0.7],
    ['PLTR', '팔란티어 테크', 'Palantir Technologies Inc', 179.54, 'rising', 426, 390, 33, 40, 0],
    ['ADBE', '어도비', 'Adobe Inc', 354.12, 'falling', 148, 22, 36, 10, 0],
  ],
  '730': [
    ['AAPL', '애플', 'Apple Inc', 254.63, 'rebounding', 3780, 36, 32, 6, 0.4],
    ['WDC', '웨스턴 디지털', 'Western Digital Corp', 117.26, 'rising', 41, 23, 23, 27, 0.3],
  ],
  '370': [
    ['GOOGL', '알파벳 A', 'Alphabet Inc', 243.58, 'rising', 2940, 26, 36, 14, 0.3],
    ['META', '메타 플랫폼스(페이스북)', 'Meta Platforms Inc', 736.21, 'fading', 1850, 27, 44, 19, 0.3],
    ['NFLX', '넷플릭스', 'Netflix Inc', 119.64, 'sideways', 508, 50, 30, 15, 0],
    ['CMCSA', '컴캐스트', 'Comcast Corp', 31.47, 'falling', 116, 6.5, 18, -1, 4.2],
  ],
  '310': [
    ['TSLA', '테슬라', 'Tesla Inc', 444.72, 'fading', 1430, 240, 8, -5, 0],
    ['RIVN', '리비안 오토모티브', 'Rivian Automotive Inc', 14.62, 'sideways', 17.7, -6, -70, 8, 0],
  ],
  '380': [
    ['AMZN', '아마존닷컴', 'Amazon.com Inc', 220.35, 'sideways', 2350, 34, 13, 11, 0],
    ['EBAY', '이베이', 'eBay Inc', 90.48, 'rising', 41, 20, 24, 4, 1.3],
  ],
  '410': [
    ['PEP', '펩시코', 'PepsiCo Inc', 141.06, 'rebounding', 193, 22, 12, 1, 4],
    ['MDLZ', '몬덜리즈 인터내셔널', 'Mondelez International Inc', 62.31, 'falling', 81, 23, 12, 2, 3.1],
    ['MNST', '몬스터 베버리지', 'Monster Beverage Corp', 67.15, 'rising', 65, 40, 27, 8, 0],
  ],
  '430': [['COST', '코스트코 홀세일', 'Costco Wholesale Corp', 924.8, 'fading', 410, 51, 3.7, 8, 0.6]],
  '000': [
    ['QQQ', 'INVESCO QQQ TRUST', 'Invesco QQQ Trust', 599.84, 'rising', 385, 0, 0, 0, 0.5],
    ['TLT', 'ISHARES 20+Y TREASURY BOND', 'iShares 20+Y Treasury', 89.21, 'sideways', 49, 0, 0, 0, 4.3],
  ],
};

export const nyseBySector: Record<string, UsRow[]> = {
  '710': [['TSM', 'TSMC(ADR)', 'Taiwan Semiconductor ADR', 278.46, 'rising', 1440, 30, 49, 33, 1.1]],
  '720': [
    ['ORCL', '오라클', 'Oracle Corp', 281.93, 'fading', 800, 58, 30, 10, 0.7],
    ['V', '비자', 'Visa Inc', 341.77, 'sideways', 660, 33, 64, 11, 0.7],
    ['CRM', '세일스포스', 'Salesforce Inc', 238.09, 'falling', 226, 34, 21, 8, 0.7],
  ],
  '730': [
    ['DELL', '델 테크놀로지스', 'Dell Technologies Inc', 141.32, 'rebounding', 95, 20, 6, 10, 1.5],
    ['HPQ', 'HP', 'HP Inc', 27.19, 'falling', 25, 9.8, 6, 2, 4.3],
    ['IONQ', '아이온큐', 'IonQ Inc', 61.74, 'fading', 20, -90, -250, 60, 0],
  ],
  '370': [['DIS', '월트 디즈니', 'Walt Disney Co', 100, 'sideways', 180, 17, 14, 4, 1]],
  '310': [
    ['TM', '토요타 모터스(ADR)', 'Toyota Motor Corp ADR', 191.58, 'sideways', 250, 9, 11, 4, 3],
    ['GM', '제너럴 모터스', 'General Motors Co', 60.83, 'rising', 58, 9, 4.5, 3, 1],
    ['F', '포드 모터', 'Ford Motor Co', 11.94, 'rebounding', 47, 15, 2.2, 2, 5],
  ],
  '380': [
    ['HD', '홈 디포', 'Home Depot Inc', 404.66, 'sideways', 403, 27, 12, 4, 2.3],
    ['TGT', '타겟', 'Target Corp', 89.52, 'falling', 41, 10.4, 4.7, -2, 5.1],
    ['CPNG', '쿠팡', 'Coupang Inc', 32.14, 'fading', 58, 120, 1.9, 18, 0],
  ],
  '410': [
    ['KO', '코카콜라', 'Coca-Cola Co', 66.41, 'sideways', 286, 23.5, 31, 3, 3.1],
    ['PM', '필립 모리스 인터내셔널', 'Philip Morris International', 162.57, 'fading', 253, 24, 35, 7, 3.5],
  ],
  '430': [['WMT', '월마트', 'Walmart Inc', 103.18, 'rising', 822, 38, 4, 5, 0.9]],
  '520': [
    ['LLY', '일라이 릴리', 'Eli Lilly and Co', 764.29, 'rebounding', 685, 48, 34, 34, 0.8],
    ['JNJ', '존슨 앤드 존슨', 'Johnson & Johnson', 185.07, 'rising', 446, 20, 30, 5, 2.8],
    ['MRK', '머크', 'Merck & Co Inc', 83.62, 'rebounding', 209, 13, 32, 2, 3.9],
    ['PFE', '화이자', 'Pfizer Inc', 25.33, 'falling', 144, 13.5, 21, -3, 6.8],
    ['BMY', '브리스톨 마이어스 스큅', 'Bristol-Myers Squibb Co', 45.16, 'falling', 92, 17, 14, -1, 5.5],
  ],
  '610': [
    ['JPM', '제이피모간 체이스', 'JPMorgan Chase & Co', 314.88, 'rising', 866, 15.8, 39, 6, 1.9],
    ['BAC', '뱅크오브아메리카', 'Bank of America Corp', 51.43, 'rising', 381, 14.6, 31, 5, 2.2],
    ['WFC', '웰스파고', 'Wells Fargo & Co', 83.71, 'sideways', 268, 14, 29, 1, 2.1],
    ['C', '씨티그룹', 'Citigroup Inc', 101.24, 'fading', 186, 14.4, 20, 4, 2.4],
    ['USB', 'US 뱅코프', 'US Bancorp', 48.39, 'rebounding', 75, 11.5, 29, 2, 4.3],
  ],
  '640': [
    ['BRK.A', '버크셔 해서웨이 A', 'Berkshire Hathaway Inc A', 753_900, 'sideways', 1085, 17, 21, 1, 0],
    ['BRK.B', '버크셔 해서웨이 B', 'Berkshire Hathaway Inc B', 502.6, 'sideways', 1085, 17, 21, 1, 0],
    ['GS', '골드만삭스', 'Goldman Sachs Group Inc', 795.14, 'rising', 241, 16.5, 33, 13, 2],
    ['MS', '모간스탠리', 'Morgan Stanley', 158.72, 'rising', 253, 17.5, 28, 12, 2.5],
    ['AXP', '아메리칸 엑스프레스', 'American Express Co', 332.45, 'fading', 231, 23, 19, 9, 1],
  ],
  '010': [
    ['XOM', '엑슨 모빌', 'Exxon Mobil Corp', 112.87, 'sideways', 481, 16, 12, -3, 3.5],
    ['CVX', '셰브론', 'Chevron Corp', 155.34, 'rebounding', 313, 20, 10, -4, 4.4],
    ['COP', '코노코필립스', 'ConocoPhillips', 94.66, 'falling', 118, 12.7, 20, 2, 3.3],
    ['OXY', '옥시덴털 페트롤리엄', 'Occidental Petroleum Corp', 47.12, 'falling', 46, 24, 9, -2, 2],
    ['HP', '헬머리치 앤드 페인', 'Helmerich & Payne Inc', 22.08, 'rebounding', 2.2, 14, 6, 12, 4.5],
  ],
  '630': [['O', '리얼티 인컴', 'Realty Income Corp', 60.52, 'sideways', 55, 52, 24, 9, 5.3]],
};

export const amexBySector: Record<string, UsRow[]> = {
  '000': [
    ['SPY', 'SPDR S&P 500', 'SPDR S&P 500 ETF', 666.42, 'rising', 672, 0, 0, 0, 1.1],
    ['VOO', 'VANGUARD S&P 500', 'Vanguard S&P 500 ETF', 612.55, 'rising', 760, 0, 0, 0, 1.1],
    ['SCHD', 'SCHWAB US DIVIDEND EQUITY', 'Schwab US Dividend Equity', 27.34, 'sideways', 71, 0, 0, 0, 3.8],
    ['JEPI', 'JP MORGAN EQUITY PREMIUM INCOME', 'JPMorgan Equity Premium', 57.1, 'sideways', 41, 0, 0, 0, 8],
  ],
};
