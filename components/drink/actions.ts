import type { Format } from '@/components/format/format';
import { ask } from '@/components/ui/ask';
import type { Drink, Usual } from '@/domain/schema';
import type { Day } from '@/domain/time';
import { useClock } from '@/store/clock';
import { deleteDrink, logUsual, undoLog } from '@/store/drinks';
import { attempt, showNotice, useNotice } from '@/store/notices';

let inARow = 0;

/** Says that a drink is on disk, with a way to undo it. `day` is named if it is given. */
export function sayLogged(format: Format, id: string, usual: Usual, day?: Day): void {
  const values = { name: format.name(usual), mg: usual.caffeineMg };
  const news = day
    ? format.t('today.loggedOn', { ...values, day: format.dayFrom(useClock.getState().today, day) })
    : format.t('today.logged', values);
  // Each tap is a drink, so a double tap that was not meant has to show.
  const { notice } = useNotice.getState();
  inARow = notice && 'message' in notice && notice.message.startsWith(news) ? inARow + 1 : 1;
  showNotice({
    message: inARow > 1 ? format.t('today.inARow', { news, count: inARow }) : news,
    undo: () => void attempt('delete', () => undoLog(id)),
  });
}

export const logWithUndo = (format: Format, usual: Usual, day?: Day): Promise<boolean> =>
  attempt('save', async () => sayLogged(format, await logUsual(usual, day), usual, day));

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
