export { DeleteDataScreen as default } from '@/components/deletion/DeleteDataScreen';
