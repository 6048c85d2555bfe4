export { AddScreen as default } from '@/components/drink/AddScreen';
