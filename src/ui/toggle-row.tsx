import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { CORNER, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props<Value> {
  /** What the answers are about. A screen has many such rows, so it starts each answer's name. */
  subject: string;
  options: { label: string; value: Value; isOn: boolean }[];
  onToggle(value: Value): void;
}

/** Short answers side by side, of which none, one or several can be on. */
export function ToggleRow<Value>({ subject, options, onToggle }: Props<Value>): ReactElement {
  const { tape, surface, edge } = useTheme();
  return (
    <View style={styles.row}>
      {options.map(({ label, value, isOn }) => (
        <Touchable
          key={label}
          label={`${subject}: ${label}`}
          pressed={isOn}
          onPress={() => onToggle(value)}
          style={[
            styles.option,
            { backgroundColor: isOn ? tape : surface, borderColor: isOn ? tape : edge },
          ]}
        >
          <Text variant="label" colour={isOn ? 'onTape' : 'ink'} centred>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: CORNER,
  },
});
