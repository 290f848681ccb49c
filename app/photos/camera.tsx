export { CameraScreen as default } from '@/components/photos/CameraScreen';
