export { CheckInHistoryScreen as default } from '@/components/checkIn/CheckInHistoryScreen';
