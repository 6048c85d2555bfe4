import { memo } from 'react';
import { View } from 'react-native';

import { joinFacts } from '@/components/format/format';
import { useFormat } from '@/components/format/useFormat';
import { openAdd } from '@/components/navigation/routes';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useIsTight } from '@/components/ui/useWidth';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Usual } from '@/domain/schema';
import type { Day } from '@/domain/time';
import { isAmong, usualKey } from '@/domain/usuals';
import { usePreferences } from '@/store/preferences';
import { useUsuals } from '@/store/usuals';

import { logWithUndo } from './actions';

const UsualButton = memo(function UsualButton({ usual, day }: { usual: Usual; day?: Day }) {
  const format = useFormat();
  const { t } = format;
  const styles = useStyles();
  const isPinned = usePreferences(({ pins }) => isAmong(pins, usual));
  const isTight = useIsTight();
  const name = format.name(usual);
  const mg = format.mg(usual.caffeineMg);
  const adjust = (): void => openAdd({ day, usual });
  return (
    <Touchable
      testID="quick-drink"
      aria-label={t('today.logUsual', {
        drink: joinFacts(name, mg, usual.brandName, isPinned && t('today.pinned')),
      })}
      onPress={() => void logWithUndo(usual, day)}
      onLongPress={adjust}
      accessibilityActions={[{ name: 'longpress', label: t('today.adjustUsual') }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'longpress' && adjust()}
      style={[layout.center, styles.button]}
    >
      <Text
        color="accent"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.name, isTight && styles.tightName]}
      >
        {isTight ? `${name} ` : `+ ${name} `}
      </Text>
      <View style={styles.line}>
        <Text variant="small" color="accent" maxFontSizeMultiplier={1.4}>
          {mg}
        </Text>
        {isPinned && <Icon name="bookmark" size={11} color="accent" />}
      </View>
      {usual.brandName !== undefined && (
        <Text variant="tiny" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {` ${usual.brandName}`}
        </Text>
      )}
    </Touchable>
  );
});

/** One tap logs a usual drink, now or on `day`. A long press opens it in the form. */
export const UsualButtons = memo(function UsualButtons({ day }: { day?: Day }) {
  const styles = useStyles();
  const { usuals } = useUsuals();
  return (
    <View style={styles.row}>
      {usuals.map((usual) => (
        <UsualButton key={usualKey(usual)} usual={usual} day={day} />
      ))}
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1, minHeight: 52, padding: 6, borderRadius: RADIUS.md, backgroundColor: theme.accentTint },
  name: { fontSize: 15, fontWeight: '600', textAlign: 'center' },
  // "Cappuccino" has to fit a third of the row unbroken.
  tightName: { fontSize: 13 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
