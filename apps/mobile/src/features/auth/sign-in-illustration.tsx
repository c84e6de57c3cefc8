import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { darkColors, lightColors } from '@/theme/tokens';

/** The gradient behind the drawing is dark in both schemes, so its colors are fixed. */
const colors = { ...lightColors, coin: darkColors.warning };

const QR_FINDER_ORIGINS = ['14 14', '52 14', '14 52'];
const QR_MODULES =
  'M42 14h6v12h-6zM42 32h6v16h-6zM14 42h12v6H14zM32 42h6v6h-6zM54 42h22v6H54zM42 54h12v6H42zM60 54h6v12h-6zM70 54h6v6h-6zM42 66h6v10h-6zM54 70h6v6h-6zM66 66h10v10H66z';
const CALENDAR_DAY_COUNT = 12;
const EVENT_DAY_INDEX = 6;
const PAYER_NAME_WIDTHS = [58, 44, 52];

function QrCard() {
  return (
    <G transform="translate(2 66) rotate(-10)">
      <Rect width={90} height={90} rx={16} fill={colors.successTint} />
      {QR_FINDER_ORIGINS.map((origin) => (
        <G key={origin} transform={`translate(${origin})`}>
          <Rect width={24} height={24} rx={6} fill={colors.summaryStart} />
          <Rect x={4} y={4} width={16} height={16} rx={3} fill={colors.successTint} />
          <Rect x={8} y={8} width={8} height={8} rx={2} fill={colors.summaryStart} />
        </G>
      ))}
      <Path d={QR_MODULES} fill={colors.summaryStart} />
    </G>
  );
}

function CalendarCard() {
  return (
    <G transform="translate(248 44) rotate(10)">
      <Rect width={90} height={90} rx={16} fill={colors.warningTint} />
      <Path d="M0 24v-8A16 16 0 0 1 16 0h58a16 16 0 0 1 16 16v8z" fill={colors.coin} />
      {Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => (
        <Circle
          key={index}
          cx={18 + 18 * (index % 4)}
          cy={40 + 17 * Math.floor(index / 4)}
          r={index === EVENT_DAY_INDEX ? 7 : 3}
          fill={index === EVENT_DAY_INDEX ? colors.primary : colors.warning}
        />
      ))}
    </G>
  );
}

function DueCard() {
  return (
    <G transform="translate(94 8)">
      <Rect width={152} height={164} rx={20} fill={colors.card} />
      <Rect x={16} y={18} width={72} height={10} rx={5} fill={colors.summaryStart} />
      <Rect x={16} y={38} width={120} height={7} rx={3.5} fill={colors.fill} />
      <Rect x={16} y={38} width={92} height={7} rx={3.5} fill={colors.primary} />
      {PAYER_NAME_WIDTHS.map((nameWidth, index) => (
        <G key={nameWidth} transform={`translate(16 ${72 + 33 * index})`}>
          <Circle cx={11} r={11} fill={colors.infoTint} />
          <Rect x={30} y={-4} width={nameWidth} height={8} rx={4} fill={colors.fill} />
          <Circle cx={110} r={10} fill={colors.primary} />
          <Path
            d="m105.5 0 3 3.5 6-7"
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
    </G>
  );
}

/** A transfer's QR code, a due and a calendar, scaled to the free height of the parent. */
export function SignInIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 340 180" style={StyleSheet.absoluteFill}>
        <QrCard />
        <CalendarCard />
        <DueCard />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1 } });
