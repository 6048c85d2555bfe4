export { NotFound as default } from '@/components/navigation/DeadEnds';
