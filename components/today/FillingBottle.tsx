import { memo, type ReactNode, useDeferredValue } from 'react';

import { BottleFigure } from '@/components/collection/BottleFigure';
import { BottleShape } from '@/components/collection/BottleShape';
import { fillingIndex } from '@/domain/bottles';
import { useLog } from '@/store/log';
import { useStyle } from '@/store/pro';

const SmallBottle = memo(function SmallBottle({ index, cups }: { index: number; cups: number }) {
  return (
    <BottleFigure index={index} cups={cups}>
      <BottleShape style={useStyle('bottleStyle')} cups={cups} width={68} />
    </BottleFigure>
  );
});

export function FillingBottle(): ReactNode {
  const index = useDeferredValue(useLog(({ log }) => fillingIndex(log.shelf)));
  const cups = useDeferredValue(useLog(({ log }) => log.summary.fillingCount));
  return <SmallBottle index={index} cups={cups} />;
}
