import { memo, type ReactNode, useDeferredValue } from 'react';

import { BottleFigure } from '@/components/collection/BottleFigure';
import { BottleShape } from '@/components/collection/BottleShape';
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
  const { fillingIndex, fillingCount } = useDeferredValue(useLog(({ log }) => log.summary));
  return <SmallBottle index={fillingIndex} cups={fillingCount} />;
}
