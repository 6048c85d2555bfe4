import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { useFormat } from '@/components/format/useFormat';
import { goBack, offerProForStickers } from '@/components/navigation/routes';
import { unlessSecondTap } from '@/components/navigation/secondTap';
import { StackScreen } from '@/components/navigation/StackScreen';
import { useLeaveGuard } from '@/components/navigation/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { ProblemNotice } from '@/components/ui/Notice';
import { useOnce } from '@/components/ui/useOnce';
import { useSecondFrame } from '@/components/ui/useSecondFrame';
import { type Draft, isChanged } from '@/domain/draft';
import { changedFields } from '@/domain/edits';
import { type DraftFaults, type DraftReading, readDraft } from '@/domain/readDraft';
import type { Drink, DrinkInput } from '@/domain/schema';
import { type Clock, tick, useClock } from '@/store/clock';
import { newDrinkId, saveDrink } from '@/store/drinks';
import type { Problem } from '@/store/notices';

import { CupSection } from './CupSection';
import { Impact } from './Impact';
import { PhotoSection } from './PhotoSection';
import { PlaceSection } from './PlaceSection';
import { PurchaseSection } from './PurchaseSection';
import { TimeSection } from './TimeSection';

const SECTIONS = [
  { Section: CupSection, fields: ['name', 'size', 'caffeine'] },
  { Section: TimeSection, fields: ['day', 'time'] },
  { Section: PurchaseSection, fields: ['brand', 'price', 'currency'] },
  { Section: PhotoSection, fields: [] },
  { Section: PlaceSection, fields: ['place', 'address', 'note'] },
] as const;

const NO_FAULTS: DraftFaults = {};

interface Props {
  title: string;
  initial: Draft;
  edited?: Drink;
  onSaved?: (id: string, input: DrinkInput) => void;
}

export function DrinkForm({ title, initial, edited, onSaved }: Props): ReactNode {
  const { t, region } = useFormat();
  const clock = useClock();
  const [id] = useState(() => edited?.id ?? newDrinkId());
  const [draft, update] = useState(initial);
  const [hasTried, setTried] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  const [saved, setSaved] = useState<{ isPhotoPlain: boolean }>();
  const hasAllSections = useSecondFrame();
  const scroller = useRef<ScrollView>(null);
  const sectionViews = useRef<(View | null)[]>([]);

  const readAt = ({ now, zone }: Clock, shown = draft): DraftReading =>
    readDraft(shown, { now, zone, separators: region, keptInstant: edited?.consumedAt });
  const reading = readAt(clock);

  useLeaveGuard(!saved && isChanged(draft, initial), {
    title: t('form.discardTitle'),
    body: t('form.discardBody'),
    yes: t('form.discard'),
    no: t('form.keepEditing'),
  });
  useEffect(() => {
    if (saved?.isPhotoPlain) offerProForStickers();
    else if (saved) goBack();
  }, [saved]);

  function scrollToFirst(faults: DraftFaults): void {
    const index = SECTIONS.findIndex(({ fields }) => fields.some((field) => faults[field]));
    sectionViews.current[index]?.measure((_x, y) => scroller.current?.scrollTo({ y, animated: false }));
  }

  const [save, isSaving] = useOnce(async () => {
    if (saved) return;
    const { input, faults } = readAt(tick());
    setTried(true);
    setProblem(undefined);
    if (!input) return scrollToFirst(faults);
    try {
      const photo = initial.photo && !draft.photo ? null : draft.photo?.uri;
      const patch = edited && changedFields(readAt(clock, initial).input, input);
      setSaved(await saveDrink({ id, input, patch, photo }));
      onSaved?.(id, input);
    } catch (error) {
      setProblem({ attempt: 'save', error });
    }
  });

  const footer = (
    <>
      {problem && <ProblemNotice problem={problem} />}
      {reading.dose && <Impact dose={reading.dose} drinkId={id} />}
      <Button
        testID="save-drink"
        label={t('form.save')}
        busy={isSaving}
        disabled={draft.isPreparingPhoto}
        onPress={unlessSecondTap('save', save)}
      />
    </>
  );
  return (
    <StackScreen title={title} footer={footer} scrollRef={scroller}>
      {SECTIONS.slice(0, hasAllSections ? undefined : 1).map(({ Section }, index) => (
        <View key={index} collapsable={false} ref={(view) => void (sectionViews.current[index] = view)}>
          <Section draft={draft} faults={hasTried ? reading.faults : NO_FAULTS} update={update} />
        </View>
      ))}
    </StackScreen>
  );
}
