import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinFacts } from '@/components/format/format';
import { useDrinkTime, useFormat } from '@/components/format/useFormat';
import { openDrink } from '@/components/navigation/routes';
import { layout } from '@/components/ui/layout';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Hint, Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Drink } from '@/domain/schema';
import { dayOf } from '@/domain/time';
import { useBrandName } from '@/store/selectors';

import { deleteAfterAsking } from './actions';
import { DrinkPicture } from './DrinkPicture';

interface Props {
  drink: Drink;
  /** For a list that spans days. It then stands alone, and shows the date in place of the brand. */
  isDated?: boolean;
}

export const DrinkRow = memo(function DrinkRow({ drink, isDated = false }: Props) {
  const format = useFormat();
  const brand = useBrandName(drink);
  const time = useDrinkTime(drink);
  const remove = useCallback(() => void deleteAfterAsking(format, drink), [format, drink]);
  const name = format.name(drink);
  const mg = format.mg(drink.caffeineMg);
  const size = format.t('unit.amountMl', { ml: drink.sizeMl });
  const facts = isDated
    ? joinFacts(format.day(dayOf(drink), 'date'), time, size)
    : joinFacts(time, size, brand);
  return (
    <View style={isDated && styles.alone}>
      <SwipeToDelete
        testID="drink-row"
        aria-label={joinFacts(name, mg, facts)}
        onPress={() => openDrink(drink.id)}
        onDelete={remove}
        style={styles.row}
      >
        <DrinkPicture drink={drink} size={40} />
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={1}>{`${name} `}</Text>
          <Hint numberOfLines={2}>{`${facts} `}</Hint>
        </View>
        <Text variant="strong">{mg}</Text>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  alone: { borderRadius: RADIUS.md, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
