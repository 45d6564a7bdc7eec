export { AnalysisScreen as default } from '@/components/analysis/AnalysisScreen';
