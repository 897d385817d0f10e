export { CloseRegisterScreen as default } from '@/components/register/CloseRegisterScreen';
