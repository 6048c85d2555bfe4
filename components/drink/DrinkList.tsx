import { memo } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/components/ui/theme';
import { RADIUS, SHADOW } from '@/constants/theme';
import type { Drink } from '@/domain/schema';

import { DrinkRow } from './DrinkRow';

/** One day's drinks, the latest at the top. */
export const DrinkList = memo(function DrinkList({ drinks }: { drinks: readonly Drink[] }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {drinks.map((drink) => <DrinkRow key={drink.id} drink={drink} />).reverse()}
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  // The background shows through the gaps as lines.
  list: {
    gap: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: theme.border,
    boxShadow: SHADOW.card,
  },
}));
