export { InviteScreen as default } from '@/components/entry/InviteScreen';
