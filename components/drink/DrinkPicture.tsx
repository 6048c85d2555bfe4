import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { useTheme } from '@/components/ui/theme';
import type { DrinkType } from '@/constants/presets';
import type { Drink } from '@/domain/schema';

const ICONS: Partial<Record<DrinkType, IconName>> = { cold_brew: 'pint', milk_tea: 'leaf', other: 'water' };

interface Props {
  drink: Drink;
  size: number;
  /** Leaves out the tile behind the icon. */
  isBare?: boolean;
}

export function DrinkPicture({ drink, size, isBare = false }: Props): ReactNode {
  const theme = useTheme();
  const tile = !isBare && { borderRadius: size / 4, backgroundColor: theme.coffeeTint };
  return (
    <View style={[layout.center, { width: size, height: size }, tile]}>
      <Icon
        name={ICONS[drink.drinkType] ?? 'cafe'}
        size={Math.round(size * (isBare ? 0.85 : 0.55))}
        color="coffee"
      />
    </View>
  );
}
