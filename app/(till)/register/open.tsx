export { OpenRegisterScreen as default } from '@/components/register/OpenRegisterScreen';
