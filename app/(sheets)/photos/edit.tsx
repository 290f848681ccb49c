export { PhotoEditSheet as default } from '@/components/photos/PhotoEditSheet';
