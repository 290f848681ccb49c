export { PhaseSheet as default } from '@/components/me/PhaseSheet';
