export { CollectionScreen as default } from '@/components/collection/CollectionScreen';
