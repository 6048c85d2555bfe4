import type { Format } from '@/components/format/format';
import { ask } from '@/components/ui/ask';
import type { Drink, Usual } from '@/domain/schema';
import type { Day } from '@/domain/time';
import { deleteDrink, logUsual, undoLog } from '@/store/drinks';
import { attempt, showNotice, useNotice } from '@/store/notices';

/** Says that a drink is on disk, with a way to undo it. `day` is named if it is given. */
export function sayLogged(id: string, usual: Usual, day?: Day): void {
  // Each tap is a drink, so a double tap that was not meant has to show.
  const { notice } = useNotice.getState();
  const last = notice && 'logged' in notice ? notice.logged : undefined;
  const inARow = last?.usual === usual && last.day === day ? last.inARow + 1 : 1;
  showNotice({ logged: { usual, day, inARow }, undo: () => void attempt('delete', () => undoLog(id)) });
}

export const logWithUndo = (usual: Usual, day?: Day): Promise<boolean> =>
  attempt('save', async () => sayLogged(await logUsual(usual, day), usual, day));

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
