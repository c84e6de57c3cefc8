import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, radius, size, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface RadioOptionsProps<Value> extends ChoiceProps<Value> {
  getStyle: (isSelected: boolean) => StyleProp<ViewStyle>;
  selectedColor: ColorName;
  targetStyle: ViewStyle;
}

function RadioOptions<Value extends string>({ options, ...props }: RadioOptionsProps<Value>) {
  return options.map(({ value, label }) => {
    const isSelected = value === props.value;
    const color = isSelected ? props.selectedColor : 'secondaryText';
    return (
      <Touchable
        key={value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => props.onChange(value)}
        style={props.targetStyle}
      >
        <View style={props.getStyle(isSelected)}>
          <Text variant="captionStrong" color={color} align="center">
            {label}
          </Text>
        </View>
      </Touchable>
    );
  });
}

/** A scrolling row of filters. */
export function Chips<Value extends string>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      <RadioOptions
        {...props}
        targetStyle={styles.chipTarget}
        getStyle={(isSelected) => [styles.chip, isSelected && styles.selectedChip]}
        selectedColor="page"
      />
    </ScrollView>
  );
}

/** Two to four choices that fill one line of a form. */
export function Segments<Value extends string>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.segments}>
      <RadioOptions
        {...props}
        targetStyle={styles.segmentTarget}
        getStyle={(isSelected) => [styles.segment, isSelected && styles.selectedSegment]}
        selectedColor="text"
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  chipTarget: { minHeight: size.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.text },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  segmentTarget: { flexGrow: 1, minWidth: '24%', maxWidth: '100%' },
  segment: {
    flexGrow: 1,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - 3,
    borderWidth: 1,
    borderColor: 'transparent',
    justifyContent: 'center',
  },
  selectedSegment: {
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
  },
}));
