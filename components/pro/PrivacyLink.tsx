import { type ReactNode, useState } from 'react';

import { useFormat } from '@/components/format/useFormat';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const PARAGRAPHS = ['none', 'device', 'icloud', 'apple'] as const;

export function PrivacyLink(): ReactNode {
  const { t } = useFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button testID="privacy" kind="link" label={t('privacy.title')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('privacy.title')} onClose={() => setOpen(false)}>
          {PARAGRAPHS.map((name) => (
            <Text key={name}>{t(`privacy.${name}`)}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
