import { CourierPrime_400Regular } from '@expo-google-fonts/courier-prime/400Regular';
import { CourierPrime_700Bold } from '@expo-google-fonts/courier-prime/700Bold';

export const RECEIPT_FONTS = {
  'Receipt-Regular': CourierPrime_400Regular,
  'Receipt-Bold': CourierPrime_700Bold,
};
