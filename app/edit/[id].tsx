export { EditScreen as default } from '@/components/drink/EditScreen';
