export { MutedScreen as default } from '@/components/community/MutedScreen';
