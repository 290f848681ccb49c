export { PhotoGridScreen as default } from '@/components/photos/PhotoGridScreen';
