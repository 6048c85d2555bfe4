import { requireOptionalNativeModule } from 'expo';

/** One of the Swift modules under `modules/`. A build without it gets an error that says what to do. */
export function nativeModule<Module>(name: string): Module {
  const found = requireOptionalNativeModule<Module>(name);
  if (!found) throw new Error(`This build lacks the ${name} module. Build it again with "npm run ios".`);
  return found;
}
