import { cloudKit, type CloudSync } from './cloudKit';
import { nativeModule } from './nativeModule';

export const cloud = cloudKit(() => nativeModule<CloudSync>('CloudSync'));
