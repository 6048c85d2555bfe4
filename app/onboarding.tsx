export { OnboardingScreen as default } from '@/components/settings/OnboardingScreen';
