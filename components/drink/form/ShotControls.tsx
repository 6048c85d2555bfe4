import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { IconButton } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Toggle } from '@/components/ui/Toggle';
import { RANGES } from '@/constants/limits';
import { RADIUS } from '@/constants/theme';
import { shotCount, withDecaf, withShots } from '@/domain/draft';

import type { SectionProps } from './section';

/** For espresso drinks, where the shots set the dose and not the cup. */
export function ShotControls({ draft, update }: SectionProps): ReactNode {
  const { t, region } = useFormat();
  const styles = useStyles();
  const shots = shotCount(draft, region);
  if (shots === undefined) return null;
  const set = (count: number): void => update((current) => withShots(current, count));
  return (
    <View style={layout.links}>
      <View style={styles.stepper}>
        <IconButton
          testID="fewer-shots"
          icon="remove"
          label={t('form.fewerShots')}
          disabled={shots <= RANGES.shots.min}
          onPress={() => set(shots - 1)}
        />
        <Text testID="shots" aria-live="polite" style={styles.count}>
          {t('form.shots', { count: shots })}
        </Text>
        <IconButton
          testID="more-shots"
          icon="add"
          label={t('form.moreShots')}
          disabled={shots >= RANGES.shots.max}
          onPress={() => set(shots + 1)}
        />
      </View>
      <Toggle
        testID="decaf"
        label={t('form.decaf')}
        value={draft.decaf}
        onChange={(decaf) => update((current) => withDecaf(current, decaf))}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.page,
  },
  count: { minWidth: 62, textAlign: 'center' },
}));
