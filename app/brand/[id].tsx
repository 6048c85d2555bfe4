export { BrandScreen as default } from '@/components/collection/BrandScreen';
