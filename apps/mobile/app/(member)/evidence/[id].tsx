export { EvidenceScreen as default } from '@/components/evidence/EvidenceScreen';
