export { ComposerSheet as default } from '@/components/community/ComposerSheet';
