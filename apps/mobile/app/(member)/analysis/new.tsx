export { NewAnalysisScreen as default } from '@/components/analysis/NewAnalysisScreen';
