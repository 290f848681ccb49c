export { ThreadScreen as default } from '@/components/community/ThreadScreen';
