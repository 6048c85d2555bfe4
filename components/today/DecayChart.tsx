import { type ReactNode, useEffect, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useFormat } from '@/components/format/useFormat';
import { AxisLabels } from '@/components/ui/AxisLabels';
import { CARD_INSET } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { useTheme } from '@/components/ui/theme';
import { Tooltip } from '@/components/ui/Tooltip';
import { useWidth } from '@/components/ui/useWidth';
import type { Forecast } from '@/domain/bedtime';
import { type Dose, remainingAt } from '@/domain/caffeine';
import { type CurvePoint, decayCurve } from '@/domain/curve';
import type { Settings } from '@/domain/schema';
import { momentIn, type Zone } from '@/domain/time';

const HEIGHT = 80;
const TOP = 14;
const BASE = HEIGHT - 5;
const READOUT_STEP_MS = 5 * 60_000;
const READOUT_SHOWN_MS = 4000;
/** A crescent 12 points across, from its upper tip. */
const MOON = 'a6 6 0 1 0 7 7a5.2 5.2 0 0 1-7-7z';

interface Props {
  doses: readonly Dose[];
  settings: Settings;
  zone: Zone;
  now: number;
  forecast: Forecast;
}

/** The past solid and the forecast dashed, with marks for now and bedtime. A touch reads off the level. */
export function DecayChart({ doses, settings, zone, now, forecast }: Props): ReactNode {
  const format = useFormat();
  const theme = useTheme();
  const [width, onLayout] = useWidth(CARD_INSET);
  const [touchedAt, setTouchedAt] = useState<number>();
  useEffect(() => {
    if (touchedAt === undefined) return undefined;
    const timer = setTimeout(() => setTouchedAt(undefined), READOUT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [touchedAt]);

  const curve = decayCurve(doses, settings.halfLifeHours, { zone, now, bedtime: forecast.at });

  const span = curve.to - curve.from;
  const topMg = Math.max(curve.peakMg, 2 * settings.bedtimeTargetMg);
  const x = (at: number): number => ((at - curve.from) / span) * width;
  const y = (mg: number): number => BASE - (mg / topMg) * (BASE - TOP);
  const line = (points: CurvePoint[]): string =>
    `M${points.map(({ at, mg }) => `${x(at).toFixed(1)} ${y(mg).toFixed(1)}`).join('L')}`;
  const levelAt = (at: number): number => remainingAt(doses, at, settings.halfLifeHours);
  const past = line(curve.past);
  const marked = touchedAt ?? now;

  function readOff({ nativeEvent }: GestureResponderEvent): void {
    const at = curve.from + span * Math.min(1, Math.max(0, nativeEvent.locationX / width));
    setTouchedAt(Math.round(at / READOUT_STEP_MS) * READOUT_STEP_MS);
  }

  return (
    <View
      accessible
      role="img"
      testID="decay-curve"
      aria-label={format.t('today.curve', {
        now: Math.round(levelAt(now)),
        bedtime: Math.round(forecast.mg),
      })}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={readOff}
      onResponderMove={readOff}
    >
      <View style={layout.untouchable}>
        <Svg width={width} height={HEIGHT}>
          <Path d={`M0 ${BASE}H${width}`} stroke={theme.track} />
          <Path d={`${past}V${BASE}H0Z`} fill={theme.coffee} fillOpacity={0.16} />
          {!forecast.isPastBedtime && (
            <>
              <Path
                d={`M${x(forecast.at)} ${TOP + 4}V${BASE}`}
                stroke={theme.secondary}
                strokeDasharray={[2, 3]}
              />
              <Path d={`M${x(forecast.at) - 1} 2${MOON}`} fill={theme.secondary} />
            </>
          )}
          <Path d={past} fill="none" stroke={theme.coffee} strokeWidth={2.2} strokeLinejoin="round" />
          <Path
            d={line(curve.ahead)}
            fill="none"
            stroke={theme.coffee}
            strokeWidth={2}
            strokeDasharray={[3, 4]}
          />
          {touchedAt !== undefined && <Path d={`M${x(touchedAt)} ${TOP}V${BASE}`} stroke={theme.text} />}
          <Circle cx={x(marked)} cy={y(levelAt(marked))} r={4.5} fill={theme.coffee} stroke={theme.card} />
        </Svg>
      </View>
      <AxisLabels
        width={width}
        labels={curve.ticks.map((at) => ({ x: x(at), text: format.time(momentIn(zone, at)) }))}
      />
      {touchedAt !== undefined && (
        <Tooltip
          position={x(touchedAt) / width}
          text={format.t('today.readout', {
            time: format.time(momentIn(zone, touchedAt)),
            mg: Math.round(levelAt(touchedAt)),
          })}
        />
      )}
    </View>
  );
}
