export { MedicationSheet as default } from '@/components/me/MedicationSheet';
