export { MeasurementSheet as default } from '@/components/track/MeasurementSheet';
