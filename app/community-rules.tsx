export { RulesScreen as default } from '@/components/community/RulesScreen';
