import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useOnce } from '@/components/ui/useOnce';
import { places } from '@/services/places';
import type { Place } from '@/services/types';

/** Looks for cafés nearby, and only when it is tapped. Whatever goes wrong, the address can be typed. */
export function NearbyButton({ onChoose }: { onChoose: (place: Place) => void }): ReactNode {
  const { t } = useFormat();
  const [found, setFound] = useState<Place[] | 'denied' | 'none' | 'failed'>();
  const [search, isSearching] = useOnce(async () => {
    setFound(undefined);
    const result = await places.nearby().catch(() => 'failed' as const);
    setFound(result.length === 0 ? 'none' : result);
  });
  return (
    <>
      <Button
        testID="nearby-places"
        kind="link"
        icon="location-outline"
        label={t('places.nearby')}
        busy={isSearching}
        onPress={search}
      />
      {typeof found === 'string' && (
        <Notice text={t(`places.${found}`)}>
          {found === 'denied' && (
            <Button
              kind="link"
              label={t('common.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      {Array.isArray(found) && (
        <Sheet title={t('places.nearby')} onClose={() => setFound(undefined)}>
          {found.map((place, index) => (
            <ChoiceRow
              key={index}
              testID="nearby-place"
              title={place.name}
              hint={place.address}
              onPress={() => {
                onChoose(place);
                setFound(undefined);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
