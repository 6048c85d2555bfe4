import type { ReactNode } from 'react';

import { useFormat } from '@/components/format/useFormat';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';

import { bindField, type SectionProps } from './section';

export function PlaceSection(section: SectionProps): ReactNode {
  const format = useFormat();
  return (
    <Card>
      <TextField {...bindField(section, format, 'place')} autoCapitalize="words" />
      <TextField {...bindField(section, format, 'address')} autoCapitalize="words" />
      <TextField {...bindField(section, format, 'note')} multiline />
    </Card>
  );
}
