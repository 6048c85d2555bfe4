export { PaywallScreen as default } from '@/components/pro/PaywallScreen';
