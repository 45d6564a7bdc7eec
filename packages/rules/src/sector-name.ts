import type { Language } from '@wontak/contracts/common';

const ENGLISH_NAMES = {
  'IT 서비스': 'IT services',
  가스: 'Gas utilities',
  '가정용 내구재': 'Household durables',
  건설: 'Construction',
  '건설 자재': 'Building materials',
  금속: 'Metals',
  '금속·광업': 'Metals & mining',
  금융: 'Financials',
  '기계·장비': 'Machinery',
  '기업 서비스': 'Business services',
  기타제조: 'Other manufacturing',
  '농업 임업 및 어업': 'Farming, forestry & fishing',
  '무선 통신': 'Wireless telecoms',
  미디어: 'Media',
  바이오: 'Biotechnology',
  반도체: 'Semiconductors',
  보험: 'Insurance',
  '복합 기업': 'Conglomerates',
  '복합 유틸리티': 'Multi-utilities',
  부동산: 'Real estate',
  비금속: 'Non-metallic minerals',
  '산업재 유통': 'Industrial distribution',
  생활용품: 'Household products',
  '섬유·의류': 'Textiles & apparel',
  '소비자 서비스': 'Consumer services',
  '소프트웨어·IT 서비스': 'Software & IT services',
  '식품 유통': 'Food retail',
  에너지: 'Energy',
  '오락·문화': 'Entertainment & culture',
  '운송·창고': 'Transport & storage',
  '운송장비·부품': 'Transport equipment & parts',
  유통: 'Retail & distribution',
  '육상 운송': 'Road & rail',
  은행: 'Banks',
  '음식료·담배': 'Food, beverages & tobacco',
  '의료 장비·서비스': 'Health care equipment & services',
  '의료·정밀기기': 'Medical & precision instruments',
  일반서비스: 'General services',
  자동차: 'Automobiles',
  '자동차 부품': 'Auto parts',
  '전기·가스': 'Electricity & gas',
  '전기·전자': 'Electronics',
  전력: 'Electric utilities',
  제약: 'Pharmaceuticals',
  제조: 'Manufacturing',
  '종이·목재': 'Paper & wood',
  '종이·포장': 'Paper & packaging',
  증권: 'Securities',
  '출판·매체복제': 'Publishing',
  통신: 'Telecoms',
  '통신 장비': 'Communications equipment',
  하드웨어: 'Technology hardware',
  '항공·물류': 'Airlines & logistics',
  '항공우주·방산': 'Aerospace & defense',
  해운: 'Shipping',
  '호텔·레저·외식': 'Hotels, leisure & restaurants',
  화학: 'Chemicals',
};

/** The feed writes one sector as 전기·전자 in one reply and 전기.전자 in another. */
const unpunctuated = (sector: string) => sector.replace(/[^A-Z가-힣]/g, '');

const inEnglish = new Map(
  Object.entries(ENGLISH_NAMES).map(([korean, english]) => [unpunctuated(korean), english]),
);

/** Sectors are stored by their Korean names. One that is not known here stays in Korean. */
export const sectorName = (sector: string, language: Language) =>
  (language === 'en' && inEnglish.get(unpunctuated(sector))) || sector;
