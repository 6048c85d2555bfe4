import type { Format } from '@/components/format/format';
import { ask } from '@/components/ui/ask';
import type { Drink, Usual } from '@/domain/schema';
import type { Day } from '@/domain/time';
import { deleteDrink, logUsual, undoLog } from '@/store/drinks';
import { attempt, showNotice } from '@/store/notices';

/** Logs a usual and, once it is on disk, says so with a way to undo it. */
export const logWithUndo = (format: Format, usual: Usual, day?: Day): Promise<boolean> =>
  attempt('save', async () => {
    const id = await logUsual(usual, day);
    const values = { name: format.name(usual), mg: usual.caffeineMg };
    showNotice({
      message: day
        ? format.t('today.loggedOn', { ...values, day: format.day(day) })
        : format.t('today.logged', values),
      undo: () => void attempt('delete', () => undoLog(id)),
    });
  });

/** Gives whether the drink is gone. */
export async function deleteAfterAsking({ t, name }: Format, drink: Drink): Promise<boolean> {
  const isSure = await ask({
    title: t('detail.deleteTitle'),
    body: t('detail.deleteBody', { name: name(drink), mg: drink.caffeineMg }),
    yes: t('common.delete'),
    no: t('common.cancel'),
  });
  return isSure && attempt('delete', () => deleteDrink(drink.id));
}
