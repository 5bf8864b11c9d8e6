export { MethodScreen as default } from '@/components/settings/MethodScreen';
