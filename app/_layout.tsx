export { CrashScreen as ErrorBoundary } from '@/components/navigation/DeadEnds';
export { Root as default } from '@/components/navigation/Root';
