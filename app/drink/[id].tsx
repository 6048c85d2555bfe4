export { DetailScreen as default } from '@/components/drink/DetailScreen';
