export { CheckInSheet as default } from '@/components/checkIn/CheckInSheet';
