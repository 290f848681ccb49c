export { MethodScreen as default } from '@/components/insights/MethodScreen';
