import '@/store/openEarly';
import 'expo-router/entry';
