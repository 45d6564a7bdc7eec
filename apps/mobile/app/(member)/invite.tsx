export { InviteScreen as default } from '@/components/invite/InviteScreen';
