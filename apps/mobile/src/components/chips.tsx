import { ScrollView, View } from 'react-native';

import { radius, size, spacing } from '@/theme/tokens';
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

/** A scrolling row of filters. */
export function Chips<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="captionStrong" color={isSelected ? 'page' : 'secondaryText'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

/** Two to four choices that fill one line of a form. */
export function Segments<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.segments}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'secondaryText'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  target: { minHeight: size.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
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
  segment: {
    flexGrow: 1,
    minWidth: '24%',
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
