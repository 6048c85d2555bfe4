import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { goBack, openEdit } from '@/components/navigation/routes';
import { StackScreen } from '@/components/navigation/StackScreen';
import { ReceiptPanel } from '@/components/receipt/ReceiptPanel';
import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Hint, Text } from '@/components/ui/Text';
import { useOnce } from '@/components/ui/useOnce';
import type { Drink } from '@/domain/schema';
import { isAmong, USUAL_PLACES, usualOf } from '@/domain/usuals';
import { useLog } from '@/store/log';
import { attempt, showNotice } from '@/store/notices';
import { usePreferences } from '@/store/preferences';
import { togglePin } from '@/store/usuals';

import { deleteAfterAsking, logWithUndo } from './actions';
import { DrinkFacts } from './DrinkFacts';
import { DrinkPicture } from './DrinkPicture';
import { WithDrink } from './WithDrink';

function Actions({ drink }: { drink: Drink }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const usual = usualOf(
    useLog(({ log }) => log.brands),
    drink,
  );
  const pins = usePreferences((preferences) => preferences.pins);
  const isPinned = isAmong(pins, usual);

  const [logAgain] = useOnce(async () => {
    if (await logWithUndo(usual)) goBack();
  });
  const [remove] = useOnce(async () => {
    if (await deleteAfterAsking(format, drink)) goBack();
  });
  async function pin(): Promise<void> {
    const displaced = !isPinned && pins.length === USUAL_PLACES && pins[0];
    await togglePin(usual);
    if (displaced) showNotice({ message: t('detail.pinnedInstead', { name: format.name(displaced) }) });
  }

  const button = { kind: 'soft', style: layout.half } as const;
  return (
    <View style={layout.buttons}>
      <Button {...button} testID="log-again" icon="add" label={t('detail.again')} onPress={logAgain} />
      <Button
        {...button}
        testID="pin-drink"
        icon={isPinned ? 'bookmark' : 'bookmark-outline'}
        label={t(isPinned ? 'detail.unpin' : 'detail.pin')}
        onPress={() => void attempt('save', pin)}
      />
      <Button
        {...button}
        testID="edit-drink"
        icon="pencil"
        label={t('detail.edit')}
        onPress={() => openEdit(drink.id)}
      />
      <Button
        {...button}
        testID="delete-drink"
        kind="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={remove}
      />
    </View>
  );
}

export function DetailScreen(): ReactNode {
  const { t, name } = useFormat();
  return (
    <WithDrink title={t('detail.title')}>
      {(drink) => (
        <StackScreen title={t('detail.title')}>
          <FeatureCard style={layout.center}>
            <DrinkPicture drink={drink} size={drink.photoPath ? 200 : 88} />
            <Text role="heading" variant="figure" style={layout.centerText}>
              {name(drink)}
            </Text>
            {drink.stickerState === 'fallback' && (
              <Hint style={layout.centerText}>{t('photo.stickerFallback')}</Hint>
            )}
          </FeatureCard>
          <Actions drink={drink} />
          <DrinkFacts drink={drink} />
          <ReceiptPanel drink={drink} />
        </StackScreen>
      )}
    </WithDrink>
  );
}
